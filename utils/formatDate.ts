import { parseISO } from "date-fns/parseISO";

import { countDaysBetween, DAYS_PER_WEEK } from "@/domain/calendar";
import { getYear } from "@/domain/period";
import type { LocalDate, LocalTime } from "@/types/common";

// Hermes constructs a native formatter on each call of toLocaleDateString, which is too slow for list rows.
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

/** The formatter and its inputs both use UTC, so the device's time zone cannot shift a date or a time. */
function getFormatter(locale: string | undefined, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const formatter =
    formattersByKey.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  formattersByKey.set(key, formatter);
  return formatter;
}

export function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  return getFormatter("en-US", options).format(parseISO(`${date}T00:00Z`));
}

/** "Today", "Yesterday", "Thursday" within a week, then "Jan 19" or "Dec 2, 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return formatDate(date, { weekday: "long" });
  const isSameYear = getYear(date) === getYear(today);
  return formatDate(date, { month: "short", day: "numeric", year: isSameYear ? undefined : "numeric" });
}

/** "7:52 PM" or "19:52", by the device's locale. */
export function formatTime(time: LocalTime): string {
  return getFormatter(undefined, { hour: "numeric", minute: "2-digit" }).format(
    parseISO(`1970-01-01T${time}Z`),
  );
}
