import type { CapturedFile, Recorder, RecordOptions } from "@/device/recording/recorder";
import { getRequiredBytes, RESERVED_BYTES } from "@/domain/recordings";
import { resampleLevels } from "@/domain/waveform";
import type { Services } from "@/stores/services";
import { AppError } from "@/types/appError";
import { MAX_LEVEL_COUNT, MAX_RECORDING_SEC, MIN_RECORDING_SEC, type RecordingKind } from "@/types/recording";

/** A finished recording that is not saved yet. */
export interface Take {
  id: string;
  kind: RecordingKind;
  file: CapturedFile;
  durationSec: number;
  levels: number[];
  createdAt: number;
  endReason: "stopped" | "limitReached" | "interrupted";
}

export interface CaptureOptions extends RecordOptions {
  kind: RecordingKind;
  recorder: Recorder;
}

export function assertFreeSpace({ device }: Services, requiredBytes: number, cause?: unknown): void {
  const freeBytes = device.recording.files.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
  throw new AppError("storageFull", `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`, {
    cause,
  });
}

/** Records with the audio session claimed and the screen awake, until `signal` aborts or the app is left. */
async function recordFile(services: Services, options: CaptureOptions): Promise<CapturedFile> {
  const { device } = services;
  const { kind, recorder, signal, onProgress } = options;
  const controller = new AbortController();
  signal.addEventListener("abort", () => controller.abort());

  // The camera's preview holds the claim for a video, and setting the mode again could interrupt it.
  const releaseSession = kind === "audio" ? await device.audio.claimSession("audioRecording") : null;
  const releaseKeepAwake = device.keepAwake.acquire("recording");
  const unsubscribe = device.appState.subscribe((isForeground) => {
    if (!isForeground) controller.abort();
  });
  try {
    return await recorder.record({ signal: controller.signal, onProgress });
  } catch (error) {
    // The native errors have no code for a full disk.
    assertFreeSpace(services, RESERVED_BYTES, error);
    throw error;
  } finally {
    unsubscribe();
    releaseKeepAwake();
    // A failure to restore the audio mode must not lose the take.
    await releaseSession?.().catch((error: unknown) =>
      console.warn("releasing the audio session failed", error),
    );
  }
}

/** Resolves with null for a take that is shorter than MIN_RECORDING_SEC. */
export async function captureTake(services: Services, options: CaptureOptions): Promise<Take | null> {
  const { device, clock } = services;
  const { kind, signal } = options;
  assertFreeSpace(services, getRequiredBytes(kind));

  const createdAt = clock.getNow().getTime();
  const levels: number[] = [];
  const file = await recordFile(services, {
    ...options,
    onProgress(progress) {
      if (progress.level !== null) levels.push(progress.level);
      options.onProgress(progress);
    },
  });

  if (file.durationSec < MIN_RECORDING_SEC) {
    await device.recording.files.discardCapturedFile(file.uri);
    return null;
  }
  const durationSec = Math.min(Math.round(file.durationSec), MAX_RECORDING_SEC[kind]);
  const automaticEndReason = durationSec === MAX_RECORDING_SEC[kind] ? "limitReached" : "interrupted";
  return {
    id: device.createId(),
    kind,
    file,
    durationSec,
    levels: resampleLevels(levels, Math.min(levels.length, MAX_LEVEL_COUNT)),
    createdAt,
    endReason: signal.aborted ? "stopped" : automaticEndReason,
  };
}
