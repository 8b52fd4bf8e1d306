import { FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";

import { getBuddyRelation } from "@/domain/buddies";
import { getPairId } from "@/domain/pairId";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import type { Buddy, BuddyListEntry } from "@/types/buddy";
import { type Profile, profileSchema } from "@/types/profile";

import { fetchBuddy } from "./buddyQueries";

export interface PairMember {
  uid: string;
  account: Account | null;
  profile: Profile | null;
}

/** What a transaction reads before it changes anything between two users. */
export interface BuddyPair {
  actor: PairMember;
  other: PairMember;
  buddy: Buddy | null;
}

async function fetchPairMember(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<PairMember> {
  const [account, profileSnapshot] = await Promise.all([
    fetchAccount(firestore, uid, transaction),
    transaction.get(firestore.doc(`profiles/${uid}`)),
  ]);
  return { uid, account, profile: parseOptionalDocument(profileSnapshot, profileSchema) };
}

export async function fetchBuddyPair(
  firestore: Firestore,
  transaction: Transaction,
  actorId: string,
  otherId: string,
): Promise<BuddyPair> {
  if (actorId === otherId) throw new AppError("invalidInput", `userId ${otherId} is the caller`);
  const [actor, other, buddy] = await Promise.all([
    fetchPairMember(firestore, transaction, actorId),
    fetchPairMember(firestore, transaction, otherId),
    fetchBuddy(firestore, actorId, otherId, transaction),
  ]);
  return { actor, other, buddy };
}

function getListEntry(buddy: Buddy, ownerId: string, profile: Profile | null): BuddyListEntry | null {
  const relation = getBuddyRelation(buddy, ownerId);
  return relation === null || profile === null ? null : { relation, profile, createdAt: buddy.createdAt };
}

/** The only writer of buddies/{pairId}, so that both buddy lists always agree with it. */
export function writeBuddy(
  firestore: Firestore,
  transaction: Transaction,
  { actor, other, buddy }: BuddyPair,
  nextBuddy: Buddy | null,
): void {
  if (nextBuddy === null || nextBuddy === buddy) return;
  transaction.set(firestore.doc(`buddies/${getPairId(actor.uid, other.uid)}`), nextBuddy);

  for (const [owner, listed] of [
    [actor, other],
    [other, actor],
  ] as const) {
    // Even an identical write has an update time, from which a requester could infer a decline.
    const isUnchanged = getBuddyRelation(buddy, owner.uid) === getBuddyRelation(nextBuddy, owner.uid);
    if (isUnchanged || isDeletedAccount(owner.account)) continue;
    const entry = getListEntry(nextBuddy, owner.uid, listed.profile) ?? FieldValue.delete();
    transaction.set(
      firestore.doc(`buddyLists/${owner.uid}`),
      { entries: { [listed.uid]: entry } },
      { merge: true },
    );
  }
}
