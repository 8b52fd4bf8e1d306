import { millisecondsInMinute } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";
import { z } from "zod";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";

export const CHALLENGE_LIFETIME_MS = 5 * millisecondsInMinute;

/**
 * passkeyChallenges/{challenge}. `uid` is the registering user, or null for a sign-in. A TTL policy on
 * `expiresAt` deletes an unused one.
 */
const storedChallengeSchema = z.object({ uid: z.string().nullable(), expiresAt: z.instanceof(Timestamp) });

export async function storeChallenge(
  { firestore, clock }: FunctionDependencies,
  challenge: string,
  uid: string | null,
): Promise<void> {
  const expiresAt = Timestamp.fromMillis(clock.getNow().getTime() + CHALLENGE_LIFETIME_MS);
  await firestore.doc(`passkeyChallenges/${challenge}`).create({ uid, expiresAt });
}

/** Whether `challenge` was issued for `uid` and has not expired. It is true at most once for each challenge. */
export function consumeChallenge(
  { firestore, clock }: FunctionDependencies,
  challenge: string,
  uid: string | null,
): Promise<boolean> {
  const reference = firestore.doc(`passkeyChallenges/${challenge}`);
  return firestore.runTransaction(async (transaction) => {
    const stored = parseOptionalDocument(await transaction.get(reference), storedChallengeSchema);
    if (stored === null || stored.uid !== uid) return false;
    transaction.delete(reference);
    return stored.expiresAt.toMillis() > clock.getNow().getTime();
  });
}
