import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { LoopPlayback } from "@/device/audio/audioSession";
import { createBeatLocator, hasSpeedUp, type BeatPosition } from "@/domain/metronome/bars";
import { renderMetronomeTrack } from "@/domain/metronome/clickTrack";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { UserScope } from "@/stores/userScope";
import {
  bpmSchema,
  DEFAULT_METRONOME_SETTINGS,
  metronomeSettingsSchema,
  type MetronomeSettings,
} from "@/types/metronome";
import { createSerialExecutor } from "@/utils/serialExecutor";

/** A turn of the dial or a held stepper changes the settings many times; only the last value is rendered. */
export const SETTINGS_DEBOUNCE_MS = 250;

const savedMetronomeSchema = z.object({
  settings: metronomeSettingsSchema,
  bpmByPieceId: z.record(z.string(), bpmSchema),
});

export interface MetronomeState {
  settings: MetronomeSettings;
  /** The piece for which the tempo is saved. */
  pieceId: string | null;
  isPlaying: boolean;
  failure: "playback" | "storage" | null;
}

export interface MetronomeStore extends ReadonlyStore<MetronomeState> {
  start(): void;
  stop(): void;
  updateSettings(changes: Partial<MetronomeSettings>): void;
  /** Reads the player's position, so the display follows the sound. Null until the current settings sound. */
  getBeatPosition(): BeatPosition | null;
}

interface ClickPlayback extends LoopPlayback {
  settings: MetronomeSettings;
  locateBeat(positionSec: number): BeatPosition;
}

function getLockScreenTitle(settings: MetronomeSettings): string {
  const tempo = hasSpeedUp(settings) ? `${settings.bpm}–${settings.speedUp.targetBpm}` : settings.bpm;
  return `Metronome, ${tempo} BPM`;
}

export async function createMetronomeStore(
  scope: UserScope,
  currentPieceId: ReadonlyStore<string | null>,
): Promise<MetronomeStore> {
  const { audio } = scope.services.device;
  const saved = await scope.loadStore("metronome", savedMetronomeSchema, {
    settings: DEFAULT_METRONOME_SETTINGS,
    bpmByPieceId: {},
  });
  const { setState, ...store } = createStore<MetronomeState>(() => ({
    settings: saved.getState().settings,
    pieceId: null,
    isPlaying: false,
    failure: null,
  }));
  const runSerially = createSerialExecutor();
  let playback: ClickPlayback | null = null;
  let debounceTimeoutId: ReturnType<typeof setTimeout> | null = null;

  async function replacePlayback(): Promise<void> {
    const previousPlayback = playback;
    playback = null;
    await previousPlayback?.stop();

    const { isPlaying, settings } = store.getState();
    if (!isPlaying) return;
    const click = await audio.playClick({
      track: renderMetronomeTrack(settings),
      lockScreenTitle: getLockScreenTitle(settings),
      onInterrupt: () => setPlaying(false),
    });
    playback = { ...click, settings, locateBeat: createBeatLocator(settings) };
  }

  function syncPlayback(): Promise<void> {
    return runSerially(replacePlayback).catch((error: unknown) => {
      console.warn("metronome playback failed", error);
      setState({ isPlaying: false, failure: "playback" });
    });
  }

  function saveSettings(): Promise<void> {
    const { settings, pieceId } = store.getState();
    const pieceTempo = pieceId === null ? {} : { [pieceId]: settings.bpm };
    return saved
      .update(({ bpmByPieceId }) => ({ settings, bpmByPieceId: { ...bpmByPieceId, ...pieceTempo } }))
      .catch((error: unknown) => {
        console.warn("metronome settings were not saved", error);
        setState({ failure: "storage" });
      });
  }

  async function applyState(): Promise<void> {
    if (debounceTimeoutId !== null) clearTimeout(debounceTimeoutId);
    debounceTimeoutId = null;
    await Promise.all([saveSettings(), syncPlayback()]);
  }

  function setPlaying(isPlaying: boolean): void {
    setState({ isPlaying, failure: null });
    void applyState();
  }

  function updateSettings(changes: Partial<MetronomeSettings>): void {
    const settings = metronomeSettingsSchema.parse({ ...store.getState().settings, ...changes });
    if (JSON.stringify(settings) === JSON.stringify(store.getState().settings)) return;
    setState({ settings, failure: null });
    if (debounceTimeoutId !== null) clearTimeout(debounceTimeoutId);
    debounceTimeoutId = setTimeout(() => void applyState(), SETTINGS_DEBOUNCE_MS);
  }

  function selectPiece(pieceId: string | null): void {
    if (pieceId === store.getState().pieceId) return;
    // A pending change belongs to the previous piece.
    if (debounceTimeoutId !== null) void applyState();
    setState({ pieceId });
    const bpm = pieceId === null ? undefined : saved.getState().bpmByPieceId[pieceId];
    if (bpm !== undefined) updateSettings({ bpm });
  }

  selectPiece(currentPieceId.getState());
  scope.onDispose(() => {
    setState({ isPlaying: false });
    return debounceTimeoutId === null ? syncPlayback() : applyState();
  });
  scope.onDispose(currentPieceId.subscribe(selectPiece));

  return {
    ...store,
    start: () => setPlaying(true),
    stop: () => setPlaying(false),
    updateSettings,
    getBeatPosition: () =>
      playback?.settings === store.getState().settings
        ? playback.locateBeat(playback.getPositionSec())
        : null,
  };
}
