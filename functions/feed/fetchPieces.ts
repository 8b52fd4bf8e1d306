import type { Firestore, Transaction } from "firebase-admin/firestore";

import { parseOptionalDocument } from "@/functions/shared/documents";
import { type Piece, pieceSchema } from "@/types/piece";

/** The pieces that exist among `pieceIds`. */
export async function fetchPieces(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  pieceIds: (string | null)[],
): Promise<Piece[]> {
  const references = [...new Set(pieceIds)].flatMap((pieceId) =>
    pieceId === null ? [] : firestore.doc(`users/${uid}/pieces/${pieceId}`),
  );
  if (references.length === 0) return [];
  const snapshots = await transaction.getAll(...references);
  return snapshots.flatMap((snapshot) => parseOptionalDocument(snapshot, pieceSchema) ?? []);
}
