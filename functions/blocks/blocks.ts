import { FieldValue, type Firestore } from "firebase-admin/firestore";

import { markRemoved } from "@/domain/buddies";
import { fetchBuddyPair, writeBuddy } from "@/functions/buddies/buddyPair";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { forEachDocument, parseDocument } from "@/functions/shared/documents";
import { AppError } from "@/types/appError";
import { type Block, blockSchema, MAX_BLOCK_COUNT } from "@/types/block";

const WITHHELD_NAME = { displayName: "Unavailable musician", handle: null };

function getBlockReference(firestore: Firestore, blockerId: string, blockedId: string) {
  return firestore.doc(`blocks/${blockerId}_${blockedId}`);
}

/** Hides the two users from each other and ends their buddy link and shared streak, in one transaction. */
export function createBlock(
  { firestore, clock }: FunctionDependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const reference = getBlockReference(firestore, blockerId, blockedId);
  return firestore.runTransaction(async (transaction) => {
    const [pair, existingBlock, blockCount] = await Promise.all([
      fetchBuddyPair(firestore, transaction, blockerId, blockedId),
      transaction.get(reference),
      transaction.get(firestore.collection("blocks").where("blockerId", "==", blockerId).count()),
    ]);
    if (existingBlock.exists) return;
    const { account, profile } = pair.other;
    if (profile === null || isDeletedAccount(account)) {
      throw new AppError("notFound", `user ${blockedId} does not exist`);
    }
    if (blockCount.data().count >= MAX_BLOCK_COUNT) {
      throw new AppError("blockLimitReached", `user ${blockerId} has ${MAX_BLOCK_COUNT} blocks`);
    }

    // Blocking back must not reveal a name or handle that the other user has changed since their own block.
    const { displayName, handle } = account?.hiddenUserIds.includes(blockerId) ? WITHHELD_NAME : profile;

    writeBuddy(firestore, transaction, pair, markRemoved(pair.buddy));
    transaction.create(reference, {
      blockerId,
      blockedId,
      displayName,
      handle,
      createdAt: clock.getNow().getTime(),
    } satisfies Block);
    transaction.update(firestore.doc(`accounts/${blockerId}`), {
      hiddenUserIds: FieldValue.arrayUnion(blockedId),
    });
    transaction.update(firestore.doc(`accounts/${blockedId}`), {
      hiddenUserIds: FieldValue.arrayUnion(blockerId),
    });
  });
}

/** The two users stay hidden from each other while the opposite block exists. */
export function deleteBlock(
  { firestore }: FunctionDependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [block, oppositeBlock, blocker, blocked] = await Promise.all([
      transaction.get(getBlockReference(firestore, blockerId, blockedId)),
      transaction.get(getBlockReference(firestore, blockedId, blockerId)),
      fetchAccount(firestore, blockerId, transaction),
      fetchAccount(firestore, blockedId, transaction),
    ]);
    if (!block.exists) return;
    transaction.delete(block.ref);
    if (oppositeBlock.exists) return;
    for (const account of [blocker, blocked]) {
      if (account === null) continue;
      transaction.update(firestore.doc(`accounts/${account.id}`), {
        hiddenUserIds: FieldValue.arrayRemove(blockerId, blockedId),
      });
    }
  });
}

/** Deletes the blocks of a deleted account, in both directions. */
export async function purgeBlocks(dependencies: FunctionDependencies, uid: string): Promise<void> {
  for (const field of ["blockerId", "blockedId"]) {
    await forEachDocument(dependencies.firestore.collection("blocks").where(field, "==", uid), (snapshot) => {
      const { blockerId, blockedId } = parseDocument(snapshot, blockSchema);
      return deleteBlock(dependencies, blockerId, blockedId);
    });
  }
}
