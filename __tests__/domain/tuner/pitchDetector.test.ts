import { addNoise, createTone, splitIntoBuffers } from "@/__tests__/support/audio/signals";
import { createPitchDetector } from "@/domain/tuner/pitchDetector";

/** Returns one reading per buffer; the default is the phone's 100 ms. */
function detectPitches(signals: Float32Array[], sampleRate = 48000, bufferLength = sampleRate / 10) {
  const detectPitch = createPitchDetector(sampleRate);
  return signals.flatMap((signal) => splitIntoBuffers(signal, bufferLength)).map(detectPitch);
}

function getErrorCents(readings: (number | null)[], expectedHz: number): number {
  return Math.abs(1200 * Math.log2((readings.at(-1) ?? 0) / expectedHz));
}

describe.each([44100, 48000])("at %i Hz", (sampleRate) => {
  test.each([27.5, 41.2, 82.41, 196, 440, 1318.5, 4186])(
    "a tone of %d Hz reads within 1 cent",
    (frequencyHz) => {
      const readings = detectPitches([createTone({ frequencyHz, sampleRate })], sampleRate);

      expect(getErrorCents(readings, frequencyHz)).toBeLessThan(1);
    },
  );
});

test.each([8000, 16000, 22050])("Android's fallback sample rate of %i Hz is supported", (sampleRate) => {
  const readings = detectPitches([createTone({ frequencyHz: 440, sampleRate })], sampleRate);

  expect(getErrorCents(readings, 440)).toBeLessThan(1);
});

test("a tuning fork's single partial is read", () => {
  const readings = detectPitches([createTone({ frequencyHz: 440, amplitudes: [0.1] })]);

  expect(getErrorCents(readings, 440)).toBeLessThan(0.5);
});

test("a bass note is read when the microphone removes its first two harmonics", () => {
  const amplitudes = [0, 0, 0.05, 0.05, 0.04, 0.03, 0.02];

  expect(getErrorCents(detectPitches([createTone({ frequencyHz: 55, amplitudes })]), 55)).toBeLessThan(1);
});

test("a dominant second harmonic does not raise the reading by an octave", () => {
  const amplitudes = [0.03, 0.15, 0.04, 0.03, 0.02];

  expect(getErrorCents(detectPitches([createTone({ frequencyHz: 196, amplitudes })]), 196)).toBeLessThan(1);
});

test("the sharp upper partials of a piano string do not raise the reading", () => {
  const readings = detectPitches([createTone({ frequencyHz: 220, inharmonicity: 0.0005 })]);

  expect(getErrorCents(readings, 220)).toBeLessThan(1);
});

test("a tone is read through noise of the same level", () => {
  const readings = detectPitches([addNoise(createTone({ frequencyHz: 330 }), 0.15)]);

  expect(getErrorCents(readings, 330)).toBeLessThan(3);
});

test("noise alone gives no reading", () => {
  const readings = detectPitches([addNoise(new Float32Array(5 * 48000), 0.2)]);

  expect(readings.filter((reading) => reading !== null)).toEqual([]);
});

test.each([660, 165, 349.23])("a change from 330 Hz to %d Hz is followed within 200 ms", (frequencyHz) => {
  const readings = detectPitches([
    createTone({ frequencyHz: 330 }),
    createTone({ frequencyHz, durationSec: 0.2 }),
  ]);

  expect(getErrorCents(readings, frequencyHz)).toBeLessThan(5);
});

test("the reading ends within 200 ms of silence", () => {
  const readings = detectPitches([createTone({ frequencyHz: 440 }), new Float32Array(9600)]);

  expect(readings.at(-1)).toBeNull();
});

test.each([1, 333, 24000])(
  "buffers of %i samples give the same reading as 100 ms buffers",
  (bufferLength) => {
    const tone = createTone({ frequencyHz: 261.63 });

    expect(detectPitches([tone], 48000, bufferLength).at(-1)).toBe(detectPitches([tone]).at(-1));
  },
);

test("a buffer of NaN does not affect the tone that follows it", () => {
  const readings = detectPitches([new Float32Array(4800).fill(NaN), createTone({ frequencyHz: 440 })]);

  expect(getErrorCents(readings, 440)).toBeLessThan(1);
});

test("a sample rate of 0 is refused", () => {
  expect(() => createPitchDetector(0)).toThrow("sampleRate must be at least 8000, received 0");
});
