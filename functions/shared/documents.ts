import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from "firebase-admin/firestore";
import type { z } from "zod";

const DEFAULT_PAGE_SIZE = 100;
/** Firestore's limit for the values of an "in" or "array-contains-any" filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** Parses the document's fields, plus its id as `id`. */
export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function parseOptionalDocument<Value>(
  snapshot: DocumentSnapshot | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  return snapshot?.exists ? parseDocument(snapshot, schema) : null;
}

/** Null for a document that does not exist. */
export async function fetchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  transaction?: Transaction,
): Promise<Value | null> {
  return parseOptionalDocument(await (transaction?.get(reference) ?? reference.get()), schema);
}

/** Runs `buildQuery` on groups of `values` that fit one filter. A document can match in several groups. */
export async function fetchDocumentsByValues<Value>(
  values: string[],
  buildQuery: (valueGroup: string[]) => Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const queries: Query[] = [];
  for (let index = 0; index < values.length; index += MAX_FILTER_VALUE_COUNT) {
    queries.push(buildQuery(values.slice(index, index + MAX_FILTER_VALUE_COUNT)));
  }
  const results = await Promise.all(queries.map((query) => query.get()));
  return results.flatMap(({ docs }) => docs.map((snapshot) => parseDocument(snapshot, schema)));
}

/**
 * Runs `processDocument` for each result of `query`, a page at a time. One failure does not hold back the
 * other documents: the failures are thrown together at the end.
 */
export async function forEachDocument(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<void> {
  const errors: unknown[] = [];
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const page = await pageQuery.get();
    for (const result of await Promise.allSettled(page.docs.map((snapshot) => processDocument(snapshot)))) {
      if (result.status === "rejected") errors.push(result.reason);
    }
    if (page.size < pageSize) break;
    pageQuery = query.startAfter(page.docs.at(-1)).limit(pageSize);
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `processDocument failed for ${errors.length} documents, first with ${String(errors[0])}`,
    );
  }
}

export function deleteDocuments(query: Query): Promise<void> {
  return forEachDocument(query, ({ ref }) => ref.delete());
}
