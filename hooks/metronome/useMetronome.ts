import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { hasSpeedUp } from "@/domain/metronome/bars";
import { usePiece } from "@/hooks/usePracticeLog";

import { useBeatPosition } from "./useBeatPosition";

const TEMPO_POLL_INTERVAL_MS = 250;

export function useMetronome() {
  const { haptics } = useServices().device;
  const { metronome } = useStores().tools;
  const state = useStore(metronome);
  const soundingBpm = useBeatPosition("bpm", TEMPO_POLL_INTERVAL_MS);

  return {
    ...state,
    pieceTitle: usePiece(state.pieceId)?.title ?? null,
    /** The tempo that a running speed-up has reached, and otherwise the set tempo. */
    currentBpm: (hasSpeedUp(state.settings) ? soundingBpm : null) ?? state.settings.bpm,
    updateSettings: metronome.updateSettings,
    togglePlayback() {
      haptics.playLightImpact();
      if (state.isPlaying) metronome.stop();
      else metronome.start();
    },
  };
}
