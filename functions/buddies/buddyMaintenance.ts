import { FieldPath } from "firebase-admin/firestore";

import { isExpiredRequest, markRemoved } from "@/domain/buddies";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { deleteDocuments, forEachDocument, parseDocument } from "@/functions/shared/documents";
import { fetchProfile } from "@/functions/shared/users";
import { buddySchema } from "@/types/buddy";

import { fetchBuddyList } from "./buddyQueries";
import { changeBuddy } from "./changeBuddy";

function queryBuddies({ firestore }: FunctionDependencies, uid: string) {
  return firestore.collection("buddies").where("userIds", "array-contains", uid);
}

export function expireBuddyRequests(dependencies: FunctionDependencies, now: Date): Promise<void> {
  const dueRequests = dependencies.firestore
    .collection("buddies")
    .where("expiresAt", "<=", now.getTime())
    .orderBy("expiresAt");
  return forEachDocument(dueRequests, (snapshot) =>
    changeBuddy(dependencies, ...parseDocument(snapshot, buddySchema).userIds, (buddy) =>
      buddy !== null && isExpiredRequest(buddy, now) ? markRemoved(buddy) : buddy,
    ),
  );
}

/** Copies the stored profile of `uid` into every buddy list that has an entry for that user. */
export function copyProfileToBuddyLists(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const { firestore } = dependencies;
  const listedBuddies = queryBuddies(dependencies, uid).where("status", "in", [
    "pending",
    "accepted",
    "declined",
  ]);
  return forEachDocument(listedBuddies, async (snapshot) => {
    const { requesterId, addresseeId } = parseDocument(snapshot, buddySchema);
    const ownerId = requesterId === uid ? addresseeId : requesterId;
    await firestore.runTransaction(async (transaction) => {
      const [profile, { entries }] = await Promise.all([
        fetchProfile(firestore, uid, transaction),
        fetchBuddyList(firestore, ownerId, transaction),
      ]);
      if (profile === null || entries[uid] === undefined) return;
      transaction.update(
        firestore.doc(`buddyLists/${ownerId}`),
        new FieldPath("entries", uid, "profile"),
        profile,
      );
    });
  });
}

export function removeAllBuddies(dependencies: FunctionDependencies, uid: string): Promise<void> {
  return forEachDocument(queryBuddies(dependencies, uid), (snapshot) =>
    changeBuddy(dependencies, ...parseDocument(snapshot, buddySchema).userIds, markRemoved),
  );
}

/** Deletes the links and the buddy list of a deleted account. */
export async function purgeBuddies(dependencies: FunctionDependencies, uid: string): Promise<void> {
  await removeAllBuddies(dependencies, uid);
  await deleteDocuments(queryBuddies(dependencies, uid));
  await dependencies.firestore.doc(`buddyLists/${uid}`).delete();
}
