import { z } from "zod";

export const MIN_BPM = 20;
export const MAX_BPM = 300;
export const MIN_BEATS_PER_BAR = 1;
export const MAX_BEATS_PER_BAR = 12;
export const MAX_CLICKS_PER_BEAT = 4;
export const MIN_SPEED_UP_MIN = 1;
/** Bounds the size of the rendered audio. */
export const MAX_SPEED_UP_MIN = 10;

export const bpmSchema = z.int().min(MIN_BPM).max(MAX_BPM);

const speedUpSchema = z.object({
  isEnabled: z.boolean(),
  targetBpm: bpmSchema,
  durationMin: z.int().min(MIN_SPEED_UP_MIN).max(MAX_SPEED_UP_MIN),
});
export type SpeedUp = z.infer<typeof speedUpSchema>;

export const metronomeSettingsSchema = z.object({
  bpm: bpmSchema,
  beatsPerBar: z.int().min(MIN_BEATS_PER_BAR).max(MAX_BEATS_PER_BAR),
  clicksPerBeat: z.int().min(1).max(MAX_CLICKS_PER_BEAT),
  hasAccent: z.boolean(),
  speedUp: speedUpSchema,
});
export type MetronomeSettings = z.infer<typeof metronomeSettingsSchema>;
export type ClickPattern = Omit<MetronomeSettings, "speedUp">;

export const DEFAULT_METRONOME_SETTINGS: MetronomeSettings = {
  bpm: 72,
  beatsPerBar: 4,
  clicksPerBeat: 1,
  hasAccent: true,
  speedUp: { isEnabled: false, targetBpm: 96, durationMin: 3 },
};
