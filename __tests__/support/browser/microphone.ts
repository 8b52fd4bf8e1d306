import type { Page } from "@playwright/test";

/** Makes the microphone hear a steady tone. Call it before `goto`. */
export async function connectFakeMicrophone(
  page: Page,
  tone: { frequencyHz: number; vibratoCents?: number },
): Promise<void> {
  await page.addInitScript(({ frequencyHz, vibratoCents = 0 }) => {
    const tracks: MediaStreamTrack[] = [];
    Object.assign(window, { microphoneTracks: tracks });

    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const oscillator = new OscillatorNode(context, { type: "sawtooth", frequency: frequencyHz });
      const vibrato = new OscillatorNode(context, { frequency: 0.35 });
      const destination = context.createMediaStreamDestination();
      vibrato.connect(new GainNode(context, { gain: vibratoCents })).connect(oscillator.detune);
      oscillator.connect(new GainNode(context, { gain: 0.2 })).connect(destination);
      oscillator.start();
      vibrato.start();
      tracks.push(...destination.stream.getTracks());
      return destination.stream;
    };
  }, tone);
}

/** Makes every request for the microphone fail as it does after "Don't allow". Call it before `goto`. */
export async function denyMicrophone(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("Denied", "NotAllowedError"));
  });
}

/** Counts the streams of `connectFakeMicrophone` that the app has not stopped. */
export function countOpenMicrophones(page: Page): Promise<number> {
  return page.evaluate(() => {
    const tracks: MediaStreamTrack[] = Reflect.get(window, "microphoneTracks");
    return tracks.filter((track) => track.readyState === "live").length;
  });
}
