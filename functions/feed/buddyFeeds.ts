import { type Firestore, Timestamp } from "firebase-admin/firestore";

import { fetchBuddy } from "@/functions/buddies/buddyQueries";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseDocument } from "@/functions/shared/documents";
import { postSchema } from "@/types/post";

import { FEED_RETENTION_MS, writePointer, writePostPointer } from "./pointers";
import { writePracticingPointer } from "./practicingBuddies";
import { fetchPracticingNow } from "./practicingNow";

const BACKFILL_POST_COUNT = 10;
/** Nothing bounds the number of an author's posts, and a transaction has a size and a time limit. */
export const POINTER_DELETION_BATCH_SIZE = 500;

/**
 * Adds the recent items of `authorId` to the feed of `ownerId` while they are buddies, and otherwise removes one
 * batch of them. Returns whether the feed is up to date.
 */
function syncFeedBatch(firestore: Firestore, ownerId: string, authorId: string): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const buddy = await fetchBuddy(firestore, ownerId, authorId, transaction);
    const acceptedAt = buddy?.acceptedAt ?? null;

    if (acceptedAt === null) {
      const pointers = await transaction.get(
        firestore
          .collection(`users/${ownerId}/feed`)
          .where("authorId", "==", authorId)
          .limit(POINTER_DELETION_BATCH_SIZE),
      );
      for (const { ref } of pointers.docs) transaction.delete(ref);
      writePracticingPointer(firestore, transaction, { ownerId, authorId }, null);
      return pointers.size < POINTER_DELETION_BATCH_SIZE;
    }

    const [owner, author, practicingNow, recentPosts] = await Promise.all([
      fetchAccount(firestore, ownerId, transaction),
      fetchAccount(firestore, authorId, transaction),
      fetchPracticingNow(firestore, transaction, authorId),
      // A tombstone has no createdAt, so the query never returns one.
      transaction.get(
        firestore
          .collection("posts")
          .where("authorId", "==", authorId)
          .where("createdAt", ">", Timestamp.fromMillis(acceptedAt - FEED_RETENTION_MS))
          .orderBy("createdAt", "desc")
          .limit(BACKFILL_POST_COUNT),
      ),
    ]);
    if (isDeletedAccount(owner) || isDeletedAccount(author)) return true;

    writePointer(firestore, transaction, ownerId, {
      id: `${authorId}_newBuddy`,
      kind: "newBuddy",
      authorId,
      createdAt: acceptedAt,
    });
    for (const snapshot of recentPosts.docs) {
      writePostPointer(firestore, transaction, ownerId, parseDocument(snapshot, postSchema));
    }
    writePracticingPointer(firestore, transaction, { ownerId, authorId }, practicingNow);
    return true;
  });
}

async function syncFeedWithAuthor(
  { firestore }: FunctionDependencies,
  ownerId: string,
  authorId: string,
): Promise<void> {
  let isUpToDate = false;
  while (!isUpToDate) isUpToDate = await syncFeedBatch(firestore, ownerId, authorId);
}

export async function syncBuddyFeeds(
  dependencies: FunctionDependencies,
  [firstUid, secondUid]: [string, string],
): Promise<void> {
  await Promise.all([
    syncFeedWithAuthor(dependencies, firstUid, secondUid),
    syncFeedWithAuthor(dependencies, secondUid, firstUid),
  ]);
}
