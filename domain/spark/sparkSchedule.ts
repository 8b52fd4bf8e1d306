import { addDaysToDate, toInstant, toLocalDate } from "@/domain/calendar";
import type { Account } from "@/types/account";
import type { LocalDate, LocalTime } from "@/types/common";

const GENERATION_TIME: LocalTime = "00:05";

/** When the Spark of the date after `now` is due. If daylight saving skips 00:05, that is after the gap. */
export function getNextSparkTime(now: Date, timeZone: string): Date {
  return toInstant(addDaysToDate(toLocalDate(now, timeZone), 1), GENERATION_TIME, timeZone);
}

/** A `lastSwapDate` after `today` follows a move to an earlier time zone, which grants no new swaps. */
export function countUsedSwaps(
  { lastSwapDate, swapsUsedToday }: Pick<Account, "lastSwapDate" | "swapsUsedToday">,
  today: LocalDate,
): number {
  return lastSwapDate !== null && lastSwapDate >= today ? swapsUsedToday : 0;
}
