import { INT16_FULL_SCALE, MIN_LOOP_SEC, type LoopTrack } from "@/domain/audio/pcm";
import { MAX_DRONE_MIDI_NOTE, MIN_DRONE_MIDI_NOTE, type Transposition } from "@/types/tuner";

import { getConcertMidiNote, getWrittenNote, SEMITONES_PER_OCTAVE, type WrittenNote } from "./note";

const SAMPLE_RATE = 24000;
/** Rounding a block of this length to whole samples changes the pitch by less than 0.1 cent. */
const BLOCK_SEC = 0.5;
/** The upper harmonics make a low drone audible on a phone speaker. The sum is below full scale. */
const HARMONIC_AMPLITUDES = [0.36, 0.24, 0.16, 0.1, 0.06];

/** Renders whole cycles only, so that the block joins itself without a discontinuity. */
function renderBlock(frequencyHz: number): Int16Array {
  const cycleCount = Math.ceil(frequencyHz * BLOCK_SEC);
  const sampleCount = Math.round((cycleCount * SAMPLE_RATE) / frequencyHz);
  return Int16Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * cycleCount * index) / sampleCount;
    const value = HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, harmonicIndex) => sum + amplitude * Math.sin((harmonicIndex + 1) * phase),
      0,
    );
    return INT16_FULL_SCALE * value;
  });
}

export function renderDroneTrack(frequencyHz: number): LoopTrack {
  const block = renderBlock(frequencyHz);
  const blockCount = Math.ceil((MIN_LOOP_SEC * SAMPLE_RATE) / block.length);
  const loop = new Int16Array(blockCount * block.length);
  for (let index = 0; index < blockCount; index++) loop.set(block, index * block.length);
  return { sampleRate: SAMPLE_RATE, intro: null, loop };
}

/** Returns the concert pitch of `note`, moved by an octave when it lies just outside the drone's range. */
export function getDroneMidiNote(note: WrittenNote, transposition: Transposition): number {
  const midiNote = getConcertMidiNote(note, transposition);
  if (midiNote < MIN_DRONE_MIDI_NOTE) return midiNote + SEMITONES_PER_OCTAVE;
  return midiNote > MAX_DRONE_MIDI_NOTE ? midiNote - SEMITONES_PER_OCTAVE : midiNote;
}

/** Returns the written octaves in which the drone can play the pitch class of `midiNote`. */
export function getDroneOctaveRange(
  midiNote: number,
  transposition: Transposition,
): { min: number; max: number } {
  const { octave } = getWrittenNote(midiNote, transposition);
  return {
    min: octave - Math.floor((midiNote - MIN_DRONE_MIDI_NOTE) / SEMITONES_PER_OCTAVE),
    max: octave + Math.floor((MAX_DRONE_MIDI_NOTE - midiNote) / SEMITONES_PER_OCTAVE),
  };
}
