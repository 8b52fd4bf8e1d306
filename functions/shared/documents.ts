import type { DocumentSnapshot, Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { z } from "zod";

const DEFAULT_PAGE_SIZE = 100;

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
