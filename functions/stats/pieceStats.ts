import type { Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { getYear } from "@/domain/period";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { LocalDate } from "@/types/common";
import { pieceStatsSchema } from "@/types/piece";
import { sessionSchema } from "@/types/session";

import { fetchTotalDurationSec } from "./sumDuration";

/** With a subtotal for each year, a save sums one year of the piece's sessions instead of all of them. */
const storedPieceStatsSchema = pieceStatsSchema.extend({
  secondsByYear: z.record(z.string(), z.int()).default({}),
});
type StoredPieceStats = z.infer<typeof storedPieceStatsSchema>;

/** The stats of `pieceId`, with the years of `dates` summed again from the sessions. */
export async function recomputePieceStats(
  firestore: Firestore,
  uid: string,
  { pieceId, dates }: { pieceId: string; dates: LocalDate[] },
  transaction: Transaction,
): Promise<StoredPieceStats> {
  const sessions = firestore.collection(`users/${uid}/sessions`).where("pieceId", "==", pieceId);
  const [statsSnapshot, latestSessions] = await Promise.all([
    transaction.get(firestore.doc(`users/${uid}/pieceStats/${pieceId}`)),
    transaction.get(sessions.orderBy("startedAt", "desc").limit(1)),
  ]);
  const secondsByYear = parseOptionalDocument(statsSnapshot, storedPieceStatsSchema)?.secondsByYear ?? {};
  for (const year of new Set(dates.map(getYear))) {
    secondsByYear[year] = await fetchTotalDurationSec(
      sessions.where("localDate", ">=", `${year}-01-01`).where("localDate", "<=", `${year}-12-31`),
      transaction,
    );
  }
  return {
    id: pieceId,
    totalDurationSec: Object.values(secondsByYear).reduce((totalSec, yearSec) => totalSec + yearSec, 0),
    lastPracticedAt: parseOptionalDocument(latestSessions.docs[0], sessionSchema)?.startedAt ?? null,
    secondsByYear,
  };
}

export function writePieceStats(
  firestore: Firestore,
  uid: string,
  { id, ...fields }: StoredPieceStats,
  transaction: Transaction,
): void {
  const reference = firestore.doc(`users/${uid}/pieceStats/${id}`);
  if (fields.lastPracticedAt === null) transaction.delete(reference);
  else transaction.set(reference, fields);
}
