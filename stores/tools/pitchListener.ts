import type { AudioSession, ReleaseAudio } from "@/device/audio/audioSession";
import { createPitchDetector } from "@/domain/tuner/pitchDetector";

/** iOS ends the stream without an event after an interruption or a change of the input route. */
export const STALL_TIMEOUT_MS = 3000;

interface PitchObserver {
  onPitch(frequencyHz: number | null, durationSec: number): void;
  /** No buffer has arrived for STALL_TIMEOUT_MS. */
  onStall(hasReceivedAudio: boolean): void;
}

/** Opens the microphone and reports one pitch per buffer. */
export async function listenForPitch(audio: AudioSession, observer: PitchObserver): Promise<ReleaseAudio> {
  let detector: { sampleRate: number; detectPitch: (samples: Float32Array) => number | null } | null = null;
  let stallTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimeout(): void {
    clearTimeout(stallTimeoutId);
    stallTimeoutId = setTimeout(() => observer.onStall(detector !== null), STALL_TIMEOUT_MS);
  }

  const stopListening = await audio.startListening(({ samples, sampleRate }) => {
    restartStallTimeout();
    if (detector?.sampleRate !== sampleRate)
      detector = { sampleRate, detectPitch: createPitchDetector(sampleRate) };
    observer.onPitch(detector.detectPitch(samples), samples.length / sampleRate);
  });
  restartStallTimeout();

  return () => stopListening().finally(() => clearTimeout(stallTimeoutId));
}
