import { z } from "zod";

import { createOtherUserContract } from "./buddy";
import { idSchema, instantSchema, localDateSchema } from "./common";

/** sharedStreaks/{pairId}. The server writes it, and its two users can read it. */
export const sharedStreakSchema = z.object({
  userIds: z.tuple([idSchema, idSchema]),
  inviterId: idSchema,
  status: z.enum(["pending", "active", "broken", "ended"]),
  /** The first date that can count. Null until the invitation is accepted. */
  startDate: localDateSchema.nullable(),
  /** The latest date that has ended for both users. `current` covers the dates up to it. */
  resolvedDate: localDateSchema.nullable(),
  /** A broken streak keeps the count that it reached. */
  current: z.int(),
  lastBothDate: localDateSchema.nullable(),
  /** By uid, the dates after `resolvedDate` on which that user has practiced. */
  practicedDates: z.record(z.string(), z.array(localDateSchema)),
  createdAt: instantSchema,
});
export type SharedStreak = z.infer<typeof sharedStreakSchema>;

/** Invites a buddy, accepts that buddy's own invitation, or restarts a broken streak. */
export const startSharedStreakContract = createOtherUserContract("startSharedStreak");
export const acceptSharedStreakContract = createOtherUserContract("acceptSharedStreak");
/** Also cancels or declines an invitation. */
export const endSharedStreakContract = createOtherUserContract("endSharedStreak");
