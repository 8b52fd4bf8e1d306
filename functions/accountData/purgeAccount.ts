import { purgeBlocks } from "@/functions/blocks/blocks";
import { purgeBuddies } from "@/functions/buddies/buddyMaintenance";
import { purgeFeedData } from "@/functions/feed/purge";
import { purgeModerationData } from "@/functions/moderation/purgeModerationData";
import { purgeRooms } from "@/functions/rooms/roomCleanup";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { deleteDocuments, forEachDocument } from "@/functions/shared/documents";
import { purgeSharedStreaks } from "@/functions/sharedStreaks/sharedStreakMaintenance";
import { purgeThreads } from "@/functions/threads/purgeThreads";

const CONCURRENT_PURGE_COUNT = 5;

/** Collections with one document, and its subcollections, for each uid. */
const COLLECTIONS_KEYED_BY_UID = ["profiles", "searchIndex", "users", "userStats"];
const OWNER_FIELDS_BY_COLLECTION = {
  handles: "uid",
  passkeys: "uid",
  passkeyChallenges: "uid",
  pushTokens: "userId",
};
const FILE_DIRECTORIES = ["avatars", "recordings"];

async function purgeOwnDocuments({ firestore }: FunctionDependencies, uid: string): Promise<void> {
  for (const collectionId of COLLECTIONS_KEYED_BY_UID) {
    await firestore.recursiveDelete(firestore.doc(`${collectionId}/${uid}`));
  }
  for (const [collectionId, field] of Object.entries(OWNER_FIELDS_BY_COLLECTION)) {
    await deleteDocuments(firestore.collection(collectionId).where(field, "==", uid));
  }
}

async function purgeFiles({ bucket }: FunctionDependencies, uid: string): Promise<void> {
  for (const directory of FILE_DIRECTORIES) await bucket.deleteFiles({ prefix: `${directory}/${uid}/` });
}

/** Unlike `deleteUser`, `deleteUsers` accepts a user that an interrupted purge has already deleted. */
async function purgeAuthUser({ auth }: FunctionDependencies, uid: string): Promise<void> {
  const [failure] = (await auth.deleteUsers([uid])).errors;
  if (failure !== undefined) throw new Error(`deleteUsers failed for uid ${uid}`, { cause: failure.error });
}

/** Files precede documents: deleting a recording's document triggers a second deletion of its file. */
const PURGE_STEPS = [
  purgeBuddies,
  purgeSharedStreaks,
  purgeBlocks,
  purgeRooms,
  purgeThreads,
  purgeFeedData,
  purgeModerationData,
  purgeFiles,
  purgeOwnDocuments,
  purgeAuthUser,
];

/**
 * Each step queries for what is left and the queue entry goes last, so the job's next run resumes a purge that
 * failed or timed out.
 */
export async function purgeAccount(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const { firestore } = dependencies;
  for (const runStep of PURGE_STEPS) await runStep(dependencies, uid);
  await firestore
    .batch()
    .delete(firestore.doc(`accounts/${uid}`))
    .delete(firestore.doc(`accountDeletions/${uid}`))
    .commit();
}

export function purgeDeletedAccounts(dependencies: FunctionDependencies, now: Date): Promise<void> {
  const dueDeletions = dependencies.firestore
    .collection("accountDeletions")
    .where("purgeAt", "<=", now.getTime())
    .orderBy("purgeAt");
  return forEachDocument(dueDeletions, ({ id }) => purgeAccount(dependencies, id), CONCURRENT_PURGE_COUNT);
}
