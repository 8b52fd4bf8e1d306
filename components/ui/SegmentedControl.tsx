import { StyleSheet, View } from "react-native";

import { PressableScale } from "@/components/ui/PressableScale";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, controlSizes, radii, spacing } from "@/constants/designTokens";

type SegmentedControlProps<Value> = {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; "aria-label"?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-label={option["aria-label"] ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="supportingStrong"
                tone={isSelected ? "accent" : "muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: controlSizes.touchTarget + spacing.xxs,
    minWidth: controlSizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.inner,
    borderWidth: borderWidths.thin,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.buttonBorder },
});
