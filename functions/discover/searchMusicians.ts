import { FieldPath, type Firestore, type Query } from "firebase-admin/firestore";

import { listQueryKeys, matchesSearchText } from "@/domain/discover";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseDocument, parseOptionalDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import type { OtherUserInput } from "@/types/buddy";
import { PAGE_SIZE } from "@/types/common";
import {
  type CurrentPiece,
  type ListedMusician,
  type SearchCursor,
  searchEntrySchema,
  type SearchFilters,
  type SearchPage,
} from "@/types/discover";

/** One more than a page, because the caller is often among the candidates. */
const BATCH_SIZE = PAGE_SIZE + 1;
const MAX_BATCH_COUNT = 5;

/** Firestore bills a count of up to 1,000 index entries as one read. */
const MAX_COUNTED_ENTRIES = 1000;

const candidateSchema = searchEntrySchema.omit({ searchKeys: true });

function queryCandidates(firestore: Firestore, searchKey: string, { level }: SearchFilters): Query {
  const query = firestore.collection("searchIndex").where("searchKeys", "array-contains", searchKey);
  return (level === null ? query : query.where("profile.level", "==", level))
    .orderBy("lastActiveAt", "desc")
    .orderBy(FieldPath.documentId(), "desc");
}

/** The query of the rarest word. All candidate queries have one order, so a cursor is valid in each of them. */
async function selectCandidateQuery(firestore: Firestore, filters: SearchFilters): Promise<Query> {
  const queries = listQueryKeys(filters).map((searchKey) => queryCandidates(firestore, searchKey, filters));
  const countedQueries = await Promise.all(
    queries.map(async (query) => ({
      query,
      count: queries.length === 1 ? 0 : (await query.limit(MAX_COUNTED_ENTRIES).count().get()).data().count,
    })),
  );
  return countedQueries.reduce((rarest, next) => (next.count < rarest.count ? next : rarest)).query;
}

/** One page of matches, the most recently active first. It reads at most MAX_BATCH_COUNT batches of the index. */
export async function searchMusicians(
  { firestore }: FunctionDependencies,
  caller: Account,
  { cursor, ...filters }: SearchFilters & { cursor: SearchCursor | null },
): Promise<SearchPage> {
  const query = (await selectCandidateQuery(firestore, filters))
    .select(...Object.keys(candidateSchema.shape))
    .limit(BATCH_SIZE);
  const excludedIds = new Set([caller.id, ...caller.hiddenUserIds]);
  const musicians: ListedMusician[] = [];
  let nextCursor = cursor;

  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount++) {
    const batchQuery =
      nextCursor === null ? query : query.startAfter(nextCursor.lastActiveAt, nextCursor.uid);
    const { docs } = await batchQuery.get();
    for (const snapshot of docs) {
      const { lastActiveAt, ...musician } = parseDocument(snapshot, candidateSchema);
      nextCursor = { lastActiveAt, uid: snapshot.id };
      if (!excludedIds.has(snapshot.id) && matchesSearchText(musician, filters.text))
        musicians.push(musician);
      if (musicians.length === PAGE_SIZE) return { musicians, nextCursor };
    }
    if (docs.length < BATCH_SIZE) return { musicians, nextCursor: null };
  }
  return { musicians, nextCursor };
}

export async function listCurrentPieces(
  { firestore }: FunctionDependencies,
  caller: Account,
  { userId }: OtherUserInput,
): Promise<CurrentPiece[]> {
  if (caller.hiddenUserIds.includes(userId)) return [];
  const snapshot = await firestore.doc(`searchIndex/${userId}`).get();
  return parseOptionalDocument(snapshot, candidateSchema)?.pieces ?? [];
}
