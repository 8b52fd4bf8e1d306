import { useEffect, useEffectEvent } from "react";

import type { CameraPreviewProps } from "@/device/recording/camera";
import type { PlayerListener } from "@/device/recording/mediaPlayer";
import type { CapturedFile, RecordOptions } from "@/device/recording/recorder";

class FakeRecorder {
  isRecording = false;
  private durationSec = 0;
  private onProgress: RecordOptions["onProgress"];
  /** Ends the recording as a call or the time limit does. */
  end: () => void;
  fail: (error: Error) => void;

  record = ({ signal, onProgress }: RecordOptions) =>
    new Promise<CapturedFile>((resolve, reject) => {
      Object.assign(this, { isRecording: true, durationSec: 0, onProgress, fail: reject });
      this.end = () => {
        this.isRecording = false;
        resolve({
          uri: "file:///cache/take",
          extension: "m4a",
          contentType: "audio/mp4",
          durationSec: this.durationSec,
        });
      };
      signal.addEventListener("abort", this.end);
    });

  advance(elapsedSec: number, level = 50): void {
    this.durationSec += elapsedSec;
    this.onProgress({ durationSec: this.durationSec, level });
  }
}

class FakeFiles {
  documentUri = "file:///container-1";
  freeBytes = 10e9;
  /** Relative to `documentUri`. */
  paths = new Set<string>();

  getFreeBytes = () => this.freeBytes;
  importFile = jest.fn(async (uid: string, fileName: string) => void this.paths.add(`${uid}/${fileName}`));
  discardCapturedFile = jest.fn(async () => undefined);
  findUri = async (uid: string, fileName: string) =>
    this.paths.has(`${uid}/${fileName}`) ? `${this.documentUri}/${uid}/${fileName}` : null;
  readBlob = async (uri: string) => ({ uri });
  releaseBlob = jest.fn();
  deleteFile = async (uid: string, fileName: string) => void this.paths.delete(`${uid}/${fileName}`);
}

class FakePlayer {
  videoView = null;
  isPlaying = false;
  isReleased = false;
  rate = 1;
  positionSec = 0;

  constructor(
    public uri: string,
    public listener: PlayerListener,
  ) {}

  play(rate: number): void {
    Object.assign(this, { isPlaying: true, rate });
    this.listener.onStatus({ activity: "playing", positionSec: this.positionSec });
  }
  pause = () => void (this.isPlaying = false);
  seek = (positionSec: number) => void (this.positionSec = positionSec);
  release = () => void Object.assign(this, { isPlaying: false, isReleased: true });
}

/** Pass it as `device.recording`. The camera records through `audioRecorder` too. */
export class FakeRecordingDevice {
  audioRecorder = new FakeRecorder();
  files = new FakeFiles();
  players: FakePlayer[] = [];
  isCameraAllowed = true;
  isCameraBusy = false;

  camera = createFakeCamera(this);

  get playingUris(): string[] {
    return this.players.filter(({ isPlaying }) => isPlaying).map(({ uri }) => uri);
  }

  createMediaPlayer = (_kind: string, uri: string, listener: PlayerListener) => {
    const player = new FakePlayer(uri, listener);
    this.players.push(player);
    return player;
  };
}

function createFakeCamera(device: FakeRecordingDevice) {
  function Preview({ onReady, onError }: CameraPreviewProps) {
    const startCamera = useEffectEvent(() =>
      device.isCameraBusy ? onError() : onReady(device.audioRecorder),
    );
    useEffect(() => startCamera(), []);
    return null;
  }

  const hasPermission = async () => device.isCameraAllowed;
  return { hasPermission, requestPermission: jest.fn(hasPermission), Preview };
}
