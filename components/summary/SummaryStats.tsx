import { secondsInHour } from "date-fns/constants";

import { Row } from "@/components/ui/Row";
import { StatTile } from "@/components/ui/StatTile";
import { countDaysBetween } from "@/domain/calendar";
import { getDaySec } from "@/domain/practiceTotals";
import { getDisplayedStreakCount } from "@/domain/streak";
import { usePiece, usePracticeSummary, usePracticeTotals } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import type { Session } from "@/types/session";
import { formatDuration, toWholeMinutes } from "@/utils/formatDuration";

/** Indexed by the number of days since the session's date. */
const LABELS_BY_DAYS_AGO = ["min today", "min yesterday"];

/** "45 min" or "6 h 05": both units together do not fit a tile. */
function formatTileDuration(durationSec: number): string {
  const text = formatDuration(durationSec);
  return durationSec < secondsInHour
    ? text
    : text.replace(/(\d+) min$/, (_match, minutes: string) => minutes.padStart(2, "0"));
}

export function SummaryStats({ session }: { session: Session }) {
  const today = useToday();
  const totals = usePracticeTotals();
  const summary = usePracticeSummary(today);
  const piece = usePiece(session.pieceId);

  return (
    <Row gap="sm" hasEqualWidths>
      <StatTile
        value={toWholeMinutes(getDaySec(totals, session.localDate))}
        label={LABELS_BY_DAYS_AGO[countDaysBetween(session.localDate, today)] ?? "min that day"}
      />
      <StatTile value={getDisplayedStreakCount(summary.streak, today)} label="day streak" tone="accent" />
      <StatTile
        value={formatTileDuration((piece ?? summary).totalDurationSec)}
        label={piece ? "on this piece" : "in all"}
      />
    </Row>
  );
}
