import { createAudioSession, type AudioSession } from "./audioSession";
import { createExpoAudioDriver } from "./expoAudioDriver";

export type AudioDevice = AudioSession;

export function createAudioDevice(): AudioDevice {
  return createAudioSession(createExpoAudioDriver());
}
