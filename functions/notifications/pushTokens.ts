import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { fetchDocumentsByValues, parseOptionalDocument } from "@/functions/shared/documents";
import { hashKey } from "@/functions/shared/hash";
import type { Account } from "@/types/account";
import { instantSchema } from "@/types/common";

export const MAX_TOKENS_PER_USER = 5;

/** pushTokens/{hash of the token}. One document per token gives each token one user. */
const pushTokenSchema = z.object({ token: z.string(), userId: z.string(), registeredAt: instantSchema });
type PushToken = z.infer<typeof pushTokenSchema>;

function getTokenReference(firestore: Firestore, token: string) {
  // A token may contain "/" and exceed the maximum length of a document id.
  return firestore.collection("pushTokens").doc(hashKey(token));
}

export function fetchPushTokens(firestore: Firestore, userIds: string[]): Promise<PushToken[]> {
  return fetchDocumentsByValues(
    userIds,
    (userIdGroup) => firestore.collection("pushTokens").where("userId", "in", userIdGroup),
    pushTokenSchema,
  );
}

/** Takes `token` over from any previous user, and drops the caller's oldest tokens beyond the limit. */
export async function registerPushToken(
  { firestore, clock }: FunctionDependencies,
  caller: Account,
  { token }: { token: string },
): Promise<void> {
  const excessTokens = (await fetchPushTokens(firestore, [caller.id]))
    .filter((other) => other.token !== token)
    .sort((first, second) => second.registeredAt - first.registeredAt)
    .slice(MAX_TOKENS_PER_USER - 1);
  const batch = firestore.batch();
  batch.set(getTokenReference(firestore, token), {
    token,
    userId: caller.id,
    registeredAt: clock.getNow().getTime(),
  });
  for (const excess of excessTokens) batch.delete(getTokenReference(firestore, excess.token));
  await batch.commit();
}

/** Does nothing when `token` belongs to another user. */
export async function unregisterPushToken(
  { firestore }: FunctionDependencies,
  caller: Account,
  { token }: { token: string },
): Promise<void> {
  const reference = getTokenReference(firestore, token);
  await firestore.runTransaction(async (transaction) => {
    const stored = parseOptionalDocument(await transaction.get(reference), pushTokenSchema);
    if (stored?.userId === caller.id) transaction.delete(reference);
  });
}
