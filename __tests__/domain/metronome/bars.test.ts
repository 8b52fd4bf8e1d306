import { createBeatLocator } from "@/domain/metronome/bars";
import { DEFAULT_METRONOME_SETTINGS } from "@/types/metronome";

const STEADY = { ...DEFAULT_METRONOME_SETTINGS, bpm: 60, beatsPerBar: 3 };
const SPEEDING_UP = { ...STEADY, speedUp: { isEnabled: true, targetBpm: 120, durationMin: 1 } };

test("the beat index returns to 0 at each bar line", () => {
  const locateBeat = createBeatLocator(STEADY);

  expect([0, 1.5, 2.99, 3].map((positionSec) => locateBeat(positionSec).beatIndex)).toEqual([0, 1, 2, 0]);
});

test("during a speed-up the tempo changes only at a bar line", () => {
  const locateBeat = createBeatLocator(SPEEDING_UP);

  expect([2.99, 3].map((positionSec) => locateBeat(positionSec).bpm)).toEqual([60, 63]);
});

test("after a speed-up the tempo stays at the target", () => {
  expect(createBeatLocator(SPEEDING_UP)(3600).bpm).toBe(120);
});
