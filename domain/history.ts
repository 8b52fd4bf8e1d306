import type { LocalDate } from "@/types/common";
import type { Session } from "@/types/session";

import { countDaysBetween } from "./calendar";
import { sumSecondsByDate } from "./practiceSummary";

export type HistoryRow =
  | { kind: "day"; id: string; date: LocalDate; totalSec: number }
  | { kind: "session"; id: string; session: Session };

/** The newest first. The date ranks above the instant, since a change of time zone can put them at odds. */
export function sortSessions(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((first, second) =>
    first.localDate === second.localDate
      ? second.startedAt - first.startedAt
      : countDaysBetween(first.localDate, second.localDate),
  );
}

/** A row for each of the sorted `sessions`, with a heading row before the first of each date. */
export function listHistoryRows(sessions: readonly Session[]): HistoryRow[] {
  const secondsByDate = sumSecondsByDate(sessions);
  return sessions.flatMap((session, index): HistoryRow[] => {
    const date = session.localDate;
    const row: HistoryRow = { kind: "session", id: `session/${session.id}`, session };
    if (sessions[index - 1]?.localDate === date) return [row];
    return [{ kind: "day", id: `day/${date}`, date, totalSec: secondsByDate[date] ?? 0 }, row];
  });
}
