import type { Firestore } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { forEachDocument } from "@/functions/shared/documents";

import { refreshSharedStreak } from "./refreshSharedStreak";

function querySharedStreaks(firestore: Firestore, uid: string) {
  return firestore.collection("sharedStreaks").where("userIds", "array-contains", uid);
}

export function refreshDueSharedStreaks(dependencies: FunctionDependencies, now: Date): Promise<void> {
  const dueSchedules = dependencies.firestore
    .collection("sharedStreakSchedules")
    .where("nextCheckAt", "<=", now.getTime())
    .orderBy("nextCheckAt");
  return forEachDocument(dueSchedules, ({ id }) => refreshSharedStreak(dependencies, id, now));
}

export function refreshUserSharedStreaks(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const { firestore, clock } = dependencies;
  return forEachDocument(
    querySharedStreaks(firestore, uid).where("status", "in", ["active", "broken"]),
    ({ id }) => refreshSharedStreak(dependencies, id, clock.getNow()),
  );
}

/** Deletes the shared streaks of a deleted account. */
export async function purgeSharedStreaks({ firestore }: FunctionDependencies, uid: string): Promise<void> {
  await forEachDocument(querySharedStreaks(firestore, uid), ({ id, ref }) =>
    firestore
      .batch()
      .delete(ref)
      .delete(firestore.doc(`sharedStreakSchedules/${id}`))
      .commit(),
  );
  await firestore.doc(`sharedStreakReminders/${uid}`).delete();
}
