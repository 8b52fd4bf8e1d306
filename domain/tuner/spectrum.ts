import FFT from "fft.js";

const FFT_LENGTH = 2048;
/** The decimator's filter lets aliases through above this frequency. */
const MAX_ANALYSIS_HZ = 4800;

export interface Spectrum {
  magnitudes: Float64Array;
  binWidthHz: number;
}

/** Returns a function that computes the Hann-windowed spectrum of a frame. Each call reuses one buffer. */
export function createSpectrumAnalyzer(
  frameLength: number,
  sampleRate: number,
): (frame: Float32Array) => Spectrum {
  const fft = new FFT(FFT_LENGTH);
  const hannWindow = Float64Array.from(
    { length: frameLength },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / frameLength) ** 2,
  );
  const paddedFrame = new Float64Array(FFT_LENGTH);
  const complexBins = new Float64Array(2 * FFT_LENGTH);
  const binWidthHz = sampleRate / FFT_LENGTH;
  const binCount = Math.min(Math.ceil(MAX_ANALYSIS_HZ / binWidthHz), FFT_LENGTH / 2);
  const magnitudes = new Float64Array(binCount);

  return (frame) => {
    for (let index = 0; index < frameLength; index++) {
      paddedFrame[index] = (frame[index] ?? 0) * (hannWindow[index] ?? 0);
    }
    fft.realTransform(complexBins, paddedFrame);
    for (let bin = 0; bin < binCount; bin++) {
      const real = complexBins[2 * bin] ?? 0;
      const imaginary = complexBins[2 * bin + 1] ?? 0;
      magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary);
    }
    return { magnitudes, binWidthHz };
  };
}
