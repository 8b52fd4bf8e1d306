import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { serverTimeSchema } from "./serverTime";
import { MAX_SESSION_SEC } from "./session";

/** practicingNow/{id}, where `id` is the uid. The server writes it, and the user's buddies read it. */
export const practicingNowSchema = z.object({
  id: idSchema,
  /** The id under which the run will be saved. */
  sessionId: idSchema,
  pieceId: idSchema.nullable(),
  /** Null without a piece, and for one that is not shown to others. */
  pieceTitle: z.string().nullable(),
  /** When the item appeared. A pause or the next piece does not change it. */
  startedAt: instantSchema,
  resumedAt: instantSchema,
  accumulatedSec: z.number(),
  paused: z.boolean(),
  /** Readers hide the item from this instant, and a TTL policy deletes it later. */
  expiresAt: serverTimeSchema,
});
export type PracticingNow = z.infer<typeof practicingNowSchema>;

/** It carries no instant, so a wrong clock on the phone cannot reach other users. */
const runStatusSchema = z.object({
  sessionId: idSchema,
  pieceId: idSchema.nullable(),
  elapsedSec: z.int().min(0).max(MAX_SESSION_SEC),
  paused: z.boolean(),
});
export type RunStatus = z.infer<typeof runStatusSchema>;

export const updatePracticingNowContract = {
  name: "updatePracticingNow",
  /** A null `run` means that the timer has stopped. */
  input: z.object({ run: runStatusSchema.nullable() }),
  output: z.null(),
};
