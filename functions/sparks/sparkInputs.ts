import type { Firestore } from "firebase-admin/firestore";

import { generateSpark, selectSparkType, type SparkRequest } from "@/domain/spark/generateSpark";
import { parseDocument, parseOptionalDocument } from "@/functions/shared/documents";
import { pieceSchema, pieceStatsSchema, type PieceWithStats } from "@/types/piece";
import type { Spark } from "@/types/spark";

/** One job serves every user, so one very large library must not exhaust its memory or its timeout. */
export const MAX_SPARK_PIECE_COUNT = 200;

async function fetchUnarchivedPieces(firestore: Firestore, uid: string): Promise<PieceWithStats[]> {
  const { docs } = await firestore
    .collection(`users/${uid}/pieces`)
    .where("status", "!=", "archived")
    .limit(MAX_SPARK_PIECE_COUNT)
    .get();
  if (docs.length === 0) return [];
  const statsSnapshots = await firestore.getAll(
    ...docs.map(({ id }) => firestore.doc(`users/${uid}/pieceStats/${id}`)),
  );
  return docs.map((snapshot, index) => ({
    totalDurationSec: 0,
    lastPracticedAt: null,
    ...parseOptionalDocument(statsSnapshots[index], pieceStatsSchema),
    ...parseDocument(snapshot, pieceSchema),
  }));
}

/** Reads the user's pieces only for a repertoire Spark. */
export async function buildSpark(firestore: Firestore, request: SparkRequest): Promise<Spark> {
  const needsPieces = selectSparkType(request) === "repertoire";
  return generateSpark(
    request,
    needsPieces ? await fetchUnarchivedPieces(firestore, request.profile.id) : [],
  );
}
