import { createButton } from "@gluestack-ui/core/button/creator";
import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { Text } from "@/components/ui/Text";
import {
  borderWidths,
  colors,
  controlSizes,
  radii,
  spacing,
  tones,
  type Tone,
} from "@/constants/designTokens";

const HeadlessButton = createButton({
  Root: PressableScale,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

type ButtonVariant = "primary" | "secondary" | "solid" | "text" | "danger";

const VARIANT_TONES: Record<ButtonVariant, Tone> = {
  primary: "accent",
  secondary: "default",
  solid: "onAccent",
  text: "accent",
  danger: "danger",
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** The default is "small" for the solid and text variants, and "regular" for the others. */
  size?: "regular" | "small";
  /** Replaces the variant's text color, as for a muted text button. */
  tone?: Tone;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, as in "Join Evening Strings". */
  "aria-label"?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = variant === "solid" || variant === "text" ? "small" : "regular",
  tone = VARIANT_TONES[variant],
  icon,
  isIconFilled,
  isLoading = false,
  isDisabled = false,
  "aria-label": ariaLabel = label,
}: ButtonProps) {
  const isSmall = size === "small";
  const contentTone = isDisabled ? "faint" : tone;

  return (
    <HeadlessButton
      aria-label={ariaLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.surface,
          styles[size],
          styles[variant],
          isDisabled && variant !== "text" && styles.disabled,
        ]}
      >
        {isLoading && <HeadlessButton.Spinner aria-hidden color={tones[contentTone]} />}
        {icon && !isLoading && (
          <Icon
            icon={icon}
            size={isSmall || isIconFilled ? "sm" : "md"}
            tone={contentTone}
            isFilled={isIconFilled}
          />
        )}
        <HeadlessButton.Text
          variant={isSmall ? "supportingStrong" : variant === "secondary" ? "bodyStrong" : "button"}
          tone={contentTone}
          align="center"
        >
          {label}
        </HeadlessButton.Text>
      </View>
    </HeadlessButton>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: controlSizes.touchTarget,
    minWidth: controlSizes.touchTarget,
    justifyContent: "center",
  },
  surface: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: borderWidths.thin,
  },
  regular: { minHeight: controlSizes.field, paddingHorizontal: spacing.sm, borderRadius: radii.control },
  small: { minHeight: controlSizes.pill, paddingHorizontal: spacing.lg, borderRadius: radii.full },
  primary: { backgroundColor: colors.accentFill, borderColor: colors.buttonBorder },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  solid: { backgroundColor: colors.accent, borderColor: colors.accent, borderRadius: radii.full },
  text: { borderWidth: 0, paddingHorizontal: 0 },
  danger: { backgroundColor: colors.dangerFill, borderColor: colors.dangerBorder },
  disabled: { backgroundColor: colors.raised, borderColor: colors.divider },
});
