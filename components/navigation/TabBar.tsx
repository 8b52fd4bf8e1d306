import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from "expo-router/js-tabs";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Newspaper from "lucide-react-native/icons/newspaper";
import Timer from "lucide-react-native/icons/timer";
import UsersRound from "lucide-react-native/icons/users-round";
import { use, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { TabBarItem } from "@/components/navigation/TabBarItem";
import { borderWidths, colors, spacing } from "@/constants/designTokens";

const TABS = [
  { routeName: "index", label: "Home", icon: House },
  { routeName: "feed", label: "Feed", icon: Newspaper },
  { routeName: "practice", label: "Practice", icon: Timer },
  { routeName: "rooms", label: "Rooms", icon: UsersRound },
  { routeName: "messages", label: "Messages", icon: MessageCircle },
];

type TabBarProps = BottomTabBarProps & { isTimerRunning: boolean; unreadCount: number };

/** A screen hides the bar with the navigation option `tabBarStyle: { display: "none" }`. */
export function TabBar({ state, descriptors, navigation, insets, isTimerRunning, unreadCount }: TabBarProps) {
  // Screen reads the reported height to place its footer and to decide who pads the bottom inset.
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const focusedKey = state.routes[state.index]?.key;
  const focusedStyle = focusedKey && StyleSheet.flatten(descriptors[focusedKey]?.options.tabBarStyle);
  const isHidden = Boolean(focusedStyle && "display" in focusedStyle && focusedStyle.display === "none");

  useEffect(() => {
    if (isHidden) reportHeight?.(0);
  }, [isHidden, reportHeight]);

  if (isHidden) return null;
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;

        const isSelected = route.key === focusedKey;
        return (
          <TabBarItem
            key={route.key}
            label={label}
            icon={icon}
            isSelected={isSelected}
            isFramed={routeName === "practice"}
            isLive={routeName === "practice" && isTimerRunning}
            unreadCount={routeName === "messages" ? unreadCount : 0}
            onPress={() => {
              const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.divider,
  },
});
