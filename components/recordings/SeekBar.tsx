import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { colors, controlSizes, spacing } from "@/constants/designTokens";
import { getBarHeights } from "@/domain/waveform";
import { type Player, usePlayerPositionSec } from "@/hooks/recordings/usePlayer";
import { formatPlayTime } from "@/utils/formatRecording";

import { Waveform } from "./Waveform";

const WAVEFORM_HEIGHT = 30;
const TIME_MIN_WIDTH = 28;
const ACCESSIBILITY_STEP_SEC = 5;

/** The time and the waveform. A tap or a drag seeks; before playback has started, it plays. */
export function SeekBar({ player }: { player: Player }) {
  const { durationSec, levels } = player.source;
  const playerPositionSec = usePlayerPositionSec(player);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const [width, setWidth] = useState(1);
  const positionSec = dragPositionSec ?? playerPositionSec;

  const clampPosition = (targetSec: number) => Math.min(Math.max(targetSec, 0), durationSec);
  const toPositionSec = (x: number) => clampPosition((x / width) * durationSec);
  const seekTo = (targetSec: number) => (player.isActive ? player.seek(targetSec) : player.startPlayback());

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => seekTo(toPositionSec(x)));
  // The offset leaves vertical drags to the list.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(player.isActive)
    .activeOffsetX([-spacing.sm, spacing.sm])
    .onUpdate(({ x }) => setDragPositionSec(toPositionSec(x)))
    .onEnd(({ x }) => seekTo(toPositionSec(x)))
    .onFinalize(() => setDragPositionSec(null));

  return (
    <Row gap="sm" isFlexible>
      <View style={styles.time}>
        {player.status === "starting" && positionSec === 0 ? (
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        ) : (
          <Text variant="caption" tone="muted" style={styles.digits}>
            {formatPlayTime(player.isActive ? positionSec : durationSec)}
          </Text>
        )}
      </View>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
        <View
          accessible
          // iOS derives no adjustable trait from role="slider", and without it VoiceOver cannot seek.
          accessibilityRole="adjustable"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(positionSec)}
          aria-valuetext={`${formatPlayTime(positionSec)} of ${formatPlayTime(durationSec)}`}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            seekTo(
              clampPosition(positionSec + (actionName === "increment" ? 1 : -1) * ACCESSIBILITY_STEP_SEC),
            )
          }
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <Waveform
            getHeights={(barCount) => getBarHeights(levels, barCount)}
            progress={positionSec / durationSec}
            height={WAVEFORM_HEIGHT}
          />
        </View>
      </GestureDetector>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: TIME_MIN_WIDTH },
  digits: { fontVariant: ["tabular-nums"] },
  track: { flex: 1, minHeight: controlSizes.touchTarget, justifyContent: "center" },
});
