import { parseISO } from "date-fns/parseISO";

import { countDaysBetween, DAYS_PER_WEEK } from "@/domain/calendar";
import type { LocalDate, LocalTime } from "@/types/common";

export function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  // The date and the formatter both use UTC, so the device's time zone cannot shift the day.
  return parseISO(`${date}T00:00Z`).toLocaleDateString("en-US", { ...options, timeZone: "UTC" });
}

/** "Today", "Yesterday", "Thursday" within a week, then "Jan 19" or "Dec 2, 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return formatDate(date, { weekday: "long" });
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, { month: "short", day: "numeric", year: isSameYear ? undefined : "numeric" });
}

/** "7:52 PM" or "19:52", by the device's locale. */
export function formatTime(time: LocalTime): string {
  return parseISO(`1970-01-01T${time}Z`).toLocaleTimeString(undefined, {
    hour: "numeric",
    minute: "2-digit",
    timeZone: "UTC",
  });
}
