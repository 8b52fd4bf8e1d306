import { millisecondsInMinute } from "date-fns/constants";

import type { FunctionDependencies } from "@/functions/shared/dependencies";

/** Longer than any function's timeout, so no function that saw the account as active writes after the purge. */
export const PURGE_DELAY_MS = 10 * millisecondsInMinute;

/**
 * Ends all access and queues the purge in accountDeletions/{uid}. The status alone stops sign-in and every
 * existing ID token. The disabled Auth user reserves the email address until the purge has finished.
 */
export async function deleteAccount(
  { firestore, auth, clock }: Pick<FunctionDependencies, "firestore" | "auth" | "clock">,
  uid: string,
): Promise<void> {
  await firestore
    .batch()
    .update(firestore.doc(`accounts/${uid}`), { status: "deleted" })
    .set(firestore.doc(`accountDeletions/${uid}`), { purgeAt: clock.getNow().getTime() + PURGE_DELAY_MS })
    .commit();
  await Promise.all([auth.updateUser(uid, { disabled: true }), auth.revokeRefreshTokens(uid)]);
}
