import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { StyleSheet } from "react-native";

import { MetronomeTile } from "@/components/metronome/MetronomeTile";
import { RecordTile } from "@/components/recordings/RecordTile";
import { RoomChip } from "@/components/rooms/RoomChip";
import { TimerSparkPrompt } from "@/components/spark/TimerSparkPrompt";
import { TunerTile } from "@/components/tuner/TunerTile";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import { useFullScreen } from "@/hooks/timer/useFullScreen";
import { useTimerSetup } from "@/hooks/timer/useTimer";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { usePiece } from "@/hooks/usePracticeLog";
import type { TimerRun } from "@/types/timer";
import { NO_PIECE_TITLE } from "@/utils/labels";

import { RunClock } from "./RunClock";
import { RunControls } from "./RunControls";

export function RunScreen({ run }: { run: TimerRun }) {
  const { pieceId, goal, targetMin } = useTimerSetup();
  const piece = usePiece(pieceId);
  const { isFullScreen, toggleFullScreen } = useFullScreen();
  useKeepScreenAwake("timer", !run.paused);

  const header = (
    <Row gap="md" paddingVertical="xs" style={styles.header}>
      <Column isFlexible>
        <RoomChip />
      </Column>
      <IconButton
        variant="framed"
        icon={isFullScreen ? Minimize2 : Maximize2}
        label={isFullScreen ? "Exit full screen" : "Full screen"}
        onPress={toggleFullScreen}
      />
    </Row>
  );

  return (
    <Screen header={header}>
      <Column gap="md" justify="around" style={styles.content}>
        <Column gap="xxs">
          <Text role="heading" variant="subtitle" align="center" numberOfLines={2}>
            {piece?.title ?? NO_PIECE_TITLE}
          </Text>
          {goal !== null && (
            <Text tone="muted" align="center">
              {goal}
            </Text>
          )}
        </Column>
        <RunClock key={run.sessionId} run={run} targetMin={targetMin} isFullScreen={isFullScreen} />
        <RunControls isPaused={run.paused} />
      </Column>
      {!isFullScreen && <TimerSparkPrompt />}
      {!isFullScreen && (
        <Row gap="sm" hasEqualWidths>
          <TunerTile />
          <MetronomeTile />
          <RecordTile />
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  content: { flexGrow: 1 },
});
