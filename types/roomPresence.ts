import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { serverTimeSchema } from "./serverTime";

export const HEARTBEAT_INTERVAL_MS = 30_000;

const practiceStatusSchema = z.object({
  /** Null without a run, without a piece, and for a piece that is not shown to others. */
  pieceTitle: z.string().nullable(),
  /** The start or latest resume of the run, on the owner's clock. Null without a run. */
  timerStartedAt: instantSchema.nullable(),
  accumulatedSec: z.number(),
  paused: z.boolean(),
});
export type PracticeStatus = z.infer<typeof practiceStatusSchema>;

export const IDLE_STATUS: PracticeStatus = {
  pieceTitle: null,
  timerStartedAt: null,
  accumulatedSec: 0,
  paused: false,
};

/** rooms/{roomId}/presence/{userId}. The server creates and deletes it with the membership; its owner updates it. */
export const roomPresenceSchema = practiceStatusSchema.extend({
  userId: idSchema,
  joinedAt: instantSchema,
  /** The time of the latest write, on the server's clock. */
  heartbeatAt: serverTimeSchema,
  /** The time of the same write, on the owner's clock. */
  sentAt: instantSchema,
});
export type RoomPresence = z.infer<typeof roomPresenceSchema>;
