import { audioRecorder } from "./audioRecorder";
import { camera } from "./camera";
import { createMediaPlayer } from "./mediaPlayer";
import { recordingFiles } from "./recordingFiles";

export const recordingDevice = { audioRecorder, camera, files: recordingFiles, createMediaPlayer };

export type RecordingDevice = typeof recordingDevice;
