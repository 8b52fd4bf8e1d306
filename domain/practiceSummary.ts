import type { LocalDate, SecondsByDate } from "@/types/common";
import type { Session } from "@/types/session";
import type { PracticeSummary } from "@/types/userStats";

import { EMPTY_STREAK, extendStreak, isPracticedDay } from "./streak";

const EMPTY_PRACTICE_SUMMARY: PracticeSummary = {
  streak: EMPTY_STREAK,
  totalDurationSec: 0,
  practicedDayCount: 0,
  bestDaySec: 0,
};

export function sumDurationSec(sessions: readonly Pick<Session, "durationSec">[]): number {
  return sessions.reduce((totalSec, session) => totalSec + session.durationSec, 0);
}

export function sumSecondsByDate(
  sessions: readonly Pick<Session, "localDate" | "durationSec">[],
): SecondsByDate {
  const secondsByDate: SecondsByDate = {};
  for (const { localDate, durationSec } of sessions) {
    secondsByDate[localDate] = (secondsByDate[localDate] ?? 0) + durationSec;
  }
  return secondsByDate;
}

export function filterDates(
  secondsByDate: SecondsByDate,
  isIncluded: (date: LocalDate) => boolean,
): SecondsByDate {
  return Object.fromEntries(Object.entries(secondsByDate).filter(([date]) => isIncluded(date)));
}

/**
 * Adds `secondsByDate` to `earlierSummary`, which must cover only earlier dates.
 * Dates after `today` count toward the totals but not toward the streak.
 */
export function summarizePractice(
  secondsByDate: SecondsByDate,
  today: LocalDate,
  earlierSummary = EMPTY_PRACTICE_SUMMARY,
): PracticeSummary {
  const dailyTotals = Object.values(secondsByDate);
  return {
    streak: extendStreak(
      earlierSummary.streak,
      filterDates(secondsByDate, (date) => date <= today),
    ),
    totalDurationSec: dailyTotals.reduce(
      (totalSec, daySec) => totalSec + daySec,
      earlierSummary.totalDurationSec,
    ),
    practicedDayCount: earlierSummary.practicedDayCount + dailyTotals.filter(isPracticedDay).length,
    bestDaySec: Math.max(earlierSummary.bestDaySec, ...dailyTotals),
  };
}
