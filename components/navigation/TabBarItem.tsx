import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { LiveDot } from "@/components/ui/LiveDot";
import { PressableScale } from "@/components/ui/PressableScale";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, controlSizes, radii, spacing } from "@/constants/designTokens";

type TabBarItemProps = {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  isFramed: boolean;
  isLive: boolean;
  unreadCount: number;
  onPress: () => void;
};

function getAccessibleName(label: string, isLive: boolean, unreadCount: number): string {
  if (isLive) return `${label}, timer running`;
  return unreadCount > 0 ? `${label}, ${unreadCount} unread` : label;
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  isFramed,
  isLive,
  unreadCount,
  onPress,
}: TabBarItemProps) {
  return (
    <PressableScale
      role="tab"
      aria-label={getAccessibleName(label, isLive, unreadCount)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.iconBox, isFramed && styles.frame]}>
        <Icon icon={icon} size={isFramed ? "md" : "lg"} tone={isSelected || isFramed ? "accent" : "muted"} />
        {isLive && <LiveDot style={styles.liveDot} />}
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text variant="tab" tone={isSelected ? "accent" : "muted"} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingTop: spacing.sm },
  iconBox: {
    width: controlSizes.header,
    height: spacing.xxxl + spacing.xxs,
    alignItems: "center",
    justifyContent: "center",
  },
  frame: {
    backgroundColor: colors.accentFill,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.buttonBorder,
  },
  liveDot: { position: "absolute", top: -spacing.xs, right: -spacing.xs },
  badge: { position: "absolute", top: -spacing.xxs, right: spacing.xxs },
});
