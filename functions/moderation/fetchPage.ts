import { FieldPath, type OrderByDirection, type Query } from "firebase-admin/firestore";
import type { z } from "zod";

import { parseDocument } from "@/functions/shared/documents";
import type { PageInput } from "@/types/moderation";

/** One page of `query` by `createdAt`. The cursor holds values, so it outlasts the document that it came from. */
export async function fetchPage<Item extends { id: string; createdAt: number }>(
  query: Query,
  direction: OrderByDirection,
  schema: z.ZodType<Item>,
  { limit, cursor }: PageInput,
): Promise<{ items: Item[]; nextCursor: string | null }> {
  let pageQuery = query.orderBy("createdAt", direction).orderBy(FieldPath.documentId(), direction);
  if (cursor !== null) {
    const [createdAt, id] = cursor.split(".");
    pageQuery = pageQuery.startAfter(Number(createdAt), id);
  }
  const { docs } = await pageQuery.limit(limit).get();
  const items = docs.map((snapshot) => parseDocument(snapshot, schema));
  const lastItem = items[limit - 1];
  return { items, nextCursor: lastItem ? `${lastItem.createdAt}.${lastItem.id}` : null };
}
