import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { colors, motion, tones, type Tone } from "@/constants/designTokens";
import { IN_TUNE_CENTS, MAX_DEVIATION_CENTS } from "@/domain/tuner/note";

const DEGREES_PER_CENT = 1.2;
const TICK_STEP_CENTS = 2.5;
const MAJOR_TICK_CENTS = 25;
const LABEL_WIDTH = 44;
/** Lengths as fractions of the gauge's width. */
const RADIUS = 0.52;
const TOP_MARGIN = 0.025;
const HEIGHT = 0.38;
const NEEDLE_LENGTH = 0.34;

const TICKS = Array.from(
  { length: (2 * MAX_DEVIATION_CENTS) / TICK_STEP_CENTS + 1 },
  (_, index) => index * TICK_STEP_CENTS - MAX_DEVIATION_CENTS,
);
const LABELS = [
  { cents: -50, text: "−50" },
  { cents: -25, text: "−25" },
  { cents: 25, text: "+25" },
  { cents: 50, text: "+50" },
];

function getScalePoint(cents: number, inset: number, width: number): { x: number; y: number } {
  const angle = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  const radius = RADIUS * width - inset;
  return {
    x: width / 2 + radius * Math.sin(angle),
    y: (TOP_MARGIN + RADIUS) * width - radius * Math.cos(angle),
  };
}

function getTickColor(cents: number): string {
  if (Math.abs(cents) <= IN_TUNE_CENTS) return colors.inTune;
  return cents % MAJOR_TICK_CENTS === 0 ? colors.textMuted : colors.border;
}

function renderTicks(width: number) {
  return TICKS.map((cents) => {
    const isMajor = cents % MAJOR_TICK_CENTS === 0;
    const outer = getScalePoint(cents, 0, width);
    const inner = getScalePoint(cents, isMajor ? 22 : 12, width);
    return (
      <Line
        key={cents}
        x1={outer.x}
        y1={outer.y}
        x2={inner.x}
        y2={inner.y}
        stroke={getTickColor(cents)}
        strokeWidth={isMajor ? 2.5 : 1.5}
        strokeLinecap="round"
      />
    );
  });
}

const GaugeScale = memo(function GaugeScale({ width }: { width: number }) {
  return (
    <>
      <Svg width={width} height={HEIGHT * width}>
        {renderTicks(width)}
      </Svg>
      {LABELS.map(({ cents, text }) => {
        const { x, y } = getScalePoint(cents, 42, width);
        const position = { left: x - LABEL_WIDTH / 2, top: y - 8 };
        return (
          <Text key={cents} variant="caption" tone="faint" align="center" style={[styles.label, position]}>
            {text}
          </Text>
        );
      })}
    </>
  );
});

type TunerGaugeProps = { cents: number | null; tone: Tone; width: number };

/** Decorative for screen readers, which get the deviation from the text below it. */
export function TunerGauge({ cents, tone, width }: TunerGaugeProps) {
  const rotationStyle = useAnimatedStyle(() => {
    const timing = { duration: motion.transitionMs, easing: Easing.out(Easing.quad) };
    return { transform: [{ rotate: withTiming(`${(cents ?? 0) * DEGREES_PER_CENT}deg`, timing) }] };
  });
  // The needle is the top of a view whose center is the center of the scale's circle.
  const armLayout = { left: width / 2 - 2, height: 2 * (TOP_MARGIN + RADIUS) * width };

  return (
    <View aria-hidden style={[styles.gauge, { width }]}>
      <GaugeScale width={width} />
      <Animated.View style={[styles.arm, armLayout, rotationStyle]}>
        <Svg width={4} height={NEEDLE_LENGTH * width}>
          <Line
            x1={2}
            y1={2}
            x2={2}
            y2={NEEDLE_LENGTH * width - 2}
            stroke={cents === null ? colors.border : tones[tone]}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: "center", overflow: "hidden" },
  label: { position: "absolute", width: LABEL_WIDTH },
  arm: { position: "absolute", top: 0 },
});
