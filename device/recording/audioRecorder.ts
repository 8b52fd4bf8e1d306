import { millisecondsInSecond } from "date-fns/constants";
import { AudioModule, type AudioRecorder, RecordingPresets } from "expo-audio";
import { Platform } from "react-native";

import { toLevel } from "@/domain/waveform";
import { MAX_RECORDING_SEC, RECORDING_BIT_RATES } from "@/types/recording";

import { PROGRESS_INTERVAL_MS, type Recorder, type RecordOptions } from "./recorder";

/** Stereo AAC at 44.1 kHz. */
function createNativeRecorder(): AudioRecorder {
  const { ios, android, web, ...commonOptions } = RecordingPresets.HIGH_QUALITY;
  // Unlike the useAudioRecorder hook, the constructor takes the platform's options at the top level.
  return new AudioModule.AudioRecorder({
    ...commonOptions,
    ...(Platform.OS === "ios" ? ios : android),
    bitRate: RECORDING_BIT_RATES.audio,
    isMeteringEnabled: true,
  });
}

/** Resolves with the duration in seconds once the recording should end or has ended. */
function monitorRecording(recorder: AudioRecorder, { signal, onProgress }: RecordOptions): Promise<number> {
  return new Promise((resolve) => {
    let durationSec = 0;
    let hasFailed = false;
    const subscription = recorder.addListener("recordingStatusUpdate", ({ hasError }) => {
      hasFailed ||= hasError;
    });
    const intervalId = setInterval(pollStatus, PROGRESS_INTERVAL_MS);
    // Android suspends timers in the background, so an abort cannot wait for the next poll.
    signal.addEventListener("abort", pollStatus);

    function pollStatus(): void {
      const { durationMillis, metering } = recorder.getStatus();
      // A recorder that has stopped by itself reports a duration of 0.
      durationSec = Math.max(durationSec, durationMillis / millisecondsInSecond);
      // On an interruption, iOS pauses the recorder without an event.
      if (recorder.isRecording && !signal.aborted && !hasFailed) {
        onProgress({ durationSec, level: metering === undefined ? 0 : toLevel(metering) });
        return;
      }
      clearInterval(intervalId);
      signal.removeEventListener("abort", pollStatus);
      subscription.remove();
      resolve(durationSec);
    }
  });
}

export const audioRecorder: Recorder = {
  async record(options) {
    const recorder = createNativeRecorder();
    try {
      await recorder.prepareToRecordAsync();
      const { uri } = recorder;
      if (uri === null) throw new Error("recorder.uri is null after prepareToRecordAsync");
      recorder.record({ forDuration: MAX_RECORDING_SEC.audio });
      const durationSec = await monitorRecording(recorder, options);
      await recorder.stop();
      return { uri, extension: "m4a", contentType: "audio/mp4", durationSec };
    } finally {
      recorder.release();
    }
  },
};
