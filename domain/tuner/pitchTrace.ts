import { getNoteReading } from "./note";

export const TRACE_DURATION_SEC = 8;
/** The last reading stays on display this long, so that a breath or a bow change does not blank it. */
const READING_HOLD_SEC = 1;

export interface PitchSample {
  /** Seconds of audio since listening started. */
  timeSec: number;
  frequencyHz: number | null;
}

export interface TracePoint {
  ageSec: number;
  cents: number;
}

/** Appends a sample and drops those older than TRACE_DURATION_SEC. */
export function appendPitchSample(
  trace: PitchSample[],
  frequencyHz: number | null,
  durationSec: number,
): PitchSample[] {
  const timeSec = (trace.at(-1)?.timeSec ?? 0) + durationSec;
  return [
    ...trace.filter((sample) => timeSec - sample.timeSec <= TRACE_DURATION_SEC),
    { timeSec, frequencyHz },
  ];
}

export function getDisplayedFrequencyHz(trace: PitchSample[]): number | null {
  const endSec = trace.at(-1)?.timeSec ?? 0;
  const readings = trace.filter(
    ({ timeSec, frequencyHz }) => frequencyHz !== null && endSec - timeSec <= READING_HOLD_SEC,
  );
  return readings.at(-1)?.frequencyHz ?? null;
}

/** Splits the trace into one line per sustained note; silence and note changes break the line. */
export function getTraceSegments(trace: PitchSample[], referenceHz: number): TracePoint[][] {
  const endSec = trace.at(-1)?.timeSec ?? 0;
  const segments: TracePoint[][] = [];
  let previousMidiNote: number | null = null;
  for (const { timeSec, frequencyHz } of trace) {
    if (frequencyHz === null) {
      previousMidiNote = null;
      continue;
    }
    const { midiNote, cents } = getNoteReading(frequencyHz, referenceHz);
    if (midiNote !== previousMidiNote) segments.push([]);
    segments.at(-1)?.push({ ageSec: endSec - timeSec, cents });
    previousMidiNote = midiNote;
  }
  return segments;
}
