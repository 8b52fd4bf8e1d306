import type { LocalTime } from "@/types/common";
import type { Reminder } from "@/types/notification";

import { listDates, toInstant, toLocalDate } from "./calendar";

const REMINDER_DAY_COUNT = 14;
const REMINDER_PATH = "/";

interface ReminderSchedule {
  reminderTime: LocalTime | null;
  timeZone: string;
  hasPracticedToday: boolean;
}

/**
 * One reminder for each of the next 14 dates. A repeating notification could not skip a practiced day, so
 * the phone schedules single ones and replaces them whenever the schedule changes.
 */
export function listReminders(
  { reminderTime, timeZone, hasPracticedToday }: ReminderSchedule,
  now: Date,
): Reminder[] {
  if (reminderTime === null) return [];
  return listDates(toLocalDate(now, timeZone), REMINDER_DAY_COUNT + 1)
    .slice(hasPracticedToday ? 1 : 0)
    .map((date) => toInstant(date, reminderTime, timeZone).getTime())
    .filter((scheduledAt) => scheduledAt > now.getTime())
    .slice(0, REMINDER_DAY_COUNT)
    .map((scheduledAt) => ({
      scheduledAt,
      title: "A little music today?",
      body: "A few minutes is plenty. Your Daily Spark is ready when you are.",
      path: REMINDER_PATH,
    }));
}
