import { millisecondsInDay } from "date-fns/constants";
import { type Firestore, Timestamp, type Transaction } from "firebase-admin/firestore";

import { FEED_RETENTION_DAYS, type FeedPointer } from "@/types/feed";
import type { Post } from "@/types/post";

export const FEED_RETENTION_MS = FEED_RETENTION_DAYS * millisecondsInDay;

export function writePointer(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  { id, ...pointer }: FeedPointer,
  isPermanent = false,
): void {
  transaction.set(firestore.doc(`users/${ownerId}/feed/${id}`), {
    ...pointer,
    // A collection group query cannot filter by document id.
    postId: pointer.kind === "post" ? id : null,
    expiresAt: isPermanent ? null : Timestamp.fromMillis(pointer.createdAt + FEED_RETENTION_MS),
  });
}

/** A win stays in its author's own feed, where the author can always find and delete it. */
export function writePostPointer(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  { id, kind, authorId, createdAt }: Post,
): void {
  const isPermanent = kind === "win" && ownerId === authorId;
  writePointer(firestore, transaction, ownerId, { id, kind: "post", authorId, createdAt }, isPermanent);
}
