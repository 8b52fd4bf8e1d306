import type { LocalDate, SecondsByDate } from "@/types/common";
import type { PracticeSummary } from "@/types/userStats";

import { filterDates, summarizePractice } from "./practiceSummary";

/** The server's daily totals for the dates before the cached sessions. */
export interface EarlierTotals {
  secondsByDate: SecondsByDate;
  /** Computed once, so that saving a session does not walk the whole history. */
  summary: PracticeSummary;
}

/**
 * A user's daily totals. Recent dates are summed from the sessions themselves, so none is counted twice or
 * dropped while the server's totals lag behind.
 */
export interface PracticeTotals {
  earlier: EarlierTotals;
  recentSecondsByDate: SecondsByDate;
}

export function getEarlierTotals(
  serverSecondsByDate: SecondsByDate,
  recentStartDate: LocalDate,
): EarlierTotals {
  const secondsByDate = filterDates(serverSecondsByDate, (date) => date < recentStartDate);
  return { secondsByDate, summary: summarizePractice(secondsByDate, recentStartDate) };
}

export function getDaySec(totals: PracticeTotals, date: LocalDate): number {
  return totals.recentSecondsByDate[date] ?? totals.earlier.secondsByDate[date] ?? 0;
}

export function getPracticeSummary(totals: PracticeTotals, today: LocalDate): PracticeSummary {
  return summarizePractice(totals.recentSecondsByDate, today, totals.earlier.summary);
}

/** The date of the first session, or null without one. */
export function getFirstDate({ earlier, recentSecondsByDate }: PracticeTotals): LocalDate | null {
  return Object.keys({ ...earlier.secondsByDate, ...recentSecondsByDate }).sort()[0] ?? null;
}
