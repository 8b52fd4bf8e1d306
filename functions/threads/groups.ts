import { listBuddyIds } from "@/functions/buddies/buddyQueries";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { AppError } from "@/types/appError";
import type { CreateGroupInput, RenameGroupInput, Thread, ThreadKey } from "@/types/thread";

import { fetchThread, getReceiptReference, getThreadId, getThreadReference } from "./threadDocuments";

function isGroupOf(thread: Thread | null, uid: string): thread is Thread {
  return thread?.kind === "group" && thread.memberIds.includes(uid);
}

export function createGroup(
  { firestore, clock }: FunctionDependencies,
  creatorId: string,
  { requestId, name, buddyIds }: CreateGroupInput,
): Promise<ThreadKey> {
  const threadId = getThreadId(`group/${creatorId}/${requestId}`);
  return firestore.runTransaction(async (transaction) => {
    const [existingThread, allowedIds] = await Promise.all([
      fetchThread(firestore, threadId, transaction),
      listBuddyIds(firestore, creatorId, transaction),
    ]);
    if (existingThread !== null) return { threadId };
    const refusedId = buddyIds.find((uid) => !allowedIds.includes(uid));
    if (refusedId !== undefined) {
      throw new AppError("notBuddies", `user ${refusedId} is not a buddy of the caller`);
    }
    transaction.create(getThreadReference(firestore, threadId), {
      kind: "group",
      memberIds: [creatorId, ...new Set(buddyIds)],
      pairUserIds: [],
      name,
      nameAuthorId: creatorId,
      recentMessages: [],
      updatedAt: clock.getNow().getTime(),
    } satisfies Omit<Thread, "id">);
    return { threadId };
  });
}

/** Any member can rename a group. */
export function renameGroup(
  { firestore }: FunctionDependencies,
  uid: string,
  { threadId, name }: RenameGroupInput,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if (!isGroupOf(await fetchThread(firestore, threadId, transaction), uid)) {
      throw new AppError("notFound", `thread ${threadId} is not a group of the caller`);
    }
    transaction.update(getThreadReference(firestore, threadId), { name, nameAuthorId: uid });
  });
}

/** The user's messages stay, and the last member to leave deletes the group. A repeated call changes nothing. */
export async function leaveGroup(
  { firestore }: FunctionDependencies,
  uid: string,
  threadId: string,
): Promise<void> {
  const reference = getThreadReference(firestore, threadId);
  const isEmpty = await firestore.runTransaction(async (transaction) => {
    const thread = await fetchThread(firestore, threadId, transaction);
    if (thread?.kind !== "group") return false;
    const memberIds = thread.memberIds.filter((memberId) => memberId !== uid);
    if (memberIds.length < thread.memberIds.length) {
      transaction.update(reference, { memberIds });
      transaction.delete(getReceiptReference(firestore, threadId, uid));
    }
    return memberIds.length === 0;
  });
  if (isEmpty) await firestore.recursiveDelete(reference);
}
