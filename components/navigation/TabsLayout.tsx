import { Tabs } from "expo-router/js-tabs";

import { colors } from "@/constants/designTokens";
import { useUnreadCount } from "@/hooks/messages/useInbox";
import { useHasTimerRun } from "@/hooks/timer/useTimer";

import { TabBar } from "./TabBar";

export function TabsLayout() {
  const hasTimerRun = useHasTimerRun();
  const unreadCount = useUnreadCount();

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <TabBar {...props} isTimerRunning={hasTimerRun} unreadCount={unreadCount} />}
    />
  );
}
