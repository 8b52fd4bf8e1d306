import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle } from "react-native-svg";
import { createStore } from "zustand";

import { colors, spacing } from "@/constants/designTokens";
import { clampBpm, getDialFraction, rotateDial } from "@/domain/metronome/tempo";

const STROKE_WIDTH = 8;
const KNOB_RADIUS = 11;

type TempoDialProps = { bpm: number; size: number; onChange: (bpm: number) => void; children: ReactNode };

/** Dragging around the ring turns the tempo. The center is not part of the gesture, so the screen scrolls there. */
export function TempoDial({ bpm, size, onChange, children }: TempoDialProps) {
  const center = size / 2;
  const radius = center - KNOB_RADIUS;
  const fraction = getDialFraction(bpm);
  const circumference = 2 * Math.PI * radius;
  const ringProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: "none" };
  // Not a shared value: on a phone, a read on the JavaScript thread can miss the write just before it.
  const [drag] = useState(() => createStore(() => ({ exactBpm: bpm, angle: 0 })));

  function getAngle({ x, y }: { x: number; y: number }): number {
    return Math.atan2(y - center, x - center);
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(spacing.xxs)
    .onBegin((event) => drag.setState({ exactBpm: bpm, angle: getAngle(event) }))
    .onUpdate((event) => {
      const angle = getAngle(event);
      const exactBpm = rotateDial(drag.getState().exactBpm, angle - drag.getState().angle);
      drag.setState({ exactBpm, angle });
      onChange(clampBpm(exactBpm));
    });

  return (
    <View>
      <GestureDetector gesture={panGesture}>
        <View testID="tempo-dial" aria-hidden collapsable={false}>
          <View style={styles.ring}>
            <Svg width={size} height={size}>
              <Circle {...ringProps} stroke={colors.accentFill} />
              <Circle
                {...ringProps}
                stroke={colors.accent}
                strokeLinecap="round"
                strokeDasharray={[fraction * circumference, circumference]}
              />
              <Circle
                cx={center + radius * Math.cos(2 * Math.PI * fraction)}
                cy={center + radius * Math.sin(2 * Math.PI * fraction)}
                r={KNOB_RADIUS}
                fill={colors.accentLight}
              />
            </Svg>
          </View>
        </View>
      </GestureDetector>
      {/* On Android, a transparent view shields the gesture beneath it only if it has a gesture of its own. */}
      <GestureDetector gesture={Gesture.Tap()} touchAction="pan-y">
        <View collapsable={false} style={styles.gestureExclusion} />
      </GestureDetector>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at 3 o'clock.
  ring: { transform: [{ rotate: "-90deg" }], pointerEvents: "none" },
  gestureExclusion: { position: "absolute", inset: "25%" },
  content: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
