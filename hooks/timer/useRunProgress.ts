import { secondsInMinute } from "date-fns/constants";
import { useEffect, useRef } from "react";

import { useServices } from "@/context/ServicesContext";
import { getDaySec } from "@/domain/practiceTotals";
import { usePracticeTotals, useSettings } from "@/hooks/usePracticeLog";
import type { TimerRun } from "@/types/timer";
import { toWholeMinutes } from "@/utils/formatDuration";

import { useElapsedSec } from "./useElapsedSec";

/** Plays once when `isReached` becomes true, and not for a target that was reached before the screen opened. */
function useTargetCue(isReached: boolean): void {
  const { haptics } = useServices().device;
  const wasReachedRef = useRef(isReached);

  useEffect(() => {
    if (isReached && !wasReachedRef.current) haptics.playSuccess();
    wasReachedRef.current = isReached;
  }, [haptics, isReached]);
}

/** Progress toward the run's target or, without one, toward the daily goal. It changes each second. */
export function useRunProgress(run: TimerRun, targetMin: number | null) {
  const elapsedSec = useElapsedSec(run);
  const { dailyGoalMin } = useSettings();
  const daySec = getDaySec(usePracticeTotals(), run.localDate) + elapsedSec;
  const isTargetReached = targetMin !== null && elapsedSec >= targetMin * secondsInMinute;
  useTargetCue(isTargetReached);

  if (targetMin === null) {
    const dayMin = toWholeMinutes(daySec);
    const caption = dayMin < dailyGoalMin ? `${dayMin} of ${dailyGoalMin} min today` : `${dayMin} min today`;
    return { elapsedSec, isTargetReached, caption, fraction: daySec / (dailyGoalMin * secondsInMinute) };
  }
  const caption = `of ${targetMin} min`;
  return { elapsedSec, isTargetReached, caption, fraction: elapsedSec / (targetMin * secondsInMinute) };
}
