import type { RecordingDevice } from "@/device/recording/recordingDevice";

import { createBrowserMediaPlayer } from "./browserMediaPlayer";
import { browserAudioRecorder, browserCamera } from "./browserRecorders";
import { browserRecordingFiles } from "./browserRecordingFiles";

/** MediaRecorder and media elements, so that the browser preview really records and plays. */
export const browserRecordingDevice: RecordingDevice = {
  audioRecorder: browserAudioRecorder,
  camera: browserCamera,
  files: browserRecordingFiles,
  createMediaPlayer: createBrowserMediaPlayer,
};
