import type { LoopTrack } from "@/domain/audio/pcm";

export type MicrophonePermission = "granted" | "denied" | "undetermined";
export type AudioMode = "playback" | "recording";

export interface MicrophoneBuffer {
  samples: Float32Array;
  sampleRate: number;
}

export interface LoopPlayerOptions {
  track: LoopTrack;
  lockScreenTitle: string;
  /** Called when the system stops the sound: a call, the lock screen's pause button or, on iOS, unplugged headphones. */
  onInterrupt: () => void;
}

export interface LoopPlayer {
  play: () => void;
  pause: () => void;
  /** Seconds from the start of the intro. May return to the start of the loop on each repetition. */
  getPositionSec: () => number;
  release: () => void;
}

/** The platform's audio calls, without any policy. createAudioSession decides what may sound when. */
export interface AudioDriver {
  getMicrophonePermission: () => Promise<MicrophonePermission>;
  requestMicrophonePermission: () => Promise<MicrophonePermission>;
  setMode: (mode: AudioMode) => Promise<void>;
  /** Resolves to a function that closes the microphone. */
  openMicrophone: (onBuffer: (buffer: MicrophoneBuffer) => void) => Promise<() => void>;
  createLoopPlayer: (options: LoopPlayerOptions) => LoopPlayer;
}
