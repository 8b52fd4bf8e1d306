import type { SpectralPeak } from "./spectralPeaks";

/** A0 and C8, each with a margin of a semitone. */
const MIN_FUNDAMENTAL_HZ = 26;
const MAX_FUNDAMENTAL_HZ = 4435;
/** Each of the strongest peaks is tried as harmonic 1 to MAX_SEED_HARMONIC of a candidate. */
const SEED_PEAK_COUNT = 4;
const MAX_SEED_HARMONIC = 10;
const BASE_TOLERANCE_HZ = 3;
const RELATIVE_TOLERANCE = 0.01;
/** Upper limit of the tolerance, as a fraction of the fundamental. */
const MAX_TOLERANCE_FRACTION = 0.25;
/** Higher harmonics count less, so a subharmonic that explains the same peaks has a lower salience. */
const HARMONIC_DECAY_EXPONENT = 0.22;
/** A partial counts less when the harmonics directly below it are absent. */
const GAP_EXPONENT = 0.3;
/** Phone microphones attenuate partials below this frequency, so their absence is not a gap. */
const MICROPHONE_CUTOFF_HZ = 130;

export interface HarmonicPartial {
  harmonic: number;
  peak: SpectralPeak;
}

export interface HarmonicSeries {
  partials: HarmonicPartial[];
  /** How well the series explains the spectrum. Comparable only within one frame. */
  salience: number;
}

/**
 * Assigns peaks to the harmonics of `fundamentalHz`. Each harmonic is predicted from the partials already
 * matched, which follows the progressively sharp partials of a stiff string.
 */
export function matchHarmonicSeries(peaks: SpectralPeak[], fundamentalHz: number): HarmonicSeries {
  const partials: HarmonicPartial[] = [];
  const maxToleranceHz = MAX_TOLERANCE_FRACTION * fundamentalHz;
  const inaudibleHarmonicCount = Math.floor(MICROPHONE_CUTOFF_HZ / fundamentalHz);
  let spacingHz = fundamentalHz;
  let previousHarmonic = 0;
  let previousWeight = 0;
  let previousGain = 0;
  let salience = 0;

  for (const peak of peaks) {
    const harmonic = Math.round(peak.frequencyHz / spacingHz);
    const toleranceHz = Math.min(BASE_TOLERANCE_HZ + RELATIVE_TOLERANCE * peak.frequencyHz, maxToleranceHz);
    const deviation = Math.abs(peak.frequencyHz - harmonic * spacingHz) / toleranceHz;
    if (harmonic === 0 || deviation >= 1) continue;

    const weight = peak.weight * (1 - deviation * deviation);
    if (harmonic === previousHarmonic) {
      if (weight <= previousWeight) continue;
      partials.pop();
      salience -= previousWeight * previousGain;
    } else {
      const gap = Math.max(1, harmonic - Math.max(previousHarmonic, inaudibleHarmonicCount));
      previousGain = harmonic ** -HARMONIC_DECAY_EXPONENT * gap ** -GAP_EXPONENT;
    }
    partials.push({ harmonic, peak });
    salience += weight * previousGain;
    spacingHz += ((peak.frequencyHz / harmonic - spacingHz) * weight) / (weight + previousWeight);
    previousHarmonic = harmonic;
    previousWeight = weight;
  }
  return { partials, salience };
}

function listCandidateFundamentals(peaks: SpectralPeak[]): number[] {
  const seedPeaks = [...peaks].sort((a, b) => b.weight - a.weight).slice(0, SEED_PEAK_COUNT);
  const candidates: number[] = [];
  for (const { frequencyHz } of seedPeaks) {
    for (let harmonic = 1; harmonic <= MAX_SEED_HARMONIC; harmonic++) {
      const candidateHz = frequencyHz / harmonic;
      if (candidateHz >= MIN_FUNDAMENTAL_HZ && candidateHz <= MAX_FUNDAMENTAL_HZ)
        candidates.push(candidateHz);
    }
  }
  return candidates;
}

/** Returns the series with the highest salience. It has no partials when `peaks` is empty. */
export function findBestHarmonicSeries(peaks: SpectralPeak[]): HarmonicSeries {
  let bestSeries: HarmonicSeries = { partials: [], salience: 0 };
  for (const candidateHz of listCandidateFundamentals(peaks)) {
    const series = matchHarmonicSeries(peaks, candidateHz);
    if (series.salience > bestSeries.salience) bestSeries = series;
  }
  return bestSeries;
}
