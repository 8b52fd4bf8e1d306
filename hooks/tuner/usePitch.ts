import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { getNoteReading } from "@/domain/tuner/note";
import { getDisplayedFrequencyHz, getTraceSegments } from "@/domain/tuner/pitchTrace";

/** Re-renders with each microphone buffer, so only the live display uses it. */
export function usePitch(referenceHz: number) {
  const trace = useStore(useStores().tools.tuner, (state) => state.trace);
  const frequencyHz = getDisplayedFrequencyHz(trace);
  return {
    reading: frequencyHz === null ? null : { ...getNoteReading(frequencyHz, referenceHz), frequencyHz },
    segments: getTraceSegments(trace, referenceHz),
  };
}
