import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { borderWidths, colors, radii, spacing } from "@/constants/designTokens";
import { useBeatPosition } from "@/hooks/metronome/useBeatPosition";

const BEAT_POLL_INTERVAL_MS = 30;
const DOT_SIZE = 16;
const ACCENT_DOT_SIZE = 24;
/** Above this count the dots move closer, so that 12 fit a screen 320 points wide. */
const MAX_WIDELY_SPACED_COUNT = 8;

type BeatDotsProps = { beatsPerBar: number; hasAccent: boolean };

export function BeatDots({ beatsPerBar, hasAccent }: BeatDotsProps) {
  const beatIndex = useBeatPosition("beatIndex", BEAT_POLL_INTERVAL_MS);

  return (
    <Row
      aria-hidden
      justify="center"
      gap={beatsPerBar > MAX_WIDELY_SPACED_COUNT ? "xs" : "lg"}
      style={styles.row}
    >
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === 0 && hasAccent && styles.accent,
            index === beatIndex && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: ACCENT_DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.buttonBorder,
    backgroundColor: colors.accentFill,
  },
  accent: { width: ACCENT_DOT_SIZE, height: ACCENT_DOT_SIZE },
  current: {
    borderColor: colors.accent,
    backgroundColor: colors.accent,
    boxShadow: [{ offsetX: 0, offsetY: 0, blurRadius: spacing.lg, color: colors.buttonBorder }],
  },
});
