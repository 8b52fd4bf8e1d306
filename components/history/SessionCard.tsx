import { MOODS } from "@/components/sessions/MoodPicker";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { toLocalTime } from "@/domain/calendar";
import { usePiece, useSettings } from "@/hooks/usePracticeLog";
import type { Session } from "@/types/session";
import { formatTime } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { joinDetails } from "@/utils/labels";

type SessionCardProps = {
  session: Session;
  /** False on a piece's own page, where the title would repeat. */
  showsPiece: boolean;
  onPress: () => void;
};

export function SessionCard({ session, showsPiece, onPress }: SessionCardProps) {
  const { timeZone } = useSettings();
  const piece = usePiece(session.pieceId);
  const mood = MOODS.find(({ value }) => value === session.mood);
  // A manual log has no real start time.
  const start =
    session.source === "timer" ? formatTime(toLocalTime(new Date(session.startedAt), timeZone)) : "Quick log";

  return (
    <Card accessibilityHint="Edits this session" gap="sm" paddingVertical="md" onPress={onPress}>
      <Row gap="md">
        <Column isFlexible>
          {showsPiece && (
            <Text variant="pieceName" numberOfLines={2}>
              {piece?.title ?? "Practice"}
            </Text>
          )}
          <Text variant="supporting" tone="muted" numberOfLines={2}>
            {joinDetails(start, session.goal)}
          </Text>
        </Column>
        {mood && <Icon icon={mood.icon} tone="muted" label={`Felt ${mood.label.toLowerCase()}`} />}
        <Text variant="bodyStrong" tone="accent">
          {formatDuration(session.durationSec)}
        </Text>
      </Row>
      {session.note !== null && (
        <Text variant="supporting" numberOfLines={showsPiece ? 3 : undefined}>
          {session.note}
        </Text>
      )}
    </Card>
  );
}
