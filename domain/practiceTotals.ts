import type { LocalDate, SecondsByDate } from "@/types/common";
import type { TotalsArchive } from "@/types/totalsArchive";
import type { PracticeSummary } from "@/types/userStats";

import { countDaysBetween, listDates } from "./calendar";
import { filterDates, summarizePractice } from "./practiceSummary";

/**
 * A user's daily totals. Recent dates are summed from the sessions themselves, so none is counted twice or
 * dropped while the server's totals lag behind.
 */
export interface PracticeTotals {
  /** The source for the dates before its `endDate`. */
  earlier: TotalsArchive;
  recentSecondsByDate: SecondsByDate;
}

export function createTotalsArchive(secondsByDate: SecondsByDate, endDate: LocalDate): TotalsArchive {
  const summary = summarizePractice(
    filterDates(secondsByDate, (date) => date < endDate),
    endDate,
  );
  const dates = Object.keys(secondsByDate).sort();
  const firstDate = dates[0];
  if (firstDate === undefined) return { firstDate: null, dailySec: [], endDate, summary };

  const dailySec: number[] = [];
  for (const date of dates) {
    const index = countDaysBetween(firstDate, date);
    while (dailySec.length < index) dailySec.push(0);
    dailySec.push(secondsByDate[date] ?? 0);
  }
  return { firstDate, dailySec, endDate, summary };
}

function getArchivedDaySec({ firstDate, dailySec }: TotalsArchive, date: LocalDate): number {
  return firstDate === null ? 0 : (dailySec[countDaysBetween(firstDate, date)] ?? 0);
}

/** Extends the archive's summary to `endDate`. An archive that already reaches it is returned unchanged. */
export function extendTotalsArchive(archive: TotalsArchive, endDate: LocalDate): TotalsArchive {
  if (endDate <= archive.endDate) return archive;
  const dates = listDates(archive.endDate, countDaysBetween(archive.endDate, endDate));
  const secondsByDate = Object.fromEntries(dates.map((date) => [date, getArchivedDaySec(archive, date)]));
  return { ...archive, endDate, summary: summarizePractice(secondsByDate, endDate, archive.summary) };
}

export function getDaySec({ earlier, recentSecondsByDate }: PracticeTotals, date: LocalDate): number {
  return date < earlier.endDate ? getArchivedDaySec(earlier, date) : (recentSecondsByDate[date] ?? 0);
}

export function getPracticeSummary(totals: PracticeTotals, today: LocalDate): PracticeSummary {
  return summarizePractice(totals.recentSecondsByDate, today, totals.earlier.summary);
}

/** The date of the first session, or null without one. */
export function getFirstDate({ earlier, recentSecondsByDate }: PracticeTotals): LocalDate | null {
  if (earlier.firstDate !== null && earlier.firstDate < earlier.endDate) return earlier.firstDate;
  return Object.keys(recentSecondsByDate).sort()[0] ?? null;
}
