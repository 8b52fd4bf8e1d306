import {
  appendPitchSample,
  getDisplayedFrequencyHz,
  getTraceSegments,
  type PitchSample,
} from "@/domain/tuner/pitchTrace";

/** One reading every 0.5 s. */
function createTrace(readings: (number | null)[]): PitchSample[] {
  return readings.reduce<PitchSample[]>((trace, reading) => appendPitchSample(trace, reading, 0.5), []);
}

test("the trace keeps only the last 8 seconds", () => {
  expect(createTrace(Array(100).fill(440))).toHaveLength(17);
});

test("the last reading is displayed through a short silence", () => {
  expect(getDisplayedFrequencyHz(createTrace([440, null]))).toBe(440);
});

test("no reading is displayed after more than a second of silence", () => {
  expect(getDisplayedFrequencyHz(createTrace([440, null, null, null]))).toBeNull();
});

test("silence and a note change each start a new segment", () => {
  const segments = getTraceSegments(createTrace([440, 441, null, 440, 494]), 440);

  expect(segments.map((segment) => segment.length)).toEqual([2, 1, 1]);
});
