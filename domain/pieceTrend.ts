import type { LocalDate } from "@/types/common";
import type { Session } from "@/types/session";

import { addDaysToDate, DAYS_PER_WEEK, listWeekDates, type Weekday } from "./calendar";
import { sumDaysSec } from "./period";
import { sumSecondsByDate } from "./practiceSummary";

/** These weeks lie within the cached sessions, so the trend works offline. */
const TREND_WEEK_COUNT = 6;

export interface WeekTotal {
  startDate: LocalDate;
  durationSec: number;
}

/** The total of `sessions` in each of the latest weeks, ending with the current one. */
export function listWeekTotals(
  sessions: readonly Session[],
  today: LocalDate,
  firstWeekday: Weekday,
): WeekTotal[] {
  const secondsByDate = sumSecondsByDate(sessions);
  return Array.from({ length: TREND_WEEK_COUNT }, (_, weeksAgo) => {
    const dates = listWeekDates(addDaysToDate(today, -weeksAgo * DAYS_PER_WEEK), firstWeekday);
    return {
      startDate: dates[0] ?? today,
      durationSec: sumDaysSec(dates, (date) => secondsByDate[date] ?? 0),
    };
  }).reverse();
}
