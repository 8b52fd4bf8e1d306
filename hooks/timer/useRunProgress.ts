import { secondsInMinute } from "date-fns/constants";

import { getDaySec } from "@/domain/practiceTotals";
import { usePracticeTotals, useSettings } from "@/hooks/usePracticeLog";
import type { TimerRun } from "@/types/timer";
import { toWholeMinutes } from "@/utils/formatDuration";

import { useElapsedSec } from "./useElapsedSec";

/** Progress toward the run's target or, without one, toward the daily goal. It changes each second. */
export function useRunProgress(run: TimerRun, targetMin: number | null) {
  const elapsedSec = useElapsedSec(run);
  const { dailyGoalMin } = useSettings();
  const daySec = getDaySec(usePracticeTotals(), run.localDate) + elapsedSec;
  const isTargetReached = targetMin !== null && elapsedSec >= targetMin * secondsInMinute;

  if (targetMin === null) {
    const dayMin = toWholeMinutes(daySec);
    const caption = dayMin < dailyGoalMin ? `${dayMin} of ${dailyGoalMin} min today` : `${dayMin} min today`;
    return { elapsedSec, isTargetReached, caption, fraction: daySec / (dailyGoalMin * secondsInMinute) };
  }
  const caption = `of ${targetMin} min`;
  return { elapsedSec, isTargetReached, caption, fraction: elapsedSec / (targetMin * secondsInMinute) };
}
