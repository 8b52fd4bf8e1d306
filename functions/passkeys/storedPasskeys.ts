import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseDocument, parseOptionalDocument } from "@/functions/shared/documents";
import { hashKey } from "@/functions/shared/hash";
import type { Account } from "@/types/account";
import { type Passkey, passkeySchema } from "@/types/passkey";

/** passkeys/{hash of credentialId}. A credential id can be longer than a document id. */
export const storedPasskeySchema = passkeySchema.extend({
  uid: z.string(),
  credentialId: z.string(),
  /** The COSE key, in base64url. */
  publicKey: z.string(),
  counter: z.int(),
});
export type StoredPasskey = z.infer<typeof storedPasskeySchema>;

export function getPasskeyReference(firestore: Firestore, credentialId: string): DocumentReference {
  return firestore.collection("passkeys").doc(hashKey(credentialId));
}

export async function fetchPasskeys(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<StoredPasskey[]> {
  const query = firestore.collection("passkeys").where("uid", "==", uid);
  const { docs } = await (transaction?.get(query) ?? query.get());
  return docs.map((snapshot) => parseDocument(snapshot, storedPasskeySchema));
}

/** The newest first. */
export async function listPasskeys({ firestore }: FunctionDependencies, caller: Account): Promise<Passkey[]> {
  const passkeys = await fetchPasskeys(firestore, caller.id);
  return passkeys.sort((first, second) => second.createdAt - first.createdAt);
}

/** It does nothing for a passkey that is not the caller's, so a repeated call succeeds. */
export async function removePasskey(
  { firestore }: FunctionDependencies,
  caller: Account,
  { passkeyId }: { passkeyId: string },
): Promise<void> {
  const reference = firestore.doc(`passkeys/${passkeyId}`);
  const passkey = parseOptionalDocument(await reference.get(), storedPasskeySchema);
  if (passkey?.uid === caller.id) await reference.delete();
}
