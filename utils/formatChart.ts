import { addDaysToDate, DAYS_PER_WEEK } from "@/domain/calendar";
import { getYear } from "@/domain/period";
import type { LocalDate } from "@/types/common";

import { formatDate } from "./formatDate";
import { formatMinutes } from "./formatDuration";
import { joinDetails } from "./labels";

function getYearOption(date: LocalDate, today: LocalDate): "numeric" | undefined {
  return getYear(date) === getYear(today) ? undefined : "numeric";
}

/** "Wed, Jan 6 · 66 minutes" */
export function formatDayTotal(date: LocalDate, durationSec: number): string {
  const day = formatDate(date, { weekday: "short", month: "short", day: "numeric" });
  return joinDetails(day, formatMinutes(durationSec));
}

/** "Jan 4 – Jan 10", with the year when the week does not end in the current one. */
export function formatWeek(startDate: LocalDate, today: LocalDate): string {
  const endDate = addDaysToDate(startDate, DAYS_PER_WEEK - 1);
  const start = formatDate(startDate, { month: "short", day: "numeric" });
  const end = formatDate(endDate, { month: "short", day: "numeric", year: getYearOption(endDate, today) });
  return `${start} – ${end}`;
}

/** "January" or "December 2026" */
export function formatMonth(date: LocalDate, today: LocalDate): string {
  return formatDate(date, { month: "long", year: getYearOption(date, today) });
}
