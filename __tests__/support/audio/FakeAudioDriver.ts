import type {
  AudioDriver,
  AudioMode,
  LoopPlayer,
  LoopPlayerOptions,
  MicrophoneBuffer,
  MicrophonePermission,
} from "@/device/audio/audioDriver";

interface FakeLoop extends LoopPlayerOptions {
  isSounding: boolean;
  positionSec: number;
}

/** Pass it to `createAudioSession`. It exposes what a phone would be doing. */
export class FakeAudioDriver implements AudioDriver {
  permission: MicrophonePermission = "granted";
  permissionRequestCount = 0;
  mode: AudioMode | null = null;
  /** While set, opening the microphone and creating a player fail with it. */
  error: Error | null = null;
  /** The players that have not been released. */
  loops: FakeLoop[] = [];
  createdLoopCount = 0;
  onBuffer: ((buffer: MicrophoneBuffer) => void) | null = null;

  get isMicrophoneOpen(): boolean {
    return this.onBuffer !== null;
  }

  get soundingTitles(): string[] {
    return this.loops.filter((loop) => loop.isSounding).map((loop) => loop.lockScreenTitle);
  }

  setPositionSec(positionSec: number): void {
    for (const loop of this.loops) loop.positionSec = positionSec;
  }

  getMicrophonePermission = async () => this.permission;

  requestMicrophonePermission = async () => {
    this.permissionRequestCount += 1;
    return this.permission;
  };

  setMode = async (mode: AudioMode) => {
    this.mode = mode;
  };

  openMicrophone = async (onBuffer: (buffer: MicrophoneBuffer) => void) => {
    if (this.error) throw this.error;
    this.onBuffer = onBuffer;
    // As on iOS, the stream replaces the mode and does not restore it.
    this.mode = null;
    return () => {
      this.onBuffer = null;
    };
  };

  createLoopPlayer = (options: LoopPlayerOptions): LoopPlayer => {
    if (this.error) throw this.error;
    const loop = { ...options, isSounding: false, positionSec: 0 };
    this.loops.push(loop);
    this.createdLoopCount += 1;
    return {
      play: () => void (loop.isSounding = true),
      pause: () => void (loop.isSounding = false),
      getPositionSec: () => loop.positionSec,
      release: () => void (this.loops = this.loops.filter((other) => other !== loop)),
    };
  };
}
