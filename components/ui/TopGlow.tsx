import { useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { colors, glow } from "@/constants/designTokens";

export function TopGlow() {
  const gradientId = useId();
  const { height } = useWindowDimensions();

  // The square viewBox is stretched to the ellipse's bounds, so the gradient itself is a circle.
  return (
    <View aria-hidden style={[styles.glow, { top: height * glow.centerY, height: height * glow.radiusY }]}>
      <Svg width="100%" height="100%" viewBox={`-50 0 100 ${100 * glow.radiusX}`} preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            fx={0}
            fy={0}
            r={100 * glow.radiusX}
          >
            <Stop offset="0" stopColor={colors.accent} stopOpacity={glow.opacity} />
            <Stop offset="0.45" stopColor={colors.accent} stopOpacity={glow.opacity / 3} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect x={-50} width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
