import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Query,
  type QuerySnapshot,
} from "firebase/firestore";
import type { z } from "zod";

import { getErrorReason } from "@/types/appError";
import type { Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";

import { awaitRequest, toAppError } from "./errors";

/** Parses the document's fields, plus its id as `id`. A pending server timestamp is null. */
function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

function parseOptionalDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value | null {
  return snapshot.exists() ? parseDocument(snapshot, schema) : null;
}

function parseDocuments<Value>(snapshot: QuerySnapshot, schema: z.ZodType<Value>): Value[] {
  return snapshot.docs.map((document) => parseDocument(document, schema));
}

export async function fetchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseOptionalDocument(await awaitRequest(getDocFromServer(reference)), schema);
}

/** Null for a document that the rules hide, as for one that does not exist. */
export async function fetchVisibleDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return await fetchDocument(reference, schema);
  } catch (error) {
    if (getErrorReason(error) === "permissionDenied") return null;
    throw error;
  }
}

export async function fetchDocuments<Value>(query: Query, schema: z.ZodType<Value>): Promise<Value[]> {
  return parseDocuments(await awaitRequest(getDocsFromServer(query)), schema);
}

// Without metadata changes, a listener is not told when its cached result becomes current or stale.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Value>(
  observer: Observer<Value>,
  parseSnapshot: (snapshot: Snapshot) => Value,
) {
  return {
    next(snapshot: Snapshot) {
      if (snapshot.metadata.fromCache) return observer.onDisconnect?.();
      try {
        observer.onValue(parseSnapshot(snapshot));
      } catch (error) {
        observer.onError(toAppError(error));
      }
    },
    error: (error: unknown) => observer.onError(toAppError(error)),
  };
}

/** Reports the document once the server has accepted any local write to it. */
export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  const { next, error } = createSnapshotObserver(observer, (snapshot: DocumentSnapshot) =>
    parseOptionalDocument(snapshot, schema),
  );
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (!snapshot.metadata.hasPendingWrites) next(snapshot);
    },
    error,
  );
}

/** Reports the query's results, including local writes that the server has not acknowledged yet. */
export function subscribeToQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    createSnapshotObserver(observer, (snapshot: QuerySnapshot) => parseDocuments(snapshot, schema)),
  );
}
