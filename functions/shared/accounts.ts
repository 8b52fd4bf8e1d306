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
