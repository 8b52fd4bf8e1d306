import type { AudioDevice } from "@/device/audio/createAudioDevice";

export function createRecordingDevice(_audio: AudioDevice) {
  return {};
}

export type RecordingDevice = ReturnType<typeof createRecordingDevice>;
