import { z } from "zod";

import { idSchema, instantSchema, localDateSchema } from "./common";
import { createOptionalTextSchema } from "./text";

export const MIN_SESSION_SEC = 60;
export const MAX_SESSION_SEC = 10 * 60 * 60;
export const MAX_GOAL_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

/** users/{uid}/sessions/{id} */
export const sessionSchema = z.object({
  id: idSchema,
  pieceId: idSchema.nullable(),
  startedAt: instantSchema,
  durationSec: z.int().min(MIN_SESSION_SEC).max(MAX_SESSION_SEC),
  goal: z.string().nullable(),
  note: z.string().nullable(),
  mood: z.int().min(1).max(5).nullable(),
  source: z.enum(["timer", "manual"]),
  /** The id of the Spark that the session started from, which is that Spark's local date. */
  sparkId: idSchema.nullable(),
  /** The date of `startedAt` in the profile's time zone at that instant. It is never recomputed. */
  localDate: localDateSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionInputSchema = sessionSchema.extend({
  goal: createOptionalTextSchema(MAX_GOAL_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
