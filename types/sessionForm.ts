import { z } from "zod";

import { idSchema } from "./common";
import { MAX_SESSION_SEC, sessionInputSchema } from "./session";

const MAX_SESSION_MIN = MAX_SESSION_SEC / 60;
const MINUTES_MESSAGE = `Enter a whole number of minutes from 1 to ${MAX_SESSION_MIN}.`;

/** Parses the text of a minutes field. */
export const minutesFieldSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, MINUTES_MESSAGE)
  .transform(Number)
  .pipe(z.number(MINUTES_MESSAGE).min(1, MINUTES_MESSAGE).max(MAX_SESSION_MIN, MINUTES_MESSAGE));

/** The fields that a user enters for a session, in Quick log and when editing one. */
export const sessionFormSchema = sessionInputSchema
  .pick({ localDate: true, pieceId: true, note: true, mood: true })
  .extend({ minutes: minutesFieldSchema });
export type SessionFormValues = z.input<typeof sessionFormSchema>;
export type SessionEntry = z.output<typeof sessionFormSchema>;

/** The timer's summary. `corrections` has an entry for each run long enough to question. */
export const summaryFormSchema = sessionInputSchema.pick({ note: true, mood: true }).extend({
  corrections: z.array(z.object({ sessionId: idSchema, minutes: minutesFieldSchema })),
});
export type SummaryFormValues = z.input<typeof summaryFormSchema>;
export type SummaryEntry = z.output<typeof summaryFormSchema>;
