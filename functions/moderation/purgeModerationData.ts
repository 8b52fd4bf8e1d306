import { FieldValue, type Firestore, type Query } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { forEachDocument, parseDocument } from "@/functions/shared/documents";
import { storedReportSchema } from "@/types/moderation";

/** Sorts after every character of an id, so it ends a prefix range. */
const PREFIX_RANGE_END = "\uf8ff";

/** Takes the target out of the report and out of its reporter's reportedTargets, which only the report leads to. */
function purgeReportTargets(firestore: Firestore, reports: Query, uid: string): Promise<void> {
  return forEachDocument(reports, (snapshot) => {
    const { reporterId, authorId, targetPath } = parseDocument(snapshot, storedReportSchema);
    return firestore.runTransaction(async (transaction) => {
      const list =
        reporterId === null ? null : await transaction.get(firestore.doc(`reportedTargets/${reporterId}`));
      if (list?.exists) transaction.update(list.ref, { paths: FieldValue.arrayRemove(targetPath) });
      if (authorId === uid) transaction.delete(snapshot.ref);
      else transaction.update(snapshot.ref, { target: null, targetPath: null });
    });
  });
}

function updateDocuments(query: Query, fields: Record<string, null>): Promise<void> {
  return forEachDocument(query, ({ ref }) => ref.update(fields));
}

/**
 * Deletes the reports about a deleted account. Reports about other users and all audit records stay, without
 * that account's identifiers and text.
 */
export async function purgeModerationData({ firestore }: FunctionDependencies, uid: string): Promise<void> {
  const reports = firestore.collection("reports");
  const auditLog = firestore.collection("auditLog");
  // The path of another user's comment contains the id of the post, which starts with the uid.
  const postPathPrefix = `posts/${uid}_`;
  const reportsUnderPosts = reports
    .where("targetPath", ">=", postPathPrefix)
    .where("targetPath", "<", postPathPrefix + PREFIX_RANGE_END)
    .orderBy("targetPath");

  await updateDocuments(reports.where("reporterId", "==", uid), { reporterId: null, details: null });
  await firestore.doc(`reportedTargets/${uid}`).delete();
  await purgeReportTargets(firestore, reports.where("authorId", "==", uid), uid);
  await purgeReportTargets(firestore, reportsUnderPosts, uid);
  await updateDocuments(auditLog.where("subjectId", "==", uid), { subjectId: null, note: null });
  await updateDocuments(auditLog.where("actorId", "==", uid), { actorId: null });
}
