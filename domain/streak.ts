import type { LocalDate, LocalTime, SecondsByDate } from "@/types/common";
import { MIN_SESSION_SEC } from "@/types/session";
import type { Streak } from "@/types/userStats";

import { countDaysBetween } from "./calendar";

/** The time from which a streak is at risk for a user without a reminder. */
export const DEFAULT_AT_RISK_TIME: LocalTime = "20:00";

export const EMPTY_STREAK: Streak = { current: 0, longest: 0, lastPracticeDate: null };

export function isPracticedDay(totalSec: number | undefined): boolean {
  return (totalSec ?? 0) >= MIN_SESSION_SEC;
}

/** Continues `streak` with `secondsByDate`, whose dates must all follow `streak.lastPracticeDate`. */
export function extendStreak(streak: Streak, secondsByDate: SecondsByDate): Streak {
  const practicedDates = Object.keys(secondsByDate).filter((date) => isPracticedDay(secondsByDate[date]));
  let { current, longest, lastPracticeDate } = streak;
  for (const date of practicedDates.sort()) {
    const isConsecutive = lastPracticeDate !== null && countDaysBetween(lastPracticeDate, date) === 1;
    current = isConsecutive ? current + 1 : 1;
    longest = Math.max(longest, current);
    lastPracticeDate = date;
  }
  return { current, longest, lastPracticeDate };
}

/** `current` is the run of practiced days that ends on `lastPracticeDate`. */
export function calculateStreak(secondsByDate: SecondsByDate): Streak {
  return extendStreak(EMPTY_STREAK, secondsByDate);
}

/** `current` until the day after `lastPracticeDate` has ended, then 0. */
export function getDisplayedStreakCount(streak: Streak, today: LocalDate): number {
  const isActive = streak.lastPracticeDate !== null && countDaysBetween(streak.lastPracticeDate, today) <= 1;
  return isActive ? streak.current : 0;
}

export type StreakStatus = "notStarted" | "practicedToday" | "pending" | "atRisk" | "lapsed";

export function getStreakStatus(
  streak: Streak,
  { today, time, reminderTime }: { today: LocalDate; time: LocalTime; reminderTime: LocalTime | null },
): StreakStatus {
  if (streak.lastPracticeDate === null) return "notStarted";
  if (streak.lastPracticeDate >= today) return "practicedToday";
  if (getDisplayedStreakCount(streak, today) === 0) return "lapsed";
  return time >= (reminderTime ?? DEFAULT_AT_RISK_TIME) ? "atRisk" : "pending";
}
