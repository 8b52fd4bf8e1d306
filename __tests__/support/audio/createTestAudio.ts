import { createAudioSession } from "@/device/audio/audioSession";

import { FakeAudioDriver } from "./FakeAudioDriver";
import { createTone, splitIntoBuffers } from "./signals";

/** The real audio session on a fake driver. Pass `device` to `createTestServices` or `renderScreen`. */
export function createTestAudio(driverState: Partial<FakeAudioDriver> = {}) {
  const driver = Object.assign(new FakeAudioDriver(), driverState);

  /** Delivers half a second of a tone in the phone's 100 ms buffers. */
  function playTone(frequencyHz: number, sampleRate = 48000): void {
    for (const samples of splitIntoBuffers(createTone({ frequencyHz, sampleRate }), sampleRate / 10)) {
      driver.onBuffer?.({ samples, sampleRate });
    }
  }

  return { driver, playTone, device: { audio: createAudioSession(driver) } };
}
