import { createDecimator } from "./decimator";
import { createPitchTracker } from "./pitchTracker";
import { findSpectralPeaks } from "./spectralPeaks";
import { createSpectrumAnalyzer } from "./spectrum";

const MIN_SAMPLE_RATE = 8000;
/** The input is decimated to the lowest rate at or above this one. */
const MIN_ANALYSIS_RATE = 11025;
/** Long enough to resolve the partials of A0, which are 27.5 Hz apart. */
const FRAME_SEC = 0.1067;
const HOP_SEC = 0.04267;

/**
 * Returns a streaming detector for mono buffers of any length. Each call returns the latest pitch in Hz, or
 * null when no note is sounding. docs/tuner.md describes the method.
 */
export function createPitchDetector(sampleRate: number): (samples: Float32Array) => number | null {
  if (!Number.isFinite(sampleRate) || sampleRate < MIN_SAMPLE_RATE) {
    throw new RangeError(`sampleRate must be at least ${MIN_SAMPLE_RATE}, received ${sampleRate}`);
  }
  const decimationFactor = Math.max(1, Math.floor(sampleRate / MIN_ANALYSIS_RATE));
  const analysisRate = sampleRate / decimationFactor;
  const frame = new Float32Array(Math.round(FRAME_SEC * analysisRate));
  const hopLength = Math.round(HOP_SEC * analysisRate);

  const decimateSamples = createDecimator(decimationFactor);
  const computeSpectrum = createSpectrumAnalyzer(frame.length, analysisRate);
  const trackPitch = createPitchTracker();
  let filledLength = frame.length - hopLength;
  let pitchHz: number | null = null;

  return (samples) => {
    let remainingSamples = decimateSamples(samples);
    while (remainingSamples.length > 0) {
      const copiedSamples = remainingSamples.subarray(0, frame.length - filledLength);
      frame.set(copiedSamples, filledLength);
      filledLength += copiedSamples.length;
      remainingSamples = remainingSamples.subarray(copiedSamples.length);

      if (filledLength === frame.length) {
        pitchHz = trackPitch(findSpectralPeaks(computeSpectrum(frame)));
        frame.copyWithin(0, hopLength);
        filledLength -= hopLength;
      }
    }
    return pitchHz;
  };
}
