import { getDroneMidiNote, getDroneOctaveRange, renderDroneTrack } from "@/domain/tuner/drone";
import { createPitchDetector } from "@/domain/tuner/pitchDetector";

test.each([65.41, 221, 1975.53])("a drone of %d Hz keeps its pitch across the loop seam", (frequencyHz) => {
  const { loop, sampleRate } = renderDroneTrack(frequencyHz);
  const samples = Float32Array.from([
    ...loop.subarray(-sampleRate / 2),
    ...loop.subarray(0, sampleRate / 15),
  ]);

  const detectedHz = createPitchDetector(sampleRate)(samples) ?? 0;

  expect(Math.abs(1200 * Math.log2(detectedHz / frequencyHz))).toBeLessThan(0.5);
});

test("the step across the loop seam equals the step after it", () => {
  const { loop } = renderDroneTrack(221);
  const [lastSample = 0, firstSample = 0, secondSample = 0] = [loop.at(-1), loop[0], loop[1]];

  expect(firstSample - lastSample).toBe(secondSample - firstSample);
});

test("a written C4 on an instrument in B♭ sounds B♭3", () => {
  expect(getDroneMidiNote({ name: "C", octave: 4 }, "bFlat")).toBe(58);
});

test("a written note below the drone's range moves up an octave", () => {
  expect(getDroneMidiNote({ name: "C", octave: 2 }, "bFlat")).toBe(46);
});

test("the octave range is in written pitch", () => {
  expect(getDroneOctaveRange(58, "bFlat")).toEqual({ min: 3, max: 7 });
});
