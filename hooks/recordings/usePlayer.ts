import { useFocusEffect } from "expo-router";
import { useCallback, useId } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import type { PlaybackState } from "@/stores/recordings/playbackStore";
import type { Recording } from "@/types/recording";

const PLAYBACK_RATES = [1, 0.75, 0.5];

export interface PlayerSource extends Pick<Recording, "id" | "kind" | "durationSec" | "levels"> {
  /** Runs when playback starts, and again after a failure. */
  resolveUrl: () => Promise<string>;
}

/** The controls of one recording. Its playback stops when the screen loses focus or the caller unmounts. */
export function usePlayer(source: PlayerSource, onEnd?: () => void) {
  const { playback } = useStores().recordings;
  // The same recording can be on two screens, and a list reuses a row for another recording.
  const key = `${useId()}/${source.id}`;
  const selectState = (state: PlaybackState) => (state.key === key ? state : playback.getInitialState());
  const status = useStore(playback, (state) => selectState(state).status);
  const rate = useStore(playback, (state) => selectState(state).rate);
  const isPlaying = status === "starting" || status === "playing";

  useFocusEffect(useCallback(() => () => playback.stop(key), [playback, key]));

  const startPlayback = () => playback.play({ key, kind: source.kind, resolveUrl: source.resolveUrl, onEnd });

  return {
    key,
    source,
    status,
    rate,
    isPlaying,
    /** It has started, and has neither failed nor been replaced. */
    isActive: isPlaying || status === "paused",
    videoView: useStore(playback, (state) => selectState(state).videoView),
    error: useStore(playback, (state) => selectState(state).error),
    startPlayback,
    togglePlayback: isPlaying ? playback.pause : startPlayback,
    seek: playback.seek,
    cycleRate: () => playback.setRate(PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? 1),
  };
}

export type Player = ReturnType<typeof usePlayer>;

/** The player of one of the user's own recordings. */
export function useRecordingPlayer(recording: Recording, onEnd?: () => void): Player {
  const { resolveUrl } = useStores().recordings;
  return usePlayer({ ...recording, resolveUrl: () => resolveUrl(recording) }, onEnd);
}

/** It changes ten times a second, so only the component that draws it calls this. */
export function usePlayerPositionSec({ key }: Player): number {
  return useStore(useStores().recordings.playback, (state) => (state.key === key ? state.positionSec : 0));
}
