import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { profileSchema } from "./profile";

export const MAX_BUDDY_COUNT = 500;
export const MAX_BUDDY_REQUESTS_PER_DAY = 30;
/** With the two limits above, this keeps a buddy list far below Firestore's document size limit. */
export const MAX_INCOMING_REQUEST_COUNT = 200;
export const BUDDY_REQUEST_LIFETIME_DAYS = 30;

/** buddies/{pairId}. Only the server reads it, because `status` would reveal a decline to the requester. */
export const buddySchema = z.object({
  userIds: z.tuple([idSchema, idSchema]),
  requesterId: idSchema,
  addresseeId: idSchema,
  /** "withdrawn" is a declined request that was then canceled. Sending it again does not reach the addressee. */
  status: z.enum(["pending", "accepted", "declined", "withdrawn", "removed"]),
  createdAt: instantSchema,
  /** Null unless `status` is "accepted". */
  acceptedAt: instantSchema.nullable(),
  /** When the request expires. Null for "accepted" and "removed". */
  expiresAt: instantSchema.nullable(),
});
export type Buddy = z.infer<typeof buddySchema>;

const buddyListEntrySchema = z.object({
  relation: z.enum(["buddy", "incomingRequest", "sentRequest"]),
  /** A copy, which a trigger keeps current. */
  profile: profileSchema,
  createdAt: instantSchema,
});
export type BuddyListEntry = z.infer<typeof buddyListEntrySchema>;
export type BuddyRelation = BuddyListEntry["relation"];

/**
 * buddyLists/{uid}: one user's view of `buddies`, by the other user's uid, so that the app loads all buddies
 * and requests with one read. The server writes it in the same transaction as buddies/{pairId}.
 */
export const buddyListSchema = z.object({ entries: z.record(z.string(), buddyListEntrySchema) });
export type BuddyList = z.infer<typeof buddyListSchema>;

export const EMPTY_BUDDY_LIST: BuddyList = { entries: {} };

const otherUserInputSchema = z.object({ userId: idSchema });
export type OtherUserInput = z.infer<typeof otherUserInputSchema>;

/** The contract of a callable that acts on one other user and has no result. */
export function createOtherUserContract(name: string) {
  return { name, input: otherUserInputSchema, output: z.null() };
}

export const requestBuddyContract = createOtherUserContract("requestBuddy");
export const cancelBuddyRequestContract = createOtherUserContract("cancelBuddyRequest");
export const acceptBuddyRequestContract = createOtherUserContract("acceptBuddyRequest");
export const declineBuddyRequestContract = createOtherUserContract("declineBuddyRequest");
export const removeBuddyContract = createOtherUserContract("removeBuddy");
