import { useEffect } from "react";
import { StyleSheet, type DimensionValue } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { colors, motion, opacities, radii } from "@/constants/designTokens";

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: keyof typeof radii };

export function Skeleton({ width = "100%", height = 14, radius = "bar" }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { width, height, borderRadius: radii[radius] }, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raised },
});
