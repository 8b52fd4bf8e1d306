import { millisecondsInSecond, secondsInHour, secondsInMinute } from "date-fns/constants";

import { AppError } from "@/types/appError";
import type { LocalDate, LocalTime } from "@/types/common";
import type { Session } from "@/types/session";
import type { SessionEntry, SummaryEntry } from "@/types/sessionForm";

import { addDaysToDate, toInstant, toLocalDate, toLocalTime } from "./calendar";

const LOGGABLE_PAST_DAY_COUNT = 7;
const LONG_RUN_SEC = 3 * secondsInHour;
const LATE_NIGHT_END_TIME: LocalTime = "04:00";

export function getEarliestLoggableDate(today: LocalDate): LocalDate {
  return addDaysToDate(today, -LOGGABLE_PAST_DAY_COUNT);
}

/** The Quick log window is today and the 7 dates before it. */
export function isLoggableDate(date: LocalDate, today: LocalDate): boolean {
  return date >= getEarliestLoggableDate(today) && date <= today;
}

/** A manual log has no start time, so one for today ends at `now` and an earlier one starts at noon. */
function getManualStartedAt(localDate: LocalDate, durationSec: number, now: Date, timeZone: string): number {
  const today = toLocalDate(now, timeZone);
  if (!isLoggableDate(localDate, today)) {
    throw new AppError("invalidInput", `localDate ${localDate} is outside the Quick log window of ${today}`);
  }
  if (localDate < today) return toInstant(localDate, "12:00", timeZone).getTime();
  const dayStartMs = toInstant(today, "00:00", timeZone).getTime();
  return Math.max(dayStartMs, now.getTime() - durationSec * millisecondsInSecond);
}

/** Throws for a date outside the Quick log window. */
export function createManualSession(id: string, entry: SessionEntry, now: Date, timeZone: string): Session {
  const { minutes, ...fields } = entry;
  const durationSec = minutes * secondsInMinute;
  const startedAt = getManualStartedAt(entry.localDate, durationSec, now, timeZone);
  return { ...fields, id, startedAt, durationSec, goal: null, source: "manual", sparkId: null };
}

/** A session that changes its date becomes a manual log. Throws for a new date outside the Quick log window. */
export function moveSession(session: Session, localDate: LocalDate, now: Date, timeZone: string): Session {
  if (localDate === session.localDate) return session;
  const startedAt = getManualStartedAt(localDate, session.durationSec, now, timeZone);
  return { ...session, localDate, startedAt, source: "manual" };
}

/** Whether the run is long enough that the timer may have been left running. */
export function isLongRun(session: Session): boolean {
  return session.durationSec > LONG_RUN_SEC;
}

/** Whether the timer started today before 04:00, which a musician may regard as the previous evening. */
export function canCountForYesterday(session: Session, today: LocalDate, timeZone: string): boolean {
  return (
    session.source === "timer" &&
    session.localDate === today &&
    toLocalTime(new Date(session.startedAt), timeZone) < LATE_NIGHT_END_TIME
  );
}

/** The sessions that `entry` changes. Its note and mood belong to the last of `sessions`. */
export function applySummaryEntry(sessions: Session[], entry: SummaryEntry): Session[] {
  return sessions.flatMap((session, index) => {
    const { note, mood } = index === sessions.length - 1 ? entry : session;
    const recordedMinutes = Math.floor(session.durationSec / secondsInMinute);
    const minutes =
      entry.corrections.find(({ sessionId }) => sessionId === session.id)?.minutes ?? recordedMinutes;
    if (note === session.note && mood === session.mood && minutes === recordedMinutes) return [];
    const durationSec = minutes === recordedMinutes ? session.durationSec : minutes * secondsInMinute;
    return [{ ...session, note, mood, durationSec }];
  });
}
