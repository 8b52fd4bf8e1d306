import { getPairId } from "@/domain/pairId";
import { areBuddies } from "@/functions/buddies/buddyQueries";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { AppError } from "@/types/appError";
import type { Thread, ThreadKey } from "@/types/thread";

import { fetchThread, getThreadId, getThreadReference } from "./threadDocuments";

function getDirectThreadId(firstUid: string, secondUid: string): string {
  return getThreadId(`direct/${getPairId(firstUid, secondUid)}`);
}

/** Creates the one thread of two buddies, or reopens it when a block has closed it. */
export function openDirectThread(
  { firestore }: FunctionDependencies,
  callerId: string,
  buddyId: string,
): Promise<ThreadKey> {
  const threadId = getDirectThreadId(callerId, buddyId);
  const reference = getThreadReference(firestore, threadId);
  const memberIds = [callerId, buddyId];
  return firestore.runTransaction(async (transaction) => {
    if (!(await areBuddies(firestore, callerId, buddyId, transaction))) {
      throw new AppError("notBuddies", `user ${buddyId} is not a buddy of the caller`);
    }
    const thread = await fetchThread(firestore, threadId, transaction);
    if (thread === null) {
      transaction.create(reference, {
        kind: "direct",
        memberIds,
        pairUserIds: memberIds,
        name: null,
        nameAuthorId: null,
        recentMessages: [],
        updatedAt: 0,
      } satisfies Omit<Thread, "id">);
    } else if (thread.memberIds.length === 0) {
      transaction.update(reference, { memberIds });
    }
    return { threadId };
  });
}

/** Takes the thread from both users after a block. It stays closed after an unblock. */
export function closeDirectThread(
  { firestore }: FunctionDependencies,
  firstUid: string,
  secondUid: string,
): Promise<void> {
  const threadId = getDirectThreadId(firstUid, secondUid);
  return firestore.runTransaction(async (transaction) => {
    const [thread, isLinked] = await Promise.all([
      fetchThread(firestore, threadId, transaction),
      areBuddies(firestore, firstUid, secondUid, transaction),
    ]);
    // A late delivery can find the two users buddies again.
    if (thread === null || isLinked) return;
    transaction.update(getThreadReference(firestore, threadId), { memberIds: [] });
  });
}
