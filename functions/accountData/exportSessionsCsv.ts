import { stringify } from "csv-stringify/sync";
import { secondsInMinute } from "date-fns/constants";
import { FieldPath, type Firestore } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseDocument, parseOptionalDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { type CsvCursor, EXPORT_CHUNK_SIZE, type ExportChunk } from "@/types/accountData";
import { type Piece, pieceSchema } from "@/types/piece";
import { type Session, sessionSchema } from "@/types/session";

const COLUMN_NAMES = [
  "Date",
  "Started at (UTC)",
  "Minutes",
  "Seconds",
  "Piece",
  "Composer",
  "Goal",
  "Note",
  "Mood",
  "Source",
];

function toRow(session: Session, piece: Piece | undefined) {
  return [
    session.localDate,
    new Date(session.startedAt).toISOString(),
    Math.floor(session.durationSec / secondsInMinute),
    session.durationSec,
    piece?.title,
    piece?.composer,
    session.goal,
    session.note,
    session.mood,
    session.source,
  ];
}

async function fetchSessionPieces(firestore: Firestore, uid: string, sessions: Session[]): Promise<Piece[]> {
  const pieceIds = [...new Set(sessions.flatMap(({ pieceId }) => pieceId ?? []))];
  const snapshots = await Promise.all(pieceIds.map((id) => firestore.doc(`users/${uid}/pieces/${id}`).get()));
  return snapshots.flatMap((snapshot) => parseOptionalDocument(snapshot, pieceSchema) ?? []);
}

/** The next chunk of a CSV file with the caller's sessions, the oldest first. */
export async function exportSessionsCsv(
  { firestore }: FunctionDependencies,
  caller: Account,
  { cursor }: { cursor: CsvCursor | null },
): Promise<ExportChunk<CsvCursor>> {
  const query = firestore
    .collection(`users/${caller.id}/sessions`)
    .orderBy("startedAt")
    .orderBy(FieldPath.documentId())
    .limit(EXPORT_CHUNK_SIZE);
  const { docs } = await (cursor === null ? query : query.startAfter(cursor.startedAt, cursor.id)).get();
  const sessions = docs.map((snapshot) => parseDocument(snapshot, sessionSchema));
  const pieces = await fetchSessionPieces(firestore, caller.id, sessions);
  const rows = sessions.map((session) =>
    toRow(
      session,
      pieces.find(({ id }) => id === session.pieceId),
    ),
  );

  const text = stringify(cursor === null ? [COLUMN_NAMES, ...rows] : rows, {
    // Without a byte order mark, Excel decodes the file in the system's legacy encoding.
    bom: cursor === null,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: "windows",
  });
  const lastSession = sessions[EXPORT_CHUNK_SIZE - 1];
  return { text, nextCursor: lastSession ? { startedAt: lastSession.startedAt, id: lastSession.id } : null };
}
