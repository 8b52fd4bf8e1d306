import { millisecondsInSecond } from "date-fns/constants";
import { useEffect, useEffectEvent, useRef } from "react";

import type { CameraPreviewProps, VideoCamera } from "@/device/recording/camera";
import {
  type CapturedFile,
  PROGRESS_INTERVAL_MS,
  type Recorder,
  type RecordOptions,
} from "@/device/recording/recorder";
import { toLevel } from "@/domain/waveform";
import { MAX_RECORDING_SEC, type RecordingKind } from "@/types/recording";

import { closeStream, MUSIC_CONSTRAINTS } from "./mediaStream";

async function recordStream(
  kind: RecordingKind,
  stream: MediaStream,
  { signal, onProgress }: RecordOptions,
  readLevel: () => number | null,
): Promise<CapturedFile> {
  const contentType = `${kind}/webm`;
  const recorder = new MediaRecorder(stream, { mimeType: contentType });
  const content = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  const startedAt = performance.now();
  let durationSec = 0;

  recorder.start();
  const intervalId = setInterval(() => {
    durationSec = (performance.now() - startedAt) / millisecondsInSecond;
    if (signal.aborted || durationSec >= MAX_RECORDING_SEC[kind]) recorder.stop();
    else onProgress({ durationSec, level: readLevel() });
  }, PROGRESS_INTERVAL_MS);

  const uri = URL.createObjectURL(await content);
  clearInterval(intervalId);
  return { uri, extension: "webm", contentType, durationSec };
}

export const browserAudioRecorder: Recorder = {
  async record(options) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: MUSIC_CONSTRAINTS });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    const samples = new Float32Array(analyser.fftSize);
    context.createMediaStreamSource(stream).connect(analyser);

    try {
      return await recordStream("audio", stream, options, () => {
        analyser.getFloatTimeDomainData(samples);
        return toLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))));
      });
    } finally {
      closeStream(stream);
      await context.close();
    }
  },
};

function BrowserCameraPreview({ facing, onReady, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const showStream = useEffectEvent((stream: MediaStream) => {
    if (videoRef.current === null) return;
    videoRef.current.srcObject = stream;
    onReady({ record: (options) => recordStream("video", stream, options, () => null) });
  });

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({
      audio: MUSIC_CONSTRAINTS,
      video: { facingMode: facing === "front" ? "user" : "environment" },
    });
    request.then(
      (stream) => showStream(stream),
      () => reportError(),
    );
    return () => void request.then(closeStream, () => undefined);
  }, [facing]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
    />
  );
}

/** A missing camera counts as permitted, so that the preview reports it as a phone would. */
async function probeCameraPermission(): Promise<boolean> {
  try {
    closeStream(await navigator.mediaDevices.getUserMedia({ video: true }));
    return true;
  } catch (error) {
    return !(error instanceof DOMException && error.name === "NotAllowedError");
  }
}

export const browserCamera: VideoCamera = {
  hasPermission: probeCameraPermission,
  requestPermission: probeCameraPermission,
  Preview: BrowserCameraPreview,
};
