import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { usePiece } from "@/hooks/usePracticeLog";
import type { TimerRun, TimerSetup } from "@/types/timer";

/** Null while the timer is neither running nor paused. */
export function useTimerRun(): TimerRun | null {
  return useStore(useStores().timer, (state) => state.run);
}

export function useTimerSetup(): TimerSetup {
  return useStore(useStores().timer, (state) => state.setup);
}

/** Null when the chosen piece has been deleted since the last run, or since a Spark named it. */
export function useTimerPieceId(): string | null {
  return usePiece(useTimerSetup().pieceId)?.id ?? null;
}

/** True from Start to Reset, also while paused. */
export function useHasTimerRun(): boolean {
  return useStore(useStores().timer, (state) => state.run !== null);
}
