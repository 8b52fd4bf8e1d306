import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getPairId } from "@/domain/pairId";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { type SharedStreak, sharedStreakSchema } from "@/types/sharedStreak";

export async function fetchSharedStreak(
  firestore: Firestore,
  transaction: Transaction,
  pairId: string,
): Promise<SharedStreak | null> {
  const snapshot = await transaction.get(firestore.doc(`sharedStreaks/${pairId}`));
  return parseOptionalDocument(snapshot, sharedStreakSchema);
}

export function writeSharedStreak(
  firestore: Firestore,
  transaction: Transaction,
  streak: SharedStreak,
): void {
  transaction.set(firestore.doc(`sharedStreaks/${getPairId(...streak.userIds)}`), streak);
}

/**
 * sharedStreakSchedules/{pairId} holds `nextCheckAt` for an active streak. It is a server-only document,
 * because that instant would reveal a user's time zone and reminder time to the partner.
 */
export function writeSchedule(
  firestore: Firestore,
  transaction: Transaction,
  pairId: string,
  nextCheckTime: Date | null,
): void {
  const reference = firestore.doc(`sharedStreakSchedules/${pairId}`);
  if (nextCheckTime === null) transaction.delete(reference);
  else transaction.set(reference, { nextCheckAt: nextCheckTime.getTime() });
}

export function writeEndedStreak(
  firestore: Firestore,
  transaction: Transaction,
  streak: SharedStreak | null,
): void {
  if (streak === null || streak.status === "ended") return;
  writeSharedStreak(firestore, transaction, { ...streak, status: "ended", practicedDates: {} });
  writeSchedule(firestore, transaction, getPairId(...streak.userIds), null);
}
