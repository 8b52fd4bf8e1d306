import { Pressable, StyleSheet, Text } from "react-native";

import {
  colors,
  controlSizes,
  MAX_FONT_SCALE,
  opacities,
  radii,
  spacing,
  textVariants,
} from "@/constants/designTokens";

type PickerButtonProps = { label: string; valueText: string; onPress: () => void };

/** Android's pickers are dialogs without a control of their own. This one shows the value and opens one. */
export function PickerButton({ label, valueText, onPress }: PickerButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {valueText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlSizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  pressed: { opacity: opacities.pressed },
  value: { ...textVariants.input, color: colors.text },
});
