import type { Firestore, Transaction } from "firebase-admin/firestore";

import { type Account, accountSchema } from "@/types/account";

import { fetchDocument } from "./documents";

/** Null for an account that does not exist. */
export function fetchAccount(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<Account | null> {
  return fetchDocument(firestore.doc(`accounts/${uid}`), accountSchema, transaction);
}

/** A trigger writes nothing for such an account, because the purge may already have passed the document. */
export function isDeletedAccount(account: Account | null): boolean {
  return account === null || account.status === "deleted";
}

/** The server's counterpart of `canViewUser` in the security rules. */
export async function canViewUser(firestore: Firestore, viewer: Account, uid: string): Promise<boolean> {
  return !viewer.hiddenUserIds.includes(uid) && (await fetchAccount(firestore, uid))?.status === "active";
}
