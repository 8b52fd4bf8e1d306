import { useMutation } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef, useState } from "react";
import { createStore } from "zustand/vanilla";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import type { Recorder } from "@/device/recording/recorder";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { Take } from "@/stores/recordings/captureTake";
import { MAX_LEVEL_COUNT, type RecordingKind, type RecordingLinks } from "@/types/recording";

import { useCachedRecordings } from "./useRecordings";

export interface RecorderProgress {
  durationSec: number;
  recentLevels: number[];
}

const NO_PROGRESS: RecorderProgress = { durationSec: 0, recentLevels: [] };

/** Records one take at a time and saves it as soon as it ends, however it ends. */
export function useRecorder(kind: RecordingKind, links: RecordingLinks) {
  const { device } = useServices();
  const { recordings } = useStores();
  const showToast = useToast();
  const controllerRef = useRef<AbortController | null>(null);
  // A store instead of state, so that only the meter renders ten times a second.
  const [progress] = useState(() => createStore(() => NO_PROGRESS));

  const save = useMutation({
    mutationFn: (take: Take) => recordings.saveTake(take, links),
    onSuccess: () => device.haptics.playSuccess(),
  });

  const capture = useMutation({
    mutationFn: ({ recorder, signal }: { recorder: Recorder; signal: AbortSignal }) =>
      recordings.captureTake({
        kind,
        recorder,
        signal,
        onProgress: ({ durationSec, level }) =>
          progress.setState(({ recentLevels }) => ({
            durationSec,
            recentLevels: [...recentLevels, level ?? 0].slice(-MAX_LEVEL_COUNT),
          })),
      }),
    onSuccess: (take) => (take ? save.mutate(take) : showToast("That was too short to keep.")),
    onSettled() {
      controllerRef.current = null;
      progress.setState(NO_PROGRESS);
    },
  });

  function startRecording(recorder: Recorder): void {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    device.haptics.playLightImpact();
    save.reset();
    capture.mutate({ recorder, signal: controllerRef.current.signal });
  }

  const stopRecording = useCallback(() => controllerRef.current?.abort(), []);

  // Unmounting the camera would lose its video, so going back only stops the recording.
  usePreventRemove(capture.isPending, stopRecording);
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));
  useDiscardGuard(save.isError);

  const savedRecording = useCachedRecordings().find(({ id }) => id === save.data?.id) ?? null;
  const take = save.variables ?? null;

  return {
    progress,
    isRecording: capture.isPending,
    isSaving: save.isPending,
    /** Null again once the user has deleted it. */
    savedRecording,
    endReason: take?.endReason ?? null,
    error: capture.error ?? save.error,
    /** Set while a take exists that could not be saved. */
    retrySave: save.isError && take ? () => save.mutate(take) : null,
    startRecording,
    stopRecording,
    resetRecorder: save.reset,
  };
}

export type RecorderControls = ReturnType<typeof useRecorder>;
