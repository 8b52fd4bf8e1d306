import { isDeepStrictEqual } from "node:util";

import type { Firestore, Transaction } from "firebase-admin/firestore";

import { buildSearchEntry } from "@/domain/discover";
import { fetchAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseDocument, parseOptionalDocument } from "@/functions/shared/documents";
import { fetchProfile, fetchSettings } from "@/functions/shared/users";
import { MAX_CURRENT_PIECE_COUNT, type SearchEntry } from "@/types/discover";
import { pieceSchema, pieceStatsSchema, type PieceWithStats } from "@/types/piece";

/** Bounds the reads for a user whose recent pieces are all private or archived. */
const MAX_SCANNED_PIECE_COUNT = 25;

/** The most recently practiced pieces that are shown to others and not archived. */
async function fetchCurrentPieces(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<PieceWithStats[]> {
  const pieces: PieceWithStats[] = [];
  let query = firestore
    .collection(`users/${uid}/pieceStats`)
    .orderBy("lastPracticedAt", "desc")
    .limit(MAX_CURRENT_PIECE_COUNT);

  for (
    let scannedCount = 0;
    scannedCount < MAX_SCANNED_PIECE_COUNT;
    scannedCount += MAX_CURRENT_PIECE_COUNT
  ) {
    const { docs } = await transaction.get(query);
    const pieceSnapshots = await Promise.all(
      docs.map(({ id }) => transaction.get(firestore.doc(`users/${uid}/pieces/${id}`))),
    );
    for (const [index, statsSnapshot] of docs.entries()) {
      const piece = parseOptionalDocument(pieceSnapshots[index], pieceSchema);
      if (piece?.isShownToOthers && piece.status !== "archived") {
        pieces.push({ ...piece, ...parseDocument(statsSnapshot, pieceStatsSchema) });
      }
    }
    if (pieces.length >= MAX_CURRENT_PIECE_COUNT || docs.length < MAX_CURRENT_PIECE_COUNT) break;
    query = query.startAfter(docs.at(-1));
  }
  return pieces.slice(0, MAX_CURRENT_PIECE_COUNT);
}

/** Null for a user who is not listed. */
async function computeSearchEntry(
  { firestore, clock }: FunctionDependencies,
  transaction: Transaction,
  uid: string,
): Promise<SearchEntry | null> {
  const [account, profile, settings] = await Promise.all([
    fetchAccount(firestore, uid, transaction),
    fetchProfile(firestore, uid, transaction),
    fetchSettings(firestore, uid, transaction),
  ]);
  if (account?.status !== "active" || profile === null || !settings?.isDiscoverable) return null;

  const pieces = await fetchCurrentPieces(firestore, transaction, uid);
  // A session dated in the future would keep its user at the top of every search.
  const practiceTimes = pieces
    .flatMap(({ lastPracticedAt }) => lastPracticedAt ?? [])
    .filter((time) => time <= clock.getNow().getTime());
  return buildSearchEntry(
    { profile, pieces: pieces.map(({ title, composer }) => ({ title, composer })) },
    Math.max(account.createdAt, ...practiceTimes),
  );
}

/** Rebuilds searchIndex/{uid} from its source documents, and writes only a difference. */
export function updateSearchEntry(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const reference = dependencies.firestore.doc(`searchIndex/${uid}`);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const entry = await computeSearchEntry(dependencies, transaction, uid);
    const storedEntry = (await transaction.get(reference)).data() ?? null;
    if (isDeepStrictEqual(entry, storedEntry)) return;
    if (entry === null) transaction.delete(reference);
    else transaction.set(reference, entry);
  });
}
