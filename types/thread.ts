import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { createTextSchema } from "./text";

/** A group has its creator and up to this many of the creator's buddies. */
export const MAX_GROUP_BUDDY_COUNT = 30;
export const MAX_GROUP_NAME_LENGTH = 40;
/** An unread count stops at this value, which a badge shows as "99+". */
export const MAX_RECENT_MESSAGE_COUNT = 100;

const recentMessageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  sentAt: instantSchema,
  /** The start of the text. Null except for each sender's latest message. */
  excerpt: z.string().nullable(),
});
export type RecentMessage = z.infer<typeof recentMessageSchema>;

/** threads/{id}. The server writes it, and its members can read it. */
export const threadSchema = z.object({
  id: idSchema,
  kind: z.enum(["direct", "group"]),
  /** Empty for a direct thread that a block has closed. */
  memberIds: z.array(idSchema),
  /** The two users of a direct thread, also while it is closed. Empty for a group. */
  pairUserIds: z.array(idSchema),
  /** Null for a direct thread, and after the account of `nameAuthorId` is purged. */
  name: z.string().nullable(),
  nameAuthorId: idSchema.nullable(),
  /** Oldest first. Each member derives a preview and an unread count from it, without the users they hide. */
  recentMessages: z.array(recentMessageSchema),
  /** The time of the latest message. Before the first, the creation time of a group and 0 for a direct thread. */
  updatedAt: instantSchema,
});
export type Thread = z.infer<typeof threadSchema>;

/** users/{uid}/threadReadReceipts/{threadId}. It is private, so nobody learns who has read or muted a thread. */
export const readReceiptSchema = z.object({
  /** The `sentAt` of the latest message that the user has seen, so the phone's clock plays no part. */
  lastReadAt: instantSchema.default(0),
  isMuted: z.boolean().default(false),
});
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export const EMPTY_READ_RECEIPT: ReadReceipt = { lastReadAt: 0, isMuted: false };

export interface InboxEntry {
  thread: Thread;
  receipt: ReadReceipt;
}

export const groupNameFormSchema = z.object({
  name: createTextSchema({ min: 1, max: MAX_GROUP_NAME_LENGTH, tooShortMessage: "Give the group a name." }),
});

export const groupFormSchema = groupNameFormSchema.extend({
  buddyIds: z
    .array(idSchema)
    .min(1, "Pick at least one buddy.")
    .max(MAX_GROUP_BUDDY_COUNT, `Pick up to ${MAX_GROUP_BUDDY_COUNT} buddies.`),
});

const threadKeySchema = z.object({ threadId: idSchema });
export type ThreadKey = z.infer<typeof threadKeySchema>;

export const openDirectThreadContract = {
  name: "openDirectThread",
  input: z.object({ userId: idSchema }),
  output: threadKeySchema,
};

/** Repeating the call with the same `requestId` creates one group. */
export const createGroupContract = {
  name: "createGroup",
  input: groupFormSchema.extend({ requestId: idSchema }),
  output: threadKeySchema,
};
export type CreateGroupInput = z.infer<typeof createGroupContract.input>;

export const renameGroupContract = {
  name: "renameGroup",
  input: groupNameFormSchema.extend(threadKeySchema.shape),
  output: z.null(),
};
export type RenameGroupInput = z.infer<typeof renameGroupContract.input>;

export const leaveGroupContract = { name: "leaveGroup", input: threadKeySchema, output: z.null() };
