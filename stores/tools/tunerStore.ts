import { createStore } from "zustand/vanilla";

import type { ReleaseAudio } from "@/device/audio/audioSession";
import { renderDroneTrack } from "@/domain/tuner/drone";
import { getNoteFrequencyHz } from "@/domain/tuner/note";
import { appendPitchSample, type PitchSample } from "@/domain/tuner/pitchTrace";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { UserScope } from "@/stores/userScope";
import { DEFAULT_TUNER_SETTINGS, tunerSettingsSchema, type TunerSettings } from "@/types/tuner";
import { createSerialExecutor } from "@/utils/serialExecutor";

import { listenForPitch } from "./pitchListener";

export type TunerStatus =
  "starting" | "listening" | "droning" | "denied" | "microphoneFailed" | "droneFailed";

export interface TunerState {
  status: TunerStatus;
  trace: PitchSample[];
}

export interface TunerStore extends ReadonlyStore<TunerState> {
  settings: ReadonlyStore<TunerSettings>;
  updateSettings(changes: Partial<TunerSettings>): Promise<void>;
  /** Starts or resumes listening, and asks for the microphone permission if necessary. */
  listen(): void;
  playDrone(): void;
  /** Releases the microphone, the drone and the audio session. */
  close(): void;
}

type TunerMode = "closed" | "listening" | "droning";

function getDroneHz({ droneMidiNote, referenceHz }: TunerSettings): number {
  return getNoteFrequencyHz(droneMidiNote, referenceHz);
}

export async function createTunerStore(scope: UserScope): Promise<TunerStore> {
  const { audio, appState } = scope.services.device;
  const settings = await scope.loadStore("tuner", tunerSettingsSchema, DEFAULT_TUNER_SETTINGS);
  const { setState, ...store } = createStore<TunerState>(() => ({ status: "starting", trace: [] }));
  const runSerially = createSerialExecutor();
  let mode: TunerMode = "closed";
  let isForeground = true;
  let shouldRequestPermission = false;
  let lastRequestId = 0;
  // The claim outlasts each stream and drone, so that the click stays paused between them.
  let releaseSession: ReleaseAudio | null = null;
  let releaseActivity: ReleaseAudio | null = null;

  async function stopActivity(): Promise<void> {
    const release = releaseActivity;
    releaseActivity = null;
    await release?.();
  }

  async function closeSession(): Promise<void> {
    const release = releaseSession;
    releaseSession = null;
    setState(store.getInitialState());
    await release?.();
  }

  async function startListening(requestId: number): Promise<void> {
    // Android's prompt moves the app to the background, so asking on each return would repeat it forever.
    const getPermission = shouldRequestPermission
      ? audio.requestMicrophonePermission
      : audio.getMicrophonePermission;
    shouldRequestPermission = false;
    if ((await getPermission()) !== "granted") return setState({ status: "denied" });
    if (requestId !== lastRequestId) return;

    releaseSession ??= await audio.claimSession("tuner");
    releaseActivity = await listenForPitch(audio, {
      onPitch: (frequencyHz, durationSec) =>
        setState(({ trace }) => ({ trace: appendPitchSample(trace, frequencyHz, durationSec) })),
      onStall: (hasReceivedAudio) => void (hasReceivedAudio ? syncAudio() : runAudioTask(failStalledStream)),
    });
    setState({ status: "listening", trace: [] });
  }

  async function failStalledStream(): Promise<void> {
    await stopActivity();
    throw new Error("microphone stream delivered no buffer");
  }

  async function startDrone(): Promise<void> {
    releaseSession ??= await audio.claimSession("tuner");
    const drone = await audio.playDrone({
      track: renderDroneTrack(getDroneHz(settings.getState())),
      lockScreenTitle: "Drone",
      onInterrupt: () => void setMode("listening"),
    });
    releaseActivity = drone.stop;
    setState({ status: "droning", trace: [] });
  }

  function runAudioTask(task: () => Promise<void>): Promise<void> {
    return runSerially(task).catch((error: unknown) => {
      console.warn(`tuner audio failed in mode ${mode}`, error);
      if (mode !== "closed") setState({ status: mode === "droning" ? "droneFailed" : "microphoneFailed" });
    });
  }

  function syncAudio(): Promise<void> {
    const requestId = ++lastRequestId;
    return runAudioTask(async () => {
      if (requestId !== lastRequestId) return;
      await stopActivity();
      if (mode === "closed") await closeSession();
      else if (mode === "droning") await startDrone();
      else if (isForeground) await startListening(requestId);
    });
  }

  function setMode(nextMode: TunerMode): Promise<void> {
    mode = nextMode;
    return syncAudio();
  }

  settings.subscribe((current, previous) => {
    if (mode === "droning" && getDroneHz(current) !== getDroneHz(previous)) void syncAudio();
  });
  scope.onDispose(() => setMode("closed"));
  scope.onDispose(
    appState.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      if (mode === "listening") void syncAudio();
    }),
  );

  return {
    ...store,
    settings,
    updateSettings: (changes) =>
      settings.update((current) => tunerSettingsSchema.parse({ ...current, ...changes })),
    listen() {
      shouldRequestPermission = true;
      void setMode("listening");
    },
    playDrone: () => void setMode("droning"),
    close: () => void setMode("closed"),
  };
}
