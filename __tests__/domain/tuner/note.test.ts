import { getNoteReading, getWrittenNote, isInTune } from "@/domain/tuner/note";

test("440 Hz with A4 = 442 Hz is A4, 7.9 cents flat", () => {
  expect(getNoteReading(440, 442)).toEqual({ midiNote: 69, octave: 4, cents: expect.closeTo(-7.9, 1) });
});

test("the octave number changes between B and C", () => {
  expect([getNoteReading(246.94, 440).octave, getNoteReading(261.63, 440).octave]).toEqual([3, 4]);
});

test.each([
  ["concert", "B♭", 3],
  ["bFlat", "C", 4],
  ["eFlat", "G", 4],
  ["f", "F", 4],
  ["a", "C♯", 4],
] as const)("233.08 Hz with transposition %s is written %s%i", (transposition, name, octave) => {
  expect(getWrittenNote(getNoteReading(233.08, 440).midiNote, transposition)).toEqual({ name, octave });
});

test("a deviation that displays as 5 cents is in tune, and one that displays as 6 is not", () => {
  expect([isInTune(5.4), isInTune(-5.6)]).toEqual([true, false]);
});

test.each([0, -440, NaN])("a frequency of %d is refused", (frequencyHz) => {
  expect(() => getNoteReading(frequencyHz, 440)).toThrow(RangeError);
});
