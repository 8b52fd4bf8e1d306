import { getBarHeights, resampleLevels, toLevel } from "@/domain/waveform";

test.each([
  [3, 100],
  [0, 100],
  [-40, 10],
  [-160, 0],
  [-Infinity, 0],
])("%d dBFS is level %d", (decibels, expectedLevel) => {
  expect(toLevel(decibels)).toBe(expectedLevel);
});

test("resampling keeps the peak of each interval", () => {
  expect(resampleLevels([1, 9, 2, 3, 8, 4], 2)).toEqual([9, 8]);
});

test("resampling stretches too few levels", () => {
  expect(resampleLevels([1, 9], 4)).toEqual([1, 1, 9, 9]);
});

test("the loudest bar has the full height", () => {
  expect(getBarHeights([20, 40], 2)).toEqual([0.5, 1]);
});

test("the noise of a silent room stays low", () => {
  expect(getBarHeights([1, 2], 2)).toEqual([0.05, 0.1]);
});

test("a video, which has no levels, has flat bars", () => {
  expect(getBarHeights([], 3)).toEqual([0, 0, 0]);
});
