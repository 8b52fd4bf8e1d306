import { MIN_LOOP_SEC } from "@/domain/audio/pcm";
import type { MetronomeSettings } from "@/types/metronome";

/** The speed-up holds its target this long, because the change to the loop that follows is not sample-accurate. */
const TARGET_HOLD_SEC = 180;

export interface Bar {
  startSec: number;
  endSec: number;
  bpm: number;
}

export interface BeatPosition {
  beatIndex: number;
  bpm: number;
}

function planBars(beatsPerBar: number, minDurationSec: number, getBpm: (timeSec: number) => number): Bar[] {
  const bars: Bar[] = [];
  let startSec = 0;
  while (startSec < minDurationSec) {
    const bpm = getBpm(startSec);
    const endSec = startSec + (60 * beatsPerBar) / bpm;
    bars.push({ startSec, endSec, bpm });
    startSec = endSec;
  }
  return bars;
}

export function planLoopBars(bpm: number, beatsPerBar: number): Bar[] {
  return planBars(beatsPerBar, MIN_LOOP_SEC, () => bpm);
}

/** A target at or below the tempo leaves nothing to speed up to. */
export function hasSpeedUp({ bpm, speedUp }: MetronomeSettings): boolean {
  return speedUp.isEnabled && speedUp.targetBpm > bpm;
}

export function getFinalBpm(settings: MetronomeSettings): number {
  return hasSpeedUp(settings) ? settings.speedUp.targetBpm : settings.bpm;
}

/** The tempo rises linearly with time, in whole BPM and only at bar lines. Empty without a speed-up. */
export function planSpeedUpBars(settings: MetronomeSettings): Bar[] {
  if (!hasSpeedUp(settings)) return [];
  const { bpm, beatsPerBar, speedUp } = settings;
  const rampSec = 60 * speedUp.durationMin;
  return planBars(beatsPerBar, rampSec + TARGET_HOLD_SEC, (timeSec) =>
    Math.floor(bpm + (speedUp.targetBpm - bpm) * Math.min(1, timeSec / rampSec)),
  );
}

/** Returns a function that gives the beat and tempo at a playback position, counted from the start of the intro. */
export function createBeatLocator(settings: MetronomeSettings): (positionSec: number) => BeatPosition {
  const speedUpBars = planSpeedUpBars(settings);
  const steadyBar = { startSec: speedUpBars.at(-1)?.endSec ?? 0, bpm: getFinalBpm(settings) };
  return (positionSec) => {
    const { startSec, bpm } = speedUpBars.find(({ endSec }) => positionSec < endSec) ?? steadyBar;
    return { beatIndex: Math.floor(((positionSec - startSec) * bpm) / 60) % settings.beatsPerBar, bpm };
  };
}
