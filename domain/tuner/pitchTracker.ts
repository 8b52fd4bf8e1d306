import { estimateFundamentalHz } from "./fundamental";
import { findBestHarmonicSeries, matchHarmonicSeries, type HarmonicSeries } from "./harmonicSeries";
import type { SpectralPeak } from "./spectralPeaks";

/** The SNR that noise reaches by chance in an isolated peak, and in a run of three consecutive harmonics. */
const ISOLATED_CHANCE_SNR = 4.8;
const RUN_CHANCE_SNR = 2.6;
/** A note must be well above the noise to start, and may then decay closer to it. */
const MIN_ONSET_EVIDENCE = 7;
const MIN_SUSTAIN_EVIDENCE = 1.5;
/** The current note is kept while its salience is at least this fraction of the best salience. */
const MIN_SUSTAIN_SALIENCE_RATIO = 0.72;
/** About 50 cents. */
const SAME_NOTE_TOLERANCE = 0.03;

/** Sums the SNR of the partials in excess of what noise reaches by chance. */
function measureEvidence({ partials }: HarmonicSeries): number {
  return partials.reduce((sum, { harmonic, peak }, index) => {
    const isInRun = partials[index - 2]?.harmonic === harmonic - 2;
    return sum + Math.max(0, peak.snr - (isInRun ? RUN_CHANCE_SNR : ISOLATED_CHANCE_SNR));
  }, 0);
}

function isSameNote(frequencyHz: number | null, otherHz: number | null): boolean {
  return (
    frequencyHz !== null && otherHz !== null && Math.abs(frequencyHz / otherHz - 1) < SAME_NOTE_TOLERANCE
  );
}

/**
 * Returns a function that takes each frame's peaks and returns the sounding pitch in Hz, or null.
 * A new note is reported only when two consecutive frames agree on it.
 */
export function createPitchTracker(): (peaks: SpectralPeak[]) => number | null {
  let currentHz: number | null = null;
  let previousBestHz: number | null = null;

  function selectPitch(peaks: SpectralPeak[], bestSalience: number, bestHz: number | null): number | null {
    const confirmedHz = isSameNote(bestHz, previousBestHz) ? bestHz : null;
    if (currentHz === null) return confirmedHz;
    // Averaging cancels the frame-to-frame interference between the close partials of a low note.
    if (bestHz !== null && isSameNote(bestHz, currentHz)) return (bestHz + currentHz) / 2;

    const currentSeries = matchHarmonicSeries(peaks, currentHz);
    if (measureEvidence(currentSeries) < MIN_SUSTAIN_EVIDENCE) return confirmedHz;
    if (currentSeries.salience < MIN_SUSTAIN_SALIENCE_RATIO * bestSalience) return confirmedHz ?? currentHz;
    return estimateFundamentalHz(currentSeries.partials);
  }

  return (peaks) => {
    const bestSeries = findBestHarmonicSeries(peaks);
    const isAboveNoise = measureEvidence(bestSeries) >= MIN_ONSET_EVIDENCE;
    const bestHz = isAboveNoise ? estimateFundamentalHz(bestSeries.partials) : null;
    currentHz = selectPitch(peaks, bestSeries.salience, bestHz);
    previousBestHz = bestHz;
    return currentHz;
  };
}
