import { INT16_FULL_SCALE, type LoopTrack } from "@/domain/audio/pcm";
import {
  MAX_BEATS_PER_BAR,
  MAX_BPM,
  MAX_CLICKS_PER_BEAT,
  MIN_BEATS_PER_BAR,
  MIN_BPM,
  type ClickPattern,
  type MetronomeSettings,
} from "@/types/metronome";
import { getFinalBpm, planLoopBars, planSpeedUpBars, type Bar } from "./bars";

/** Enough for clicks below 2 kHz; the longest speed-up then takes 26 MB. */
const PLAYBACK_SAMPLE_RATE = 16000;
/** Shorter than the shortest interval, 50 ms for sixteenths at 300 BPM. */
const CLICK_SEC = 0.025;
/** Keeps floating-point error from moving a click that falls exactly on a sample to the previous one. */
const ROUNDING_MARGIN = 1e-6;

function renderClick(frequencyHz: number, amplitude: number, sampleRate: number): Int16Array {
  const sampleCount = Math.round(CLICK_SEC * sampleRate);
  return Int16Array.from({ length: sampleCount }, (_, index) => {
    const envelope = (1 - index / sampleCount) ** 2;
    const phase = (2 * Math.PI * frequencyHz * index) / sampleRate;
    return INT16_FULL_SCALE * amplitude * envelope * Math.sin(phase);
  });
}

/** Synthesizes each click sound once and copies it, which is cheap on an engine without a JIT. */
function renderBars(bars: Bar[], pattern: ClickPattern, sampleRate: number): Int16Array {
  const { beatsPerBar, clicksPerBeat, hasAccent } = pattern;
  const accentClick = renderClick(1760, 0.98, sampleRate);
  const beatClick = renderClick(1175, 0.72, sampleRate);
  const subdivisionClick = renderClick(880, 0.4, sampleRate);
  const barClicks = Array.from({ length: beatsPerBar * clicksPerBeat }, (_, index) => {
    if (index === 0 && hasAccent) return accentClick;
    return index % clicksPerBeat === 0 ? beatClick : subdivisionClick;
  });

  const samples = new Int16Array(Math.round((bars.at(-1)?.endSec ?? 0) * sampleRate));
  for (const { startSec, endSec } of bars) {
    const intervalSec = (endSec - startSec) / barClicks.length;
    barClicks.forEach((click, index) => {
      samples.set(click, Math.floor((startSec + index * intervalSec) * sampleRate + ROUNDING_MARGIN));
    });
  }
  return samples;
}

function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!(value >= min && value <= max)) {
    throw new RangeError(`${name} must be between ${min} and ${max}, received ${value}`);
  }
}

/** Renders whole bars for looping. The first click starts at sample 0 and the track ends in silence. */
export function renderClickTrack(pattern: ClickPattern, sampleRate: number): Int16Array {
  assertInRange("bpm", pattern.bpm, MIN_BPM, MAX_BPM);
  assertInRange("beatsPerBar", pattern.beatsPerBar, MIN_BEATS_PER_BAR, MAX_BEATS_PER_BAR);
  assertInRange("clicksPerBeat", pattern.clicksPerBeat, 1, MAX_CLICKS_PER_BEAT);
  return renderBars(planLoopBars(pattern.bpm, pattern.beatsPerBar), pattern, sampleRate);
}

/** Renders the speed-up, if any, as the intro and the final tempo as the loop. */
export function renderMetronomeTrack(settings: MetronomeSettings): LoopTrack {
  const speedUpBars = planSpeedUpBars(settings);
  return {
    sampleRate: PLAYBACK_SAMPLE_RATE,
    intro: speedUpBars.length > 0 ? renderBars(speedUpBars, settings, PLAYBACK_SAMPLE_RATE) : null,
    loop: renderClickTrack({ ...settings, bpm: getFinalBpm(settings) }, PLAYBACK_SAMPLE_RATE),
  };
}
