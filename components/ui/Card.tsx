import { StyleSheet, View, type ViewProps } from "react-native";

import { FeaturedFill } from "@/components/ui/FeaturedFill";
import { PressableScale } from "@/components/ui/PressableScale";
import { borderWidths, colors, layout, radii, spacing, type Spacing } from "@/constants/designTokens";

type CardProps = ViewProps & {
  variant?: "plain" | "featured" | "inset" | "dashed" | "tile";
  gap?: Spacing;
  /** "xs" suits a card of ListRows or SwitchRows, which have their own vertical padding. */
  paddingVertical?: Spacing;
  /** Makes the card one control. Screen readers cannot reach controls nested in it. */
  onPress?: () => void;
};

export function Card({
  variant = "plain",
  gap = "md",
  paddingVertical = variant === "inset" ? "md" : "lg",
  onPress,
  style,
  children,
  ...props
}: CardProps) {
  const cardStyle = [
    styles.base,
    styles[variant],
    { gap: spacing[gap], paddingVertical: spacing[paddingVertical] },
    style,
  ];
  const fill = variant === "featured" && <FeaturedFill />;

  if (!onPress) {
    return (
      <View {...props} style={cardStyle}>
        {fill}
        {children}
      </View>
    );
  }
  return (
    <PressableScale {...props} onPress={() => onPress()} style={cardStyle}>
      {fill}
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  base: { paddingHorizontal: layout.cardPadding, borderRadius: radii.card, borderWidth: borderWidths.thin },
  plain: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  featured: { backgroundColor: colors.accentFill, borderColor: colors.featuredBorder, overflow: "hidden" },
  inset: {
    backgroundColor: colors.inset,
    borderWidth: 0,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
  },
  dashed: { borderColor: colors.border, borderStyle: "dashed" },
  tile: { backgroundColor: colors.tile, borderColor: colors.divider, borderRadius: radii.control },
});
