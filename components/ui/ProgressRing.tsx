import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { colors, motion, tones, type Tone } from "@/constants/designTokens";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** In points along the ring. Animating a timer's step of each second would redraw the SVG on most frames of a run. */
const MIN_ANIMATED_STEP_LENGTH = 4;

type ProgressRingProps = {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  size: number;
  strokeWidth?: number;
  tone?: Tone;
  /** Makes the ring one progress bar for screen readers. Without it they read `children`. */
  label?: string;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  strokeWidth = 8,
  tone = "accent",
  label,
  children,
}: ProgressRingProps) {
  const fraction = progress > 0 ? Math.min(progress, 1) : 0;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };

  const animatedFraction = useSharedValue(fraction);
  const previousFractionRef = useRef(fraction);

  useEffect(() => {
    const stepLength = Math.abs(fraction - previousFractionRef.current) * circumference;
    previousFractionRef.current = fraction;
    animatedFraction.set(
      stepLength < MIN_ANIMATED_STEP_LENGTH ? fraction : withTiming(fraction, { duration: motion.ringMs }),
    );
  }, [animatedFraction, circumference, fraction]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // An arc of length 0 would still draw its round cap as a dot.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));

  const accessibilityProps = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.round(fraction * 100),
      } as const)
    : null;

  return (
    <View {...accessibilityProps} style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.accentFill} />
          <AnimatedCircle
            {...circleProps}
            stroke={tones[tone]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at 3 o'clock.
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }] },
});
