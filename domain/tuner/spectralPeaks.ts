import type { Spectrum } from "./spectrum";

const MIN_PEAK_HZ = 24;
const NOISE_BAND_BIN_COUNT = 32;
const NOISE_STEP_BIN_COUNT = 8;
/** A low quantile, because the partials of a bass note occupy most bins of a band. */
const NOISE_QUANTILE = 0.2;
/** Ratio of a peak's magnitude to the noise floor below which the peak is ignored. */
const MIN_PEAK_SNR = 2;
/** Ratio to the largest magnitude below which a peak is ignored, however quiet the room is. */
const MIN_RELATIVE_MAGNITUDE = 0.005;
/** Compresses magnitudes so that one loud partial cannot outweigh a series of quieter ones. */
const WEIGHT_EXPONENT = 0.7;
/** Handling noise and the thump of a key or a pluck lie mostly below this frequency, so peaks there count less. */
const RUMBLE_HZ = 200;
const MAX_PEAK_COUNT = 32;

export interface SpectralPeak {
  frequencyHz: number;
  magnitude: number;
  /** Ratio of the magnitude to the local noise floor. */
  snr: number;
  /** The peak's influence on the choice of the fundamental. */
  weight: number;
}

/** Element `index` is the floor of the band that ends at bin `index * NOISE_STEP_BIN_COUNT`. */
function estimateBandFloors(magnitudes: Float64Array): number[] {
  const bandFloors: number[] = [];
  for (let endBin = 0; endBin < magnitudes.length + NOISE_BAND_BIN_COUNT; endBin += NOISE_STEP_BIN_COUNT) {
    const sortedBand = magnitudes.slice(Math.max(0, endBin - NOISE_BAND_BIN_COUNT), endBin).sort();
    bandFloors.push(sortedBand[Math.floor(NOISE_QUANTILE * sortedBand.length)] ?? 0);
  }
  return bandFloors;
}

/** Takes the higher of the floors below and above `bin`, so that the edge of a noise band is not a peak. */
function getNoiseFloor(bandFloors: number[], bin: number): number {
  const lowerIndex = Math.round(bin / NOISE_STEP_BIN_COUNT);
  const upperIndex = lowerIndex + NOISE_BAND_BIN_COUNT / NOISE_STEP_BIN_COUNT;
  return Math.max(bandFloors[lowerIndex] ?? 0, bandFloors[upperIndex] ?? 0);
}

/** Returns the vertex of the parabola through three log magnitudes, in bins from the center one. */
function getVertexOffset(left: number, center: number, right: number): number {
  const leftDrop = Math.log(center / left);
  const rightDrop = Math.log(center / right);
  return (0.5 * (leftDrop - rightDrop)) / (leftDrop + rightDrop);
}

/** Returns the strongest peaks above the local noise floor, in ascending order of frequency. */
export function findSpectralPeaks({ magnitudes, binWidthHz }: Spectrum): SpectralPeak[] {
  const bandFloors = estimateBandFloors(magnitudes);
  const minMagnitude = MIN_RELATIVE_MAGNITUDE * Math.max(...magnitudes);
  const peaks: SpectralPeak[] = [];

  for (let bin = Math.floor(MIN_PEAK_HZ / binWidthHz); bin < magnitudes.length - 2; bin++) {
    const magnitude = magnitudes[bin] ?? 0;
    if (magnitude <= minMagnitude) continue;
    const left = magnitudes[bin - 1] ?? 0;
    const right = magnitudes[bin + 1] ?? 0;
    if (magnitude <= left || magnitude < right) continue;
    // A side lobe of the window has a larger lobe within two bins.
    if (magnitude < (magnitudes[bin - 2] ?? 0) || magnitude < (magnitudes[bin + 2] ?? 0)) continue;

    const noiseFloor = getNoiseFloor(bandFloors, bin);
    const excessMagnitude = magnitude - MIN_PEAK_SNR * noiseFloor;
    if (excessMagnitude <= 0) continue;
    const frequencyHz = (bin + getVertexOffset(left, magnitude, right)) * binWidthHz;
    peaks.push({
      frequencyHz,
      magnitude,
      snr: magnitude / noiseFloor,
      weight: (excessMagnitude ** WEIGHT_EXPONENT * frequencyHz) / (frequencyHz + RUMBLE_HZ),
    });
  }

  return peaks
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_PEAK_COUNT)
    .sort((a, b) => a.frequencyHz - b.frequencyHz);
}
