import { useRef } from "react";

import { useServices } from "@/context/ServicesContext";
import { appendTap, getTappedBpm } from "@/domain/metronome/tempo";

/** Returns a function to call on each tap. */
export function useTapTempo(onTempo: (bpm: number) => void): () => void {
  const { clock, device } = useServices();
  const tapTimesRef = useRef<number[]>([]);

  return () => {
    device.haptics.playLightImpact();
    tapTimesRef.current = appendTap(tapTimesRef.current, clock.getNow().getTime());
    const bpm = getTappedBpm(tapTimesRef.current);
    if (bpm !== null) onTempo(bpm);
  };
}
