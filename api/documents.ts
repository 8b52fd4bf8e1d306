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

export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    createSnapshotObserver(observer, (snapshot: DocumentSnapshot) => parseOptionalDocument(snapshot, schema)),
  );
}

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
