import { z } from "zod";

import { idSchema, instantSchema, localDateSchema } from "./common";
import { MAX_GOAL_LENGTH } from "./session";
import { minutesFieldSchema } from "./sessionForm";
import { createOptionalTextSchema } from "./text";

const timerSetupSchema = z.object({
  pieceId: idSchema.nullable(),
  goal: createOptionalTextSchema(MAX_GOAL_LENGTH),
  targetMin: z.int().positive().nullable(),
  sparkId: idSchema.nullable(),
});
export type TimerSetup = z.infer<typeof timerSetupSchema>;

export const EMPTY_TIMER_SETUP: TimerSetup = { pieceId: null, goal: null, targetMin: null, sparkId: null };

export const timerSetupFormSchema = timerSetupSchema
  .pick({ goal: true })
  .extend({ targetMin: minutesFieldSchema.nullable() });

const timerRunSchema = z.object({
  /** Fixed at the start, so that saving the run twice writes one session. */
  sessionId: idSchema,
  startedAt: instantSchema,
  /** The date of `startedAt` in the profile's time zone at that instant. */
  localDate: localDateSchema,
  /** The instant of the start or of the latest resume. */
  resumedAt: instantSchema,
  /** The time counted before `resumedAt`, or all of it while paused. It keeps fractions of a second. */
  accumulatedSec: z.number().nonnegative(),
  paused: z.boolean(),
});
export type TimerRun = z.infer<typeof timerRunSchema>;

/** The runs from Start to Reset. "Next piece" makes it more than one. */
const timerSeriesSchema = z.object({
  /** The sessions saved so far, oldest first. */
  sessionIds: z.array(idSchema),
  /** The badges that the user had at Start. The summary announces any other. */
  initialBadgeCodes: z.array(z.string()),
});

export const timerStateSchema = z.object({
  /** Describes `run`, or else the next run. */
  setup: timerSetupSchema,
  run: timerRunSchema.nullable(),
  /** It outlasts `run` until the user dismisses the summary. */
  series: timerSeriesSchema,
});
export type TimerState = z.infer<typeof timerStateSchema>;

export const EMPTY_TIMER_SERIES: TimerState["series"] = { sessionIds: [], initialBadgeCodes: [] };
