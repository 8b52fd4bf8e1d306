import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";

/** Polls the player for display only; the clicks do not depend on this timer. Null while nothing sounds. */
export function useBeatPosition(field: "beatIndex" | "bpm", pollIntervalMs: number): number | null {
  const { metronome } = useStores().tools;
  // A change of the settings discards the polled value, which belongs to the previous track.
  const playingSettings = useStore(metronome, (state) => (state.isPlaying ? state.settings : null));
  const [value, setValue] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (playingSettings === null) return;
      const intervalId = setInterval(
        () => setValue(metronome.getBeatPosition()?.[field] ?? null),
        pollIntervalMs,
      );
      return () => {
        clearInterval(intervalId);
        setValue(null);
      };
    }, [metronome, playingSettings, field, pollIntervalMs]),
  );

  return value;
}
