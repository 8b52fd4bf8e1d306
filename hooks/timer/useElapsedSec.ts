import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "@/context/ServicesContext";
import { getElapsedSec, getNextTickDelayMs, type RunTiming } from "@/domain/timer";

/**
 * The elapsed seconds of a run. The calling component re-renders on the run's own second boundaries, not the
 * system clock's, so each digit lasts a full second after a start or a resume.
 */
export function useElapsedSec({ resumedAt, accumulatedSec, paused }: RunTiming): number {
  const { clock, device } = useServices();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function emitTick(): void {
        clearTimeout(timeoutId);
        const delayMs = getNextTickDelayMs({ resumedAt, accumulatedSec, paused }, clock.getNow());
        if (!paused) timeoutId = setTimeout(emitTick, delayMs);
        onTick();
      }

      emitTick();
      const unsubscribe = device.appState.subscribe(emitTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [accumulatedSec, clock, device, paused, resumedAt],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    getElapsedSec({ resumedAt, accumulatedSec, paused }, clock.getNow()),
  );
}
