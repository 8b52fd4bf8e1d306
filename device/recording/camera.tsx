import { millisecondsInSecond } from "date-fns/constants";
import { Camera, CameraView } from "expo-camera";
import { type ComponentType, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

import { MAX_RECORDING_BYTES, MAX_RECORDING_SEC, RECORDING_BIT_RATES } from "@/types/recording";

import { type CapturedFile, PROGRESS_INTERVAL_MS, type Recorder, type RecordOptions } from "./recorder";

export interface CameraPreviewProps {
  facing: "front" | "back";
  /** `recorder` works for as long as the preview stays mounted. */
  onReady: (recorder: Recorder) => void;
  onError: () => void;
}

export interface VideoCamera {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

const FILE_FORMAT =
  Platform.OS === "ios"
    ? { extension: "mov", contentType: "video/quicktime" }
    : { extension: "mp4", contentType: "video/mp4" };

async function recordVideo(view: CameraView, { signal, onProgress }: RecordOptions): Promise<CapturedFile> {
  const startedAt = performance.now();
  let stoppedAt: number | null = null;
  const getDurationSec = () => ((stoppedAt ?? performance.now()) - startedAt) / millisecondsInSecond;

  function stopRecording(): void {
    stoppedAt ??= performance.now();
    view.stopRecording();
  }

  // The camera ignores a stop that precedes its first frame, so the stop is repeated.
  const intervalId = setInterval(
    () => (signal.aborted ? stopRecording() : onProgress({ durationSec: getDurationSec(), level: null })),
    PROGRESS_INTERVAL_MS,
  );
  signal.addEventListener("abort", stopRecording);

  try {
    const video = await view.recordAsync({
      maxDuration: MAX_RECORDING_SEC.video,
      maxFileSize: MAX_RECORDING_BYTES,
      // iOS applies videoBitrate only together with a codec. H.264 also plays on every Android phone.
      codec: "avc1",
    });
    if (!video) throw new Error("recordAsync resolved without a video");
    return { ...FILE_FORMAT, uri: video.uri, durationSec: getDurationSec() };
  } finally {
    clearInterval(intervalId);
    signal.removeEventListener("abort", stopRecording);
  }
}

function CameraPreview({ facing, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  function reportRecorder(): void {
    const view = viewRef.current;
    if (view) onReady({ record: (options) => recordVideo(view, options) });
  }

  return (
    <CameraView
      ref={viewRef}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={RECORDING_BIT_RATES.video}
      onCameraReady={reportRecorder}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: VideoCamera = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
