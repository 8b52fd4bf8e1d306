import { FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";

import { getBuddyRelation } from "@/domain/buddies";
import { getPairId } from "@/domain/pairId";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import { fetchProfile } from "@/functions/shared/users";
import { fetchSharedStreak, writeEndedStreak } from "@/functions/sharedStreaks/sharedStreakDocuments";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import type { Buddy, BuddyListEntry } from "@/types/buddy";
import type { Profile } from "@/types/profile";
import type { SharedStreak } from "@/types/sharedStreak";

import { fetchBuddy } from "./buddyQueries";

interface PairMember {
  uid: string;
  account: Account | null;
  profile: Profile | null;
}

/** What a transaction reads before it changes anything between two users. */
export interface BuddyPair {
  actor: PairMember;
  other: PairMember;
  buddy: Buddy | null;
  sharedStreak: SharedStreak | null;
}

async function fetchPairMember(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<PairMember> {
  const [account, profile] = await Promise.all([
    fetchAccount(firestore, uid, transaction),
    fetchProfile(firestore, uid, transaction),
  ]);
  return { uid, account, profile };
}

export async function fetchBuddyPair(
  firestore: Firestore,
  transaction: Transaction,
  actorId: string,
  otherId: string,
): Promise<BuddyPair> {
  if (actorId === otherId) throw new AppError("invalidInput", `userId ${otherId} is the caller`);
  const [actor, other, buddy, sharedStreak] = await Promise.all([
    fetchPairMember(firestore, transaction, actorId),
    fetchPairMember(firestore, transaction, otherId),
    fetchBuddy(firestore, actorId, otherId, transaction),
    fetchSharedStreak(firestore, transaction, getPairId(actorId, otherId)),
  ]);
  return { actor, other, buddy, sharedStreak };
}

function getListEntry(buddy: Buddy, ownerId: string, profile: Profile | null): BuddyListEntry | null {
  const relation = getBuddyRelation(buddy, ownerId);
  return relation === null || profile === null ? null : { relation, profile, createdAt: buddy.createdAt };
}

/** The only writer of buddies/{pairId}, so that both buddy lists and the shared streak always agree with it. */
export function writeBuddy(
  firestore: Firestore,
  transaction: Transaction,
  { actor, other, buddy, sharedStreak }: BuddyPair,
  nextBuddy: Buddy | null,
): void {
  if (nextBuddy === null || nextBuddy === buddy) return;
  transaction.set(firestore.doc(`buddies/${getPairId(actor.uid, other.uid)}`), nextBuddy);
  if (nextBuddy.status === "removed") writeEndedStreak(firestore, transaction, sharedStreak);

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
