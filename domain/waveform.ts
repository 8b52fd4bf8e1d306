import { MAX_LEVEL } from "@/types/recording";

/** Without this floor, scaling would draw the noise of a silent room at full height. */
const MIN_PEAK_LEVEL = 20;

/** Maps dBFS to 0–100 by the square root of the amplitude, which keeps soft playing visible. */
export function toLevel(decibels: number): number {
  return Math.round(MAX_LEVEL * Math.min(1, 10 ** (decibels / 40)));
}

/** Exactly `count` levels, each the peak of its interval. It repeats levels when there are fewer than `count`. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / count);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * levels.length) / count));
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
}

/** The heights of `barCount` bars from 0 to 1, relative to the loudest one. */
export function getBarHeights(levels: readonly number[], barCount: number): number[] {
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);
  return resampleLevels(levels, barCount).map((level) => level / peakLevel);
}
