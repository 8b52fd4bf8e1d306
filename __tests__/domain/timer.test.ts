import {
  createRun,
  createTimerSession,
  getElapsedSec,
  getNextTickDelayMs,
  pauseRun,
  resumeRun,
} from "@/domain/timer";
import { EMPTY_TIMER_SETUP } from "@/types/timer";

const START_MS = Date.parse("2027-03-10T10:00:00.250Z");

function getInstantAfter(offsetSec: number): Date {
  return new Date(START_MS + offsetSec * 1000);
}

const run = createRun("session", new Date(START_MS), "UTC");

test("paused time is not counted", () => {
  const resumedRun = resumeRun(pauseRun(run, getInstantAfter(100)), getInstantAfter(500));

  expect(getElapsedSec(resumedRun, getInstantAfter(520))).toBe(120);
});

test("fractions of a second add up across pauses", () => {
  const resumedRun = resumeRun(pauseRun(run, getInstantAfter(0.6)), getInstantAfter(10));

  expect(getElapsedSec(resumedRun, getInstantAfter(10.4))).toBe(1);
});

test("pausing a paused run changes nothing", () => {
  const pausedRun = pauseRun(run, getInstantAfter(100));

  expect(pauseRun(pausedRun, getInstantAfter(200))).toEqual(pausedRun);
});

test("resuming a running run loses no time", () => {
  expect(getElapsedSec(resumeRun(run, getInstantAfter(100)), getInstantAfter(100))).toBe(100);
});

test("a clock that is set back keeps the time counted before the last resume", () => {
  const resumedRun = resumeRun(pauseRun(run, getInstantAfter(100)), getInstantAfter(200));

  expect(getElapsedSec(resumedRun, getInstantAfter(-3600))).toBe(100);
});

test("the next tick is due on the run's own second boundary", () => {
  const resumedRun = resumeRun(pauseRun(run, getInstantAfter(1.3)), getInstantAfter(60));

  expect(getNextTickDelayMs(resumedRun, getInstantAfter(60.1))).toBe(600);
});

test("a run under 60 seconds gives no session", () => {
  expect(createTimerSession(run, EMPTY_TIMER_SETUP, getInstantAfter(59.999))).toBeNull();
});

test("a run of exactly 60 seconds gives a session", () => {
  expect(createTimerSession(run, EMPTY_TIMER_SETUP, getInstantAfter(60))?.durationSec).toBe(60);
});

test("a session stores at most 10 hours", () => {
  expect(createTimerSession(run, EMPTY_TIMER_SETUP, getInstantAfter(30 * 3600))?.durationSec).toBe(36_000);
});
