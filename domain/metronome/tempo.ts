import { MAX_BPM, MIN_BPM } from "@/types/metronome";

/** Longer than the 3 s between beats at MIN_BPM. */
const TAP_RESET_MS = 3500;
const TAP_INTERVAL_COUNT = 4;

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
