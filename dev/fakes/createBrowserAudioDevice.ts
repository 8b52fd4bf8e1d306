import type { AudioDevice } from "@/device/audio/createAudioDevice";

export function createBrowserAudioDevice(): AudioDevice {
  return {};
}
