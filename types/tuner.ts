import { z } from "zod";

export const MIN_REFERENCE_HZ = 415;
export const MAX_REFERENCE_HZ = 466;
/** C2 to B6, at concert pitch. */
export const MIN_DRONE_MIDI_NOTE = 36;
export const MAX_DRONE_MIDI_NOTE = 95;

const TRANSPOSITIONS = ["concert", "bFlat", "eFlat", "f", "a"] as const;
export type Transposition = (typeof TRANSPOSITIONS)[number];

export const tunerSettingsSchema = z.object({
  referenceHz: z.int().min(MIN_REFERENCE_HZ).max(MAX_REFERENCE_HZ),
  transposition: z.enum(TRANSPOSITIONS),
  droneMidiNote: z.int().min(MIN_DRONE_MIDI_NOTE).max(MAX_DRONE_MIDI_NOTE),
});
export type TunerSettings = z.infer<typeof tunerSettingsSchema>;

export const DEFAULT_TUNER_SETTINGS: TunerSettings = {
  referenceHz: 440,
  transposition: "concert",
  droneMidiNote: 57,
};
