import { millisecondsInDay } from "date-fns/constants";
import {
  type DocumentReference,
  type Firestore,
  Timestamp,
  type Transaction,
} from "firebase-admin/firestore";
import { z } from "zod";

import { parseOptionalDocument } from "@/functions/shared/documents";
import { hashKey } from "@/functions/shared/hash";
import { instantSchema } from "@/types/common";

/**
 * signInCodes/{hash of the email}. The code and the address's limits share one document, so that one
 * transaction enforces them under concurrent calls. A TTL policy on `expiresAt` deletes it.
 */
const signInRecordSchema = z.object({
  /** Null once the code has been used. */
  code: z
    .object({ salt: z.string(), hash: z.string(), validUntil: instantSchema, wrongGuessCount: z.int() })
    .nullable(),
  sendTimes: z.array(instantSchema),
  wrongGuessTimes: z.array(instantSchema),
});
export type SignInRecord = z.infer<typeof signInRecordSchema>;

const EMPTY_RECORD: SignInRecord = { code: null, sendTimes: [], wrongGuessTimes: [] };

export function getSignInRecordReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection("signInCodes").doc(hashKey(email));
}

export async function readSignInRecord(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<SignInRecord> {
  return parseOptionalDocument(await transaction.get(reference), signInRecordSchema) ?? EMPTY_RECORD;
}

export function writeSignInRecord(
  transaction: Transaction,
  reference: DocumentReference,
  record: SignInRecord,
  nowMs: number,
): void {
  // The longest limit counts the wrong guesses of one day.
  transaction.set(reference, { ...record, expiresAt: Timestamp.fromMillis(nowMs + millisecondsInDay) });
}
