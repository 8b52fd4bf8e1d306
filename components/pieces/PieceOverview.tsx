import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { StatTile } from "@/components/ui/StatTile";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import { listWeekTotals } from "@/domain/pieceTrend";
import { useLastNote } from "@/hooks/history/useLastNote";
import { useRecentSessions } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import type { PieceWithStats } from "@/types/piece";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { joinDetails, PIECE_STATUS_LABELS } from "@/utils/labels";

import { PieceTrendChart } from "./PieceTrendChart";

export function PieceOverview({ piece }: { piece: PieceWithStats }) {
  const { device } = useServices();
  const today = useToday();
  const lastNote = useLastNote(piece.id);
  const sessions = useRecentSessions().filter((session) => session.pieceId === piece.id);
  const weeks = listWeekTotals(sessions, today, device.locale.getFirstWeekday());

  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text variant="label" tone="accent">
          {joinDetails(PIECE_STATUS_LABELS[piece.status], !piece.isShownToOthers && "Hidden from others")}
        </Text>
        <Text role="heading" variant="subtitle">
          {piece.title}
        </Text>
        {piece.composer !== null && <Text tone="muted">{piece.composer}</Text>}
      </Column>
      {piece.lastPracticedAt !== null && (
        <>
          <Row gap="sm" hasEqualWidths>
            <StatTile value={formatDuration(piece.totalDurationSec)} label="in all" tone="accent" />
            <StatTile value={formatDuration(weeks.at(-1)?.durationSec ?? 0)} label="this week" />
          </Row>
          <PieceTrendChart weeks={weeks} today={today} />
        </>
      )}
      {lastNote && (
        <Card variant="featured" gap="xs">
          <Text variant="label" tone="accent">
            {joinDetails("Latest note", formatRelativeDate(lastNote.localDate, today))}
          </Text>
          <Text>{lastNote.note}</Text>
        </Card>
      )}
    </Column>
  );
}
