import { Tabs } from "expo-router/js-tabs";

import { colors } from "@/constants/designTokens";
import { useHasTimerRun } from "@/hooks/timer/useTimer";

import { TabBar } from "./TabBar";

export function TabsLayout() {
  const hasTimerRun = useHasTimerRun();

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <TabBar {...props} isTimerRunning={hasTimerRun} unreadCount={0} />}
    />
  );
}
