import { type Firestore, Timestamp, type Transaction } from "firebase-admin/firestore";

import { getSharedTitle } from "@/domain/posts";
import { getPracticingNowExpiry, isUnexpired } from "@/domain/practicingNow";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { fetchSettings } from "@/functions/shared/users";
import { type PracticingNow, practicingNowSchema, type RunStatus } from "@/types/practicingNow";

import { fetchPieces } from "./fetchPieces";

function getReference(firestore: Firestore, uid: string) {
  return firestore.doc(`practicingNow/${uid}`);
}

export async function fetchPracticingNow(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<PracticingNow | null> {
  return parseOptionalDocument(await transaction.get(getReference(firestore, uid)), practicingNowSchema);
}

/** Null when others may not see the run, because it is already saved or `sharesActivity` is off. */
async function fetchSharedFields(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  { sessionId, pieceId }: Pick<RunStatus, "sessionId" | "pieceId">,
): Promise<Pick<PracticingNow, "pieceTitle"> | null> {
  const [settings, session, [piece]] = await Promise.all([
    fetchSettings(firestore, uid, transaction),
    transaction.get(firestore.doc(`users/${uid}/sessions/${sessionId}`)),
    fetchPieces(firestore, transaction, uid, [pieceId]),
  ]);
  return settings?.sharesActivity && !session.exists ? { pieceTitle: getSharedTitle(piece) } : null;
}

export async function updatePracticingNow(
  { firestore, clock }: FunctionDependencies,
  uid: string,
  run: RunStatus | null,
): Promise<void> {
  const reference = getReference(firestore, uid);
  await firestore.runTransaction(async (transaction) => {
    const now = clock.getNow();
    const previous = await fetchPracticingNow(firestore, transaction, uid);
    const sharedFields = run && (await fetchSharedFields(firestore, transaction, uid, run));
    if (run === null || sharedFields === null) return transaction.delete(reference);

    return transaction.set(reference, {
      ...sharedFields,
      sessionId: run.sessionId,
      pieceId: run.pieceId,
      startedAt: previous !== null && isUnexpired(previous, now) ? previous.startedAt : now.getTime(),
      resumedAt: now.getTime(),
      accumulatedSec: run.elapsedSec,
      paused: run.paused,
      expiresAt: Timestamp.fromMillis(getPracticingNowExpiry(run, now)),
    });
  });
}

/** Applies a change of the settings, the piece or the session, as when a run that ended offline is synced. */
export function syncPracticingNow({ firestore }: FunctionDependencies, uid: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const item = await fetchPracticingNow(firestore, transaction, uid);
    if (item === null) return;
    const sharedFields = await fetchSharedFields(firestore, transaction, uid, item);
    if (sharedFields === null) {
      transaction.delete(getReference(firestore, uid));
    } else if (sharedFields.pieceTitle !== item.pieceTitle) {
      transaction.update(getReference(firestore, uid), sharedFields);
    }
  });
}
