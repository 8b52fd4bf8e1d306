import type { Transposition } from "@/types/tuner";

const A4_MIDI_NOTE = 69;
export const SEMITONES_PER_OCTAVE = 12;
export const IN_TUNE_CENTS = 5;
export const MAX_DEVIATION_CENTS = 50;

export const NOTE_NAMES = ["C", "C♯", "D", "E♭", "E", "F", "F♯", "G", "G♯", "A", "B♭", "B"];

/** Written pitch minus concert pitch: a clarinet in B♭ or A, an alto saxophone in E♭, a horn in F. */
const WRITTEN_OFFSET_SEMITONES: Record<Transposition, number> = {
  concert: 0,
  bFlat: 2,
  eFlat: 9,
  f: 7,
  a: 3,
};

export interface NoteReading {
  midiNote: number;
  octave: number;
  /** Deviation from `midiNote`, from -50 to 50. */
  cents: number;
}

export interface WrittenNote {
  name: string;
  octave: number;
}

function getOctave(midiNote: number): number {
  return Math.floor(midiNote / SEMITONES_PER_OCTAVE) - 1;
}

/** Returns the nearest equal-tempered note at concert pitch, with A4 at `referenceHz`. */
export function getNoteReading(frequencyHz: number, referenceHz: number): NoteReading {
  const exactNote = A4_MIDI_NOTE + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / referenceHz);
  if (!Number.isFinite(exactNote) || frequencyHz <= 0) {
    throw new RangeError(
      `frequencyHz and referenceHz must be positive, received ${frequencyHz} and ${referenceHz}`,
    );
  }
  const midiNote = Math.round(exactNote);
  return { midiNote, octave: getOctave(midiNote), cents: 100 * (exactNote - midiNote) };
}

export function getNoteFrequencyHz(midiNote: number, referenceHz: number): number {
  return referenceHz * 2 ** ((midiNote - A4_MIDI_NOTE) / SEMITONES_PER_OCTAVE);
}

export function getWrittenNote(concertMidiNote: number, transposition: Transposition): WrittenNote {
  const midiNote = concertMidiNote + WRITTEN_OFFSET_SEMITONES[transposition];
  const name = NOTE_NAMES[midiNote % SEMITONES_PER_OCTAVE];
  if (name === undefined) {
    throw new RangeError(`concertMidiNote must be a non-negative integer, received ${concertMidiNote}`);
  }
  return { name, octave: getOctave(midiNote) };
}

export function getConcertMidiNote({ name, octave }: WrittenNote, transposition: Transposition): number {
  return (
    (octave + 1) * SEMITONES_PER_OCTAVE + NOTE_NAMES.indexOf(name) - WRITTEN_OFFSET_SEMITONES[transposition]
  );
}

/** Compares the rounded deviation, so that the verdict agrees with the displayed figure. */
export function isInTune(cents: number): boolean {
  return Math.abs(Math.round(cents)) <= IN_TUNE_CENTS;
}
