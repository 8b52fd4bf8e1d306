import { AudioModule } from "expo-audio";
import type { MicrophoneBuffer } from "./audioDriver";

const PREFERRED_SAMPLE_RATE = 48000;

/** The hardware may ignore the requested channel count and sample rate, so each buffer states its own. */
export async function openMicrophone(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<() => void> {
  const stream = new AudioModule.AudioStream({
    sampleRate: PREFERRED_SAMPLE_RATE,
    channels: 1,
    encoding: "float32",
  });
  const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate, channels }) => {
    const samples = new Float32Array(data);
    // Only iOS returns several channels, when it cannot convert the hardware format; they are then planar.
    onBuffer({ samples: samples.subarray(0, samples.length / channels), sampleRate });
  });

  function closeMicrophone(): void {
    subscription.remove();
    stream.stop();
    stream.release();
  }

  try {
    await stream.start();
  } catch (error) {
    closeMicrophone();
    throw error;
  }
  return closeMicrophone;
}
