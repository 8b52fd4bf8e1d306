import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  where,
} from "firebase/firestore";

import { type LocalDate, PAGE_SIZE } from "@/types/common";
import { type Session, sessionSchema } from "@/types/session";

import { fetchDocuments } from "./documents";
import type { FirebaseClients } from "./firebaseClients";

export interface SessionPageRequest {
  /** Only earlier dates are returned. */
  beforeDate: LocalDate;
  /** Null for every session. */
  pieceId: string | null;
  /** The last session of the previous page. */
  cursor: Session | null;
}

/** The sessions that are older than the phone's cache, the newest first. */
export function createHistoryApi({ firestore }: FirebaseClients) {
  function fetchSessions(uid: string, beforeDate: LocalDate, constraints: QueryConstraint[]) {
    const sessions = query(
      collection(firestore, "users", uid, "sessions"),
      where("localDate", "<", beforeDate),
      orderBy("localDate", "desc"),
      orderBy("startedAt", "desc"),
    );
    return fetchDocuments(query(sessions, ...constraints), sessionSchema);
  }

  return {
    /** A page shorter than PAGE_SIZE is the last. */
    fetchSessionPage: (
      uid: string,
      { beforeDate, pieceId, cursor }: SessionPageRequest,
    ): Promise<Session[]> =>
      fetchSessions(uid, beforeDate, [
        ...(pieceId === null ? [] : [where("pieceId", "==", pieceId)]),
        orderBy(documentId(), "desc"),
        ...(cursor === null ? [] : [startAfter(cursor.localDate, cursor.startedAt, cursor.id)]),
        limit(PAGE_SIZE),
      ]),

    /** The piece's latest session that has a note, as a list of at most one. */
    fetchLatestNote: (uid: string, pieceId: string, beforeDate: LocalDate): Promise<Session[]> =>
      fetchSessions(uid, beforeDate, [where("pieceId", "==", pieceId), where("note", ">", ""), limit(1)]),
  };
}
