import type { Firestore, Transaction } from "firebase-admin/firestore";

import { listBuddyEntries } from "@/domain/buddies";
import { getPairId } from "@/domain/pairId";
import { fetchDocument } from "@/functions/shared/documents";
import { type Buddy, type BuddyList, buddyListSchema, buddySchema, EMPTY_BUDDY_LIST } from "@/types/buddy";

export function fetchBuddy(
  firestore: Firestore,
  firstUid: string,
  secondUid: string,
  transaction?: Transaction,
): Promise<Buddy | null> {
  return fetchDocument(firestore.doc(`buddies/${getPairId(firstUid, secondUid)}`), buddySchema, transaction);
}

export async function fetchBuddyList(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<BuddyList> {
  const reference = firestore.doc(`buddyLists/${uid}`);
  return (await fetchDocument(reference, buddyListSchema, transaction)) ?? EMPTY_BUDDY_LIST;
}

/** A block removes the link in its own transaction, so buddies never have a block between them. */
export async function areBuddies(
  firestore: Firestore,
  firstUid: string,
  secondUid: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (await fetchBuddy(firestore, firstUid, secondUid, transaction))?.status === "accepted";
}

/** Costs one read for any number of buddies. */
export async function listBuddyIds(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<string[]> {
  const buddyList = await fetchBuddyList(firestore, uid, transaction);
  return listBuddyEntries(buddyList, "buddy").map(({ profile }) => profile.id);
}
