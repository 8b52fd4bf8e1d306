import type { Firestore, Transaction } from "firebase-admin/firestore";

import { type Account, accountSchema } from "@/types/account";

import { parseOptionalDocument } from "./documents";

/** Null for an account that does not exist. */
export async function fetchAccount(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<Account | null> {
  const reference = firestore.doc(`accounts/${uid}`);
  return parseOptionalDocument(await (transaction?.get(reference) ?? reference.get()), accountSchema);
}

/** A trigger writes nothing for such an account, because the purge may already have passed the document. */
export function isDeletedAccount(account: Account | null): boolean {
  return account === null || account.status === "deleted";
}
