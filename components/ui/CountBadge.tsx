import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, controlSizes, radii, spacing } from "@/constants/designTokens";

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = { count: number; style?: StyleProp<ViewStyle> };

export function CountBadge({ count, style }: CountBadgeProps) {
  if (count <= 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="tab" tone="onAccent" numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: controlSizes.countBadge,
    minHeight: controlSizes.countBadge,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
