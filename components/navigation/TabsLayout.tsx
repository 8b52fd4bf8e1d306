import { Tabs } from "expo-router/js-tabs";

import { colors } from "@/constants/designTokens";

import { TabBar } from "./TabBar";

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <TabBar {...props} isTimerRunning={false} unreadCount={0} />}
    />
  );
}
