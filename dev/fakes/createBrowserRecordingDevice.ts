import type { AudioDevice } from "@/device/audio/createAudioDevice";
import type { RecordingDevice } from "@/device/recording/createRecordingDevice";

export function createBrowserRecordingDevice(_audio: AudioDevice): RecordingDevice {
  return {};
}
