import { millisecondsInSecond, secondsInMinute } from "date-fns/constants";

import { getElapsedSec } from "@/domain/timer";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { UserScope } from "@/stores/userScope";
import type { TimerState } from "@/types/timer";

/** Plays one cue when a run reaches its target, on any screen. A target reached before the launch gets none. */
export function startTargetCue(
  { services: { clock, device }, onDispose }: UserScope,
  timer: ReadonlyStore<TimerState>,
): void {
  let awaitedSessionId: string | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkTarget(): void {
    clearTimeout(timeoutId);
    const { run, setup } = timer.getState();
    if (run === null || setup.targetMin === null) return;

    const remainingSec = setup.targetMin * secondsInMinute - getElapsedSec(run, clock.getNow());
    if (remainingSec > 0) {
      awaitedSessionId = run.sessionId;
      // getElapsedSec rounds down, so the cue is at most 1 s late.
      if (!run.paused) timeoutId = setTimeout(checkTarget, remainingSec * millisecondsInSecond);
    } else if (awaitedSessionId === run.sessionId) {
      awaitedSessionId = null;
      device.haptics.playSuccess();
    }
  }

  onDispose(timer.subscribe(checkTarget));
  // JavaScript timers do not fire in the background.
  onDispose(device.appState.subscribe(checkTarget));
  onDispose(() => clearTimeout(timeoutId));
  checkTarget();
}
