import { toLocalDate, toLocalTime } from "@/domain/calendar";

const TIME_ZONES = [
  "Europe/London",
  "Europe/Athens",
  "Asia/Dubai",
  "Asia/Dhaka",
  "Asia/Singapore",
  "Australia/Brisbane",
  "Pacific/Fiji",
  "Pacific/Honolulu",
  "America/Los_Angeles",
  "America/Chicago",
  "America/Halifax",
  "America/Noronha",
];

/**
 * A zone in which it is around noon on the UTC date. The app behaves differently before 04:00 and after 20:00,
 * and a test must not depend on the hour at which it runs.
 */
export function findMiddayTimeZone(now: Date): string {
  const timeZone = TIME_ZONES.find((candidate) => {
    const time = toLocalTime(now, candidate);
    return time >= "10:00" && time < "15:00" && toLocalDate(now, candidate) === toLocalDate(now, "UTC");
  });
  if (!timeZone) throw new Error(`No zone in TIME_ZONES is at midday at ${now.toISOString()}`);
  return timeZone;
}
