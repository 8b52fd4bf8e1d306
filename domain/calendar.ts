import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";

import type { LocalDate, LocalTime } from "@/types/common";

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_PER_WEEK = 7;

const DATE_PATTERN = "yyyy-MM-dd";

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    // Intl reports an unknown timeZone only by throwing.
    return false;
  }
}

function getWallClock(instant: Date, timeZone: string): { date: LocalDate; time: LocalTime } {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  // For hourCycle "h23", Hermes on Android asks ICU for the hours 1 to 24, so the first hour can arrive as "24".
  return { date: `${year}-${month}-${day}`, time: `${hour === "24" ? "00" : hour}:${minute}` };
}

export function toLocalDate(instant: Date, timeZone: string): LocalDate {
  return getWallClock(instant, timeZone).date;
}

export function toLocalTime(instant: Date, timeZone: string): LocalTime {
  return getWallClock(instant, timeZone).time;
}

/** The UTC offset of `timeZone` at `instantMs`, which must be a whole minute. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  const { date, time } = getWallClock(new Date(instantMs), timeZone);
  return Date.parse(`${date}T${time}Z`) - instantMs;
}

/**
 * The instant at which clocks in `timeZone` show `time` on `date`. A time that occurs twice gives the
 * earlier instant; a time that daylight saving skips moves forward by the length of the gap.
 */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? offsetBeforeMs));
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return lightFormat(addDays(parseISO(date), dayCount), DATE_PATTERN);
}

/** The first instant at which `date` has ended in `timeZone`. */
export function getDayEnd(date: LocalDate, timeZone: string): Date {
  return toInstant(addDaysToDate(date, 1), "00:00", timeZone);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // Date.parse reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

/** The 7 dates of the week that contains `date`. */
export function listWeekDates(date: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const weekStart = startOfWeek(parseISO(date), { weekStartsOn: firstWeekday });
  return listDates(lightFormat(weekStart, DATE_PATTERN), DAYS_PER_WEEK);
}
