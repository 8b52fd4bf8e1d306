import { secondsInHour } from "date-fns/constants";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/ui/Column";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { textVariants } from "@/constants/designTokens";
import { useRunProgress } from "@/hooks/timer/useRunProgress";
import { MAX_SESSION_SEC } from "@/types/session";
import type { TimerRun } from "@/types/timer";
import { formatClock } from "@/utils/formatDuration";

const MIN_RING_SIZE = 184;
/** The ring size at which the digits have the size of the timer text variant. */
const REFERENCE_RING_SIZE = 280;
/** "1:08:05" fits the ring at this fraction of the size of "08:05". */
const HOURS_DIGIT_SCALE = 0.78;
/** The part of the safe area that everything around the ring takes. */
const RESERVED_SPACE = {
  normal: { width: 96, height: 460 },
  fullScreen: { width: 56, height: 330 },
};

function getStatusLabel(isPaused: boolean, elapsedSec: number, isTargetReached: boolean): string {
  if (isPaused) return "Paused";
  if (elapsedSec === MAX_SESSION_SEC) return "10-hour limit";
  return isTargetReached ? "Target reached" : "Practicing";
}

type RunClockProps = { run: TimerRun; targetMin: number | null; isFullScreen: boolean };

/** The only part of the Timer that re-renders each second. */
export function RunClock({ run, targetMin, isFullScreen }: RunClockProps) {
  const { elapsedSec, fraction, caption, isTargetReached } = useRunProgress(run, targetMin);
  useAnnouncement(isTargetReached ? "Target reached" : null);

  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const reserved = RESERVED_SPACE[isFullScreen ? "fullScreen" : "normal"];
  const size = Math.max(MIN_RING_SIZE, Math.min(width - reserved.width, safeHeight - reserved.height));
  const digitScale = (size / REFERENCE_RING_SIZE) * (elapsedSec < secondsInHour ? 1 : HOURS_DIGIT_SCALE);
  const { fontSize, lineHeight } = textVariants.timer;

  return (
    <Column align="center">
      <ProgressRing size={size} progress={fraction} tone={run.paused ? "faint" : "accent"}>
        <Text variant="label" tone={isTargetReached && !run.paused ? "accent" : "faint"}>
          {getStatusLabel(run.paused, elapsedSec, isTargetReached)}
        </Text>
        <Text
          role="timer"
          variant="timer"
          tone={run.paused ? "muted" : "default"}
          allowFontScaling={false}
          style={{ fontSize: fontSize * digitScale, lineHeight: lineHeight * digitScale }}
        >
          {formatClock(elapsedSec)}
        </Text>
        <Text variant={size > MIN_RING_SIZE ? "supporting" : "caption"} tone="muted">
          {caption}
        </Text>
      </ProgressRing>
    </Column>
  );
}
