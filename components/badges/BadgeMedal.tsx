import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { colors, radii, spacing } from "@/constants/designTokens";
import type { BadgeProgress } from "@/domain/badgeProgress";

import { getBadgeIcon } from "./badgeIcons";

const SIZES = {
  regular: { diameter: 56, strokeWidth: 3, iconSize: "lg" },
  large: { diameter: 104, strokeWidth: 5, iconSize: "xl" },
} as const;

type BadgeMedalProps = { badge: BadgeProgress; size?: keyof typeof SIZES };

export function BadgeMedal({ badge, size = "regular" }: BadgeMedalProps) {
  const { diameter, strokeWidth, iconSize } = SIZES[size];
  const tone = badge.isEarned ? "accent" : "faint";

  return (
    <ProgressRing progress={badge.progress} size={diameter} strokeWidth={strokeWidth} tone={tone}>
      <View
        style={[
          styles.disc,
          badge.isEarned && styles.earned,
          { width: diameter - 2 * strokeWidth - spacing.sm },
        ]}
      >
        <Icon icon={getBadgeIcon(badge)} size={iconSize} tone={tone} />
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  earned: { backgroundColor: colors.accentFill },
});
