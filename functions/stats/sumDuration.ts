import { AggregateField, type Query, type Transaction } from "firebase-admin/firestore";

/** Firestore bills an aggregation as one read for each 1,000 matching sessions. */
export async function fetchTotalDurationSec(sessions: Query, transaction: Transaction): Promise<number> {
  const snapshot = await transaction.get(sessions.aggregate({ totalSec: AggregateField.sum("durationSec") }));
  return snapshot.data().totalSec;
}
