import { MAX_BPM, MIN_BPM } from "@/types/metronome";

/** Longer than the 3 s between beats at MIN_BPM. */
const TAP_RESET_MS = 3500;
const TAP_INTERVAL_COUNT = 4;

/** A full turn of the dial covers slightly more than the tempo range, so that the two ends do not overlap. */
const BPM_PER_TURN = 300;
const SUGGESTED_SPEED_UP_RATIO = 1.25;

const TEMPO_NAMES = [
  { maxBpm: 39, name: "Grave" },
  { maxBpm: 59, name: "Largo" },
  { maxBpm: 65, name: "Larghetto" },
  { maxBpm: 75, name: "Adagio" },
  { maxBpm: 107, name: "Andante" },
  { maxBpm: 119, name: "Moderato" },
  { maxBpm: 155, name: "Allegro" },
  { maxBpm: 175, name: "Vivace" },
  { maxBpm: 199, name: "Presto" },
];

export function clampBpm(bpm: number): number {
  return Math.min(MAX_BPM, Math.max(MIN_BPM, Math.round(bpm)));
}

export function getTempoName(bpm: number): string {
  return TEMPO_NAMES.find(({ maxBpm }) => bpm <= maxBpm)?.name ?? "Prestissimo";
}

/** Returns the tap times that still count, in milliseconds. A pause or a clock set back starts a new series. */
export function appendTap(tapTimes: number[], now: number): number[] {
  const intervalMs = now - (tapTimes.at(-1) ?? -Infinity);
  if (intervalMs <= 0 || intervalMs > TAP_RESET_MS) return [now];
  return [...tapTimes.slice(-TAP_INTERVAL_COUNT), now];
}

/** Returns the tempo of the median interval, or null before the second tap. */
export function getTappedBpm(tapTimes: number[]): number | null {
  const intervalsMs = tapTimes
    .slice(1)
    .map((time, index) => time - (tapTimes[index] ?? time))
    .sort((a, b) => a - b);
  const lowerMedianMs = intervalsMs[Math.floor((intervalsMs.length - 1) / 2)];
  const upperMedianMs = intervalsMs[Math.floor(intervalsMs.length / 2)];
  if (lowerMedianMs === undefined || upperMedianMs === undefined) return null;
  return clampBpm(60_000 / ((lowerMedianMs + upperMedianMs) / 2));
}

export function suggestTargetBpm(bpm: number): number {
  return clampBpm(bpm * SUGGESTED_SPEED_UP_RATIO);
}

/** Returns the position of `bpm` on the dial, in turns. */
export function getDialFraction(bpm: number): number {
  return (bpm - MIN_BPM) / BPM_PER_TURN;
}

/** Returns the unrounded tempo after a clockwise rotation in radians, taken the shorter way around. */
export function rotateDial(exactBpm: number, rotation: number): number {
  const turns = rotation / (2 * Math.PI);
  return Math.min(MAX_BPM, Math.max(MIN_BPM, exactBpm + (turns - Math.round(turns)) * BPM_PER_TURN));
}
