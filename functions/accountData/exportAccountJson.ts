import {
  FieldPath,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from "firebase-admin/firestore";

import { fetchBuddyList } from "@/functions/buddies/buddyQueries";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Account } from "@/types/account";
import { EXPORT_CHUNK_SIZE, type ExportChunk, type JsonCursor } from "@/types/accountData";
import { AppError } from "@/types/appError";

import { getExportSections } from "./exportSections";

const FORMAT_VERSION = 1;

function formatJson(value: unknown): string {
  return JSON.stringify(value, (_, field: unknown) =>
    field instanceof Timestamp ? field.toMillis() : field,
  );
}

/** `parentId` names the post of a comment or cheer, and the thread or room of a message. */
function formatRecord(snapshot: QueryDocumentSnapshot, uid: string): string {
  const parentId = snapshot.ref.parent.parent?.id ?? uid;
  return `\n    ${formatJson({ id: snapshot.id, ...(parentId !== uid && { parentId }), ...snapshot.data() })}`;
}

/** Opens the file's object, with the values of which a user has only one. */
async function fetchHeader({ firestore, clock }: FunctionDependencies, account: Account): Promise<string> {
  const { id, email, role, createdAt } = account;
  const [buddyList, profile, settings, stats] = await Promise.all([
    fetchBuddyList(firestore, id),
    firestore.doc(`profiles/${id}`).get(),
    firestore.doc(`users/${id}`).get(),
    firestore.doc(`userStats/${id}`).get(),
  ]);
  const fields = {
    formatVersion: FORMAT_VERSION,
    exportedAt: clock.getNow().getTime(),
    // Not the whole account: hiddenUserIds would reveal who has blocked the user.
    account: { id, email, role, createdAt },
    profile: profile.data() ?? null,
    settings: settings.data() ?? null,
    stats: stats.data() ?? null,
    // From the user's own list, because buddies/{pairId} would reveal a declined request.
    buddies: Object.values(buddyList.entries).map(({ profile: buddy, ...entry }) => ({
      id: buddy.id,
      handle: buddy.handle,
      displayName: buddy.displayName,
      ...entry,
    })),
  };
  return `{${Object.entries(fields)
    .map(([key, value]) => `\n  "${key}": ${formatJson(value)}`)
    .join(",")}`;
}

function resumeQuery(firestore: Firestore, query: Query, { documentPath }: JsonCursor): Query {
  try {
    return query.startAfter(firestore.doc(documentPath));
  } catch (error) {
    throw new AppError("invalidInput", `documentPath ${documentPath} is outside the section`, {
      cause: error,
    });
  }
}

/** The next chunk of one JSON object, which has a line for each record. */
export async function exportAccountJson(
  dependencies: FunctionDependencies,
  caller: Account,
  { cursor }: { cursor: JsonCursor | null },
): Promise<ExportChunk<JsonCursor>> {
  const { firestore } = dependencies;
  const sections = Object.entries(getExportSections(firestore, caller.id));
  const startIndex = cursor === null ? 0 : sections.findIndex(([name]) => name === cursor.sectionName);
  if (startIndex === -1) throw new AppError("invalidInput", `sectionName ${cursor?.sectionName} is unknown`);

  let text = cursor === null ? await fetchHeader(dependencies, caller) : "";
  let remainingCount = EXPORT_CHUNK_SIZE;
  for (const [sectionName, sectionQuery] of sections.slice(startIndex)) {
    const isResumed = sectionName === cursor?.sectionName;
    const query = sectionQuery.orderBy(FieldPath.documentId()).limit(remainingCount);
    const { docs } = await (isResumed ? resumeQuery(firestore, query, cursor) : query).get();

    if (!isResumed) text += `,\n  "${sectionName}": [`;
    else if (docs.length > 0) text += ",";
    text += docs.map((snapshot) => formatRecord(snapshot, caller.id)).join(",");

    remainingCount -= docs.length;
    const lastSnapshot = docs.at(-1);
    if (remainingCount === 0 && lastSnapshot !== undefined) {
      return { text, nextCursor: { sectionName, documentPath: lastSnapshot.ref.path } };
    }
    text += "\n  ]";
  }
  return { text: `${text}\n}\n`, nextCursor: null };
}
