import { appendTap, getTappedBpm, getTempoName, rotateDial } from "@/domain/metronome/tempo";

function measureTaps(times: number[]): number | null {
  return getTappedBpm(times.reduce<number[]>(appendTap, []));
}

test("one tap gives no tempo", () => {
  expect(measureTaps([1000])).toBeNull();
});

test("two taps give a tempo", () => {
  expect(measureTaps([1000, 1500])).toBe(120);
});

test("one late tap does not change the tempo", () => {
  expect(measureTaps([0, 500, 1000, 1900, 2400])).toBe(120);
});

test("only the last four intervals count", () => {
  expect(measureTaps([0, 1000, 2000, 3000, 4000, 4500, 5000, 5500])).toBe(120);
});

test("a pause of more than 3.5 s starts a new series", () => {
  expect(measureTaps([0, 500, 1000, 4501])).toBeNull();
});

test("a clock set back starts a new series", () => {
  expect(measureTaps([5000, 5500, 100])).toBeNull();
});

test("the tapped tempo is limited to 20–300 BPM", () => {
  expect([measureTaps([0, 3400]), measureTaps([0, 50])]).toEqual([20, 300]);
});

test.each([
  [20, "Grave"],
  [72, "Adagio"],
  [120, "Allegro"],
  [300, "Prestissimo"],
])("%i BPM is %s", (bpm, name) => {
  expect(getTempoName(bpm)).toBe(name);
});

test("a rotation across the angle's discontinuity is a small step", () => {
  expect(rotateDial(100, -1.98 * Math.PI)).toBeCloseTo(103);
});

test("the dial stops at 300 BPM instead of wrapping", () => {
  expect(rotateDial(290, Math.PI / 2)).toBe(300);
});
