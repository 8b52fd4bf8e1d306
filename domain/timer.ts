import { millisecondsInSecond } from "date-fns/constants";

import { MAX_SESSION_SEC, MIN_SESSION_SEC, type Session } from "@/types/session";
import type { TimerRun, TimerSetup } from "@/types/timer";

import { toLocalDate } from "./calendar";

/** The fields from which elapsed time is computed. */
export type RunTiming = Pick<TimerRun, "resumedAt" | "accumulatedSec" | "paused">;

export function createRun(sessionId: string, now: Date, timeZone: string): TimerRun {
  return {
    sessionId,
    startedAt: now.getTime(),
    localDate: toLocalDate(now, timeZone),
    resumedAt: now.getTime(),
    accumulatedSec: 0,
    paused: false,
  };
}

function getElapsedMs({ resumedAt, accumulatedSec, paused }: RunTiming, now: Date): number {
  // A clock that was set back puts now before resumedAt.
  const runningMs = paused ? 0 : Math.max(0, now.getTime() - resumedAt);
  return Math.round(accumulatedSec * millisecondsInSecond) + runningMs;
}

/** Whole seconds, from 0 to MAX_SESSION_SEC. */
export function getElapsedSec(run: RunTiming, now: Date): number {
  return Math.min(Math.floor(getElapsedMs(run, now) / millisecondsInSecond), MAX_SESSION_SEC);
}

/** The delay until `getElapsedSec` next increases, for a run that is not paused. */
export function getNextTickDelayMs(run: RunTiming, now: Date): number {
  return millisecondsInSecond - (getElapsedMs(run, now) % millisecondsInSecond);
}

export function pauseRun(run: TimerRun, now: Date): TimerRun {
  return { ...run, accumulatedSec: getElapsedMs(run, now) / millisecondsInSecond, paused: true };
}

export function resumeRun(run: TimerRun, now: Date): TimerRun {
  return run.paused ? { ...run, resumedAt: now.getTime(), paused: false } : run;
}

/** Null for a run shorter than MIN_SESSION_SEC. */
export function createTimerSession(run: TimerRun, setup: TimerSetup, now: Date): Session | null {
  const durationSec = getElapsedSec(run, now);
  if (durationSec < MIN_SESSION_SEC) return null;
  return {
    id: run.sessionId,
    pieceId: setup.pieceId,
    startedAt: run.startedAt,
    durationSec,
    goal: setup.goal,
    note: null,
    mood: null,
    source: "timer",
    sparkId: setup.sparkId,
    localDate: run.localDate,
  };
}
