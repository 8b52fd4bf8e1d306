import { findOnsets } from "@/__tests__/support/audio/signals";
import { renderClickTrack, renderMetronomeTrack } from "@/domain/metronome/clickTrack";
import { DEFAULT_METRONOME_SETTINGS, MAX_BPM, MIN_BPM } from "@/types/metronome";

const SAMPLE_RATE = 16000;
const PATTERN = { bpm: 120, beatsPerBar: 4, clicksPerBeat: 1, hasAccent: true };
const ALL_TEMPOS = Array.from({ length: MAX_BPM - MIN_BPM + 1 }, (_, index) => MIN_BPM + index);

function getClickPeaks(samples: Int16Array, clickCount: number): number[] {
  return findOnsets(samples, SAMPLE_RATE)
    .slice(0, clickCount)
    .map((onset) => Math.max(...samples.subarray(onset, onset + 100)));
}

test("at every tempo, each click is within one sample of its ideal time", () => {
  const inaccurateTempos = ALL_TEMPOS.filter((bpm) => {
    const samples = renderClickTrack({ ...PATTERN, bpm, clicksPerBeat: 3 }, SAMPLE_RATE);
    const intervalLength = (60 * SAMPLE_RATE) / bpm / 3;
    return findOnsets(samples, SAMPLE_RATE).some(
      (onset, index) => Math.abs(onset - index * intervalLength) > 1 + 1e-6,
    );
  });

  expect(inaccurateTempos).toEqual([]);
});

test("at every tempo, looping drifts less than 1 ms in 10 minutes", () => {
  const driftsMs = ALL_TEMPOS.map((bpm) => {
    const loopSec = renderClickTrack({ ...PATTERN, bpm }, SAMPLE_RATE).length / SAMPLE_RATE;
    const barSec = (60 * PATTERN.beatsPerBar) / bpm;
    const idealLoopSec = Math.round(loopSec / barSec) * barSec;
    return 1000 * Math.abs(loopSec - idealLoopSec) * (600 / loopSec);
  });

  expect(Math.max(...driftsMs)).toBeLessThan(1);
});

test("the track lasts at least a minute", () => {
  expect(renderClickTrack(PATTERN, SAMPLE_RATE).length).toBeGreaterThanOrEqual(60 * SAMPLE_RATE);
});

test("the densest pattern is silent for 20 ms before the loop seam", () => {
  const samples = renderClickTrack({ ...PATTERN, bpm: 300, clicksPerBeat: 4 }, SAMPLE_RATE);

  expect(samples.subarray(-0.02 * SAMPLE_RATE).every((sample) => sample === 0)).toBe(true);
});

test("beat 1 is louder than the other beats, which are louder than subdivisions", () => {
  const samples = renderClickTrack({ ...PATTERN, beatsPerBar: 2, clicksPerBeat: 2 }, SAMPLE_RATE);
  const [accent = 0, subdivision = 0, beat = 0] = getClickPeaks(samples, 3);

  expect([accent > beat, beat > subdivision]).toEqual([true, true]);
});

test("without the accent, all beats are equally loud", () => {
  const samples = renderClickTrack({ ...PATTERN, hasAccent: false }, SAMPLE_RATE);

  expect(new Set(getClickPeaks(samples, 4)).size).toBe(1);
});

test.each([19, 301, NaN])("a bpm of %d is refused", (bpm) => {
  expect(() => renderClickTrack({ ...PATTERN, bpm }, SAMPLE_RATE)).toThrow(
    `bpm must be between 20 and 300, received ${bpm}`,
  );
});

describe("renderMetronomeTrack", () => {
  const speedUp = { isEnabled: true, targetBpm: 120, durationMin: 1 };
  const settings = { ...DEFAULT_METRONOME_SETTINGS, bpm: 60, speedUp };

  function getTempos(samples: Int16Array | null): number[] {
    const onsets = findOnsets(samples ?? new Int16Array(), SAMPLE_RATE);
    return onsets
      .slice(1)
      .map((onset, index) => Math.round((60 * SAMPLE_RATE) / (onset - (onsets[index] ?? 0))));
  }

  test("the intro runs from the starting tempo to the target", () => {
    const tempos = getTempos(renderMetronomeTrack(settings).intro);

    expect([tempos[0], tempos.at(-1)]).toEqual([60, 120]);
  });

  test("the intro never slows down", () => {
    const tempos = getTempos(renderMetronomeTrack(settings).intro);

    expect(tempos).toEqual([...tempos].sort((a, b) => a - b));
  });

  test("the loop after a speed-up is at the target tempo", () => {
    expect(new Set(getTempos(renderMetronomeTrack(settings).loop))).toEqual(new Set([120]));
  });

  test("a target below the tempo gives no intro", () => {
    expect(renderMetronomeTrack({ ...settings, bpm: 132 }).intro).toBeNull();
  });
});
