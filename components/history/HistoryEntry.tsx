import { StyleSheet } from "react-native";

import { MOODS } from "@/components/sessions/MoodPicker";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, spacing } from "@/constants/designTokens";
import { toLocalTime } from "@/domain/calendar";
import { useSessionRecordings } from "@/hooks/recordings/useSessionRecordings";
import { usePiece, useSettings } from "@/hooks/usePracticeLog";
import type { Session } from "@/types/session";
import { formatTime } from "@/utils/formatDate";
import { formatDuration, formatQuantity } from "@/utils/formatDuration";
import { joinDetails, NO_PIECE_TITLE } from "@/utils/labels";

type HistoryEntryProps = {
  session: Session;
  /** False on a piece's own page, where the title would repeat. */
  showsPiece: boolean;
  onPress: () => void;
};

export function HistoryEntry({ session, showsPiece, onPress }: HistoryEntryProps) {
  const { timeZone } = useSettings();
  const piece = usePiece(session.pieceId);
  const mood = MOODS.find(({ value }) => value === session.mood);
  const recordingCount = useSessionRecordings(session.id).length;
  // A manual log has no real start time.
  const start =
    session.source === "timer" ? formatTime(toLocalTime(new Date(session.startedAt), timeZone)) : "Quick log";
  const details = joinDetails(
    showsPiece && start,
    mood && `Felt ${mood.label.toLowerCase()}`,
    recordingCount > 0 && formatQuantity(recordingCount, "recording"),
    session.goal,
  );

  return (
    <Card accessibilityHint="Edits this session" gap="sm" paddingVertical="md" onPress={onPress}>
      <Column gap="xxs">
        <Row gap="md" align="baseline">
          <Text variant={showsPiece ? "pieceName" : "bodyStrong"} numberOfLines={2} isFlexible>
            {showsPiece ? (piece?.title ?? NO_PIECE_TITLE) : start}
          </Text>
          <Text variant="bodyStrong" tone="accent">
            {formatDuration(session.durationSec)}
          </Text>
        </Row>
        {details !== "" && (
          <Text variant="supporting" tone="muted" numberOfLines={2}>
            {details}
          </Text>
        )}
      </Column>
      {session.note !== null && (
        <Text variant="supporting" numberOfLines={showsPiece ? 3 : undefined} style={styles.note}>
          {session.note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingLeft: spacing.md, borderLeftWidth: borderWidths.thick, borderLeftColor: colors.accentDim },
});
