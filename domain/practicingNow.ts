import { millisecondsInSecond, secondsInHour, secondsInMinute } from "date-fns/constants";

import type { PracticingNow, RunStatus } from "@/types/practicingNow";

/** A longer run is most likely a timer that was left running. */
const MAX_SHOWN_RUN_SEC = 3 * secondsInHour;
const MAX_SHOWN_PAUSE_SEC = 15 * secondsInMinute;

/** When the item disappears, unless the phone reports another change. */
export function getPracticingNowExpiry({ elapsedSec, paused }: RunStatus, now: Date): number {
  const remainingRunSec = MAX_SHOWN_RUN_SEC - elapsedSec;
  const remainingSec = paused ? Math.min(remainingRunSec, MAX_SHOWN_PAUSE_SEC) : remainingRunSec;
  return now.getTime() + remainingSec * millisecondsInSecond;
}

export function isUnexpired({ expiresAt }: Pick<PracticingNow, "expiresAt">, now: Date): boolean {
  return expiresAt > now.getTime();
}
