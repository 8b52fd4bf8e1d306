import type { Firestore } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { forEachDocument, parseDocument } from "@/functions/shared/documents";
import { type Thread, threadSchema } from "@/types/thread";

import { leaveGroup } from "./groups";
import { getReceiptReference, getThreadReference, rebuildRecentMessages } from "./threadDocuments";

/** The thread's own document goes last, so a purge that was interrupted finds the thread again. */
async function deleteDirectThread(firestore: Firestore, { id, pairUserIds }: Thread): Promise<void> {
  const reference = getThreadReference(firestore, id);
  await firestore.recursiveDelete(reference.collection("messages"));
  await Promise.all(pairUserIds.map((uid) => getReceiptReference(firestore, id, uid).delete()));
  await reference.delete();
}

/** Includes the groups that the user has left, which only the messages themselves still point to. */
async function deleteGroupMessages(firestore: Firestore, uid: string): Promise<void> {
  const rebuildsByThreadId = new Map<string, Promise<void>>();
  await forEachDocument(
    firestore.collectionGroup("messages").where("senderId", "==", uid),
    async ({ ref }) => {
      const owner = ref.parent.parent;
      // Rooms have a "messages" collection too.
      if (owner?.parent.id !== "threads") return;
      // One rebuild for each thread precedes its deletions, so an interruption leaves no excerpt without a message.
      const rebuild =
        rebuildsByThreadId.get(owner.id) ??
        firestore.runTransaction((transaction) =>
          rebuildRecentMessages(firestore, transaction, owner.id, ({ senderId }) => senderId === uid),
        );
      rebuildsByThreadId.set(owner.id, rebuild);
      await rebuild;
      await ref.delete();
    },
  );
}

/**
 * Deletes the direct threads of a deleted account, and from groups its membership, its messages and the names
 * that it wrote. It can run again after a failure.
 */
export async function purgeThreads(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const { firestore } = dependencies;
  const threads = firestore.collection("threads");
  await forEachDocument(threads.where("pairUserIds", "array-contains", uid), (snapshot) =>
    deleteDirectThread(firestore, parseDocument(snapshot, threadSchema)),
  );
  await deleteGroupMessages(firestore, uid);
  await forEachDocument(threads.where("nameAuthorId", "==", uid), ({ ref }) =>
    ref.update({ name: null, nameAuthorId: null }),
  );
  await forEachDocument(threads.where("memberIds", "array-contains", uid), ({ id }) =>
    leaveGroup(dependencies, uid, id),
  );
}
