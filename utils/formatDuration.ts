import { minutesInHour, secondsInMinute } from "date-fns/constants";

// Hermes constructs a native formatter on each call of toLocaleString.
const countFormatter = new Intl.NumberFormat("en-US");

export function toWholeMinutes(durationSec: number): number {
  return Math.floor(durationSec / secondsInMinute);
}

/** "4,318" */
export function formatCount(count: number): string {
  return countFormatter.format(count);
}

/** "1 minute" or "31 minutes" */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** "186 minutes" */
export function formatMinutes(durationSec: number): string {
  return formatQuantity(toWholeMinutes(durationSec), "minute");
}

/** "45 min", "2 h" or "6 h 20 min" */
export function formatDuration(durationSec: number): string {
  const totalMinutes = toWholeMinutes(durationSec);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatCount(hours)} h` : `${formatCount(hours)} h ${minutes} min`;
}

/** "08:05" or "1:08:05" */
export function formatClock(durationSec: number): string {
  const totalMinutes = toWholeMinutes(durationSec);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, "0");
  const seconds = String(Math.floor(durationSec % secondsInMinute)).padStart(2, "0");
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes}:${seconds}`;
}
