import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, controlSizes, opacities, radii, spacing } from "@/constants/designTokens";

type ChipProps = {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Without `onPress` the chip is a static tag. */
  onPress?: () => void;
  /** The default is "checkbox" when `isSelected` is given, and "button" otherwise. */
  role?: "button" | "checkbox" | "radio";
  "aria-label"?: string;
};

export function Chip({
  label,
  icon,
  isSelected,
  isDisabled,
  onPress,
  role = isSelected === undefined ? "button" : "checkbox",
  "aria-label": ariaLabel = label,
}: ChipProps) {
  const tone = isSelected ? "accent" : "muted";
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected, isDisabled && styles.disabled]}>
      {icon && <Icon icon={icon} size="sm" tone={tone} />}
      <Text variant="supportingStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <PressableScale
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === "button" ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: controlSizes.touchTarget, maxWidth: "100%", flexShrink: 1, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    minHeight: controlSizes.pill,
    minWidth: controlSizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.buttonBorder },
  disabled: { opacity: opacities.disabled },
});
