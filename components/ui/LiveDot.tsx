import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { borderWidths, colors, controlSizes, radii } from "@/constants/designTokens";

/** Decorative: the parent's label states that someone is practicing. */
export function LiveDot({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: controlSizes.liveDot,
    height: controlSizes.liveDot,
    backgroundColor: colors.live,
    borderRadius: radii.full,
    borderWidth: borderWidths.thick,
    borderColor: colors.background,
  },
});
