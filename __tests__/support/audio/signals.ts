interface ToneOptions {
  frequencyHz: number;
  sampleRate?: number;
  durationSec?: number;
  /** The amplitude of each harmonic, starting with the fundamental. */
  amplitudes?: number[];
  /** The stiffness coefficient B of a string, whose partial h lies at h·f·sqrt(1 + B·h²). */
  inharmonicity?: number;
}

const DEFAULT_AMPLITUDES = [1, 2, 3, 4, 5, 6, 7, 8].map((harmonic) => 0.1 / harmonic);

export function createTone(options: ToneOptions): Float32Array {
  const { frequencyHz, sampleRate = 48000, durationSec = 0.5 } = options;
  const { amplitudes = DEFAULT_AMPLITUDES, inharmonicity = 0 } = options;
  const { sin } = Math;
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  amplitudes.forEach((amplitude, index) => {
    const harmonic = index + 1;
    const stretch = Math.sqrt((1 + inharmonicity * harmonic ** 2) / (1 + inharmonicity));
    const phaseStep = (2 * Math.PI * harmonic * frequencyHz * stretch) / sampleRate;
    if (phaseStep >= Math.PI) return;
    samples.set(
      samples.map((sample, position) => sample + amplitude * sin(phaseStep * position + harmonic ** 2)),
    );
  });
  return samples;
}

/** Adds white noise from a fixed seed. */
export function addNoise(samples: Float32Array, amplitude: number): Float32Array {
  let state = 1;
  return samples.map((sample) => {
    state = (state * 48271) % 2147483647;
    return sample + amplitude * ((2 * state) / 2147483647 - 1);
  });
}

export function splitIntoBuffers(samples: Float32Array, bufferLength: number): Float32Array[] {
  return Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
}

/** Returns the index of the first non-zero sample after each silence of 10 ms or more. */
export function findOnsets(samples: Int16Array, sampleRate: number): number[] {
  const onsets: number[] = [];
  let lastSoundIndex = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] === 0) continue;
    if (index - lastSoundIndex > sampleRate / 100) onsets.push(index);
    lastSoundIndex = index;
  }
  return onsets;
}
