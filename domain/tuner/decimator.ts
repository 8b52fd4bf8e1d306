/** Filter taps on each side of the center tap, per unit of the decimation factor. */
const HALF_TAP_COUNT_PER_FACTOR = 5;

/** One half of a symmetric Hamming-windowed sinc filter with its cutoff at the output Nyquist frequency. */
function createLowPassTaps(factor: number): Float64Array {
  const halfTapCount = HALF_TAP_COUNT_PER_FACTOR * factor;
  return Float64Array.from({ length: halfTapCount }, (_, index) => {
    const offset = halfTapCount - index - 0.5;
    const sinc = Math.sin((Math.PI * offset) / factor) / (Math.PI * offset);
    return sinc * (0.54 + 0.46 * Math.cos((Math.PI * offset) / halfTapCount));
  });
}

/** Returns a streaming function that low-pass filters its input and keeps one sample in `factor`. */
export function createDecimator(factor: number): (samples: Float32Array) => Float32Array {
  const taps = createLowPassTaps(factor);
  const halfTapCount = taps.length;
  const tapCount = 2 * halfTapCount;
  let pendingSamples = new Float32Array(tapCount - factor);

  return (samples) => {
    const input = new Float32Array(pendingSamples.length + samples.length);
    input.set(pendingSamples);
    input.set(samples, pendingSamples.length);

    const output = new Float32Array(Math.floor((input.length - tapCount) / factor) + 1);
    for (let outputIndex = 0; outputIndex < output.length; outputIndex++) {
      const first = outputIndex * factor;
      const last = first + tapCount - 1;
      let sum = 0;
      for (let tap = 0; tap < halfTapCount; tap++) {
        sum += (taps[tap] ?? 0) * ((input[first + tap] ?? 0) + (input[last - tap] ?? 0));
      }
      output[outputIndex] = sum;
    }
    pendingSamples = input.slice(output.length * factor);
    return output;
  };
}
