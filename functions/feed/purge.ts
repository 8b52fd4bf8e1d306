import { millisecondsInDay } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { deleteDocuments, forEachDocument } from "@/functions/shared/documents";

import { FEED_RETENTION_MS } from "./pointers";
import { deletePost } from "./removeContent";

/** By then the date of a deleted session card is past, so no session creates that card again. */
const TOMBSTONE_LIFETIME_MS = 3 * millisecondsInDay;

/** Deletes the comments, cheers and pointers of a deleted post. */
export async function purgePostDependents(
  { firestore }: FunctionDependencies,
  postId: string,
): Promise<void> {
  await Promise.all([
    deleteDocuments(firestore.collection(`posts/${postId}/comments`)),
    deleteDocuments(firestore.collection(`posts/${postId}/cheers`)),
    deleteDocuments(firestore.collectionGroup("feed").where("postId", "==", postId)),
  ]);
}

async function purgePost(dependencies: FunctionDependencies, postId: string): Promise<void> {
  await purgePostDependents(dependencies, postId);
  await dependencies.firestore.doc(`posts/${postId}`).delete();
}

export function purgeTombstones(dependencies: FunctionDependencies, now: Date): Promise<void> {
  const dueTombstones = dependencies.firestore
    .collection("posts")
    .where("deletedAt", "<=", now.getTime() - TOMBSTONE_LIFETIME_MS)
    .orderBy("deletedAt");
  return forEachDocument(dueTombstones, ({ id }) => purgePost(dependencies, id));
}

export function expireSessionCards(dependencies: FunctionDependencies, now: Date): Promise<void> {
  const dueCards = dependencies.firestore
    .collection("posts")
    .where("kind", "==", "session")
    .where("createdAt", "<=", Timestamp.fromMillis(now.getTime() - FEED_RETENTION_MS))
    .orderBy("createdAt");
  return forEachDocument(dueCards, ({ id }) => deletePost(dependencies, id));
}

/** Deletes what a deleted account has left in the feed outside users/{uid}. */
export async function purgeFeedData(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const { firestore } = dependencies;
  await forEachDocument(firestore.collection("posts").where("authorId", "==", uid), ({ id }) =>
    purgePost(dependencies, id),
  );
  await Promise.all([
    deleteDocuments(firestore.collectionGroup("comments").where("authorId", "==", uid)),
    deleteDocuments(firestore.collectionGroup("cheers").where("userId", "==", uid)),
    deleteDocuments(firestore.collectionGroup("feed").where("authorId", "==", uid)),
    deleteDocuments(firestore.collectionGroup("practicingBuddies").where("authorId", "==", uid)),
    firestore.doc(`practicingNow/${uid}`).delete(),
  ]);
}
