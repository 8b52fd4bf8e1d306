import type { Firestore, Transaction } from "firebase-admin/firestore";

import { deleteComment, deletePost, restorePost } from "@/functions/feed/removeContent";
import { closeRoom, deleteRoomMessage } from "@/functions/rooms/roomCleanup";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { deleteMessage } from "@/functions/threads/deleteMessage";
import { AppError } from "@/types/appError";
import {
  type ActionInput,
  type AuditRecord,
  type ReportAction,
  type StoredReport,
  storedReportSchema,
} from "@/types/moderation";
import type { ReportTarget } from "@/types/report";

import { writeAuditRecord } from "./auditLog";
import { fetchTargetState } from "./listOpenReports";

async function assertIsApplicable(
  firestore: Firestore,
  action: ReportAction,
  report: StoredReport,
): Promise<void> {
  const targetType = report.target?.type;
  const targetState = await fetchTargetState(firestore, report);
  // Without an open report, no moderator would see the hidden post again.
  if (action === "resolve" && targetState === "hidden") {
    throw new AppError("invalidInput", "targetState is hidden: restore or remove the post");
  }
  if (action === "restore" && (targetType !== "post" || targetState === "deleted")) {
    throw new AppError(
      "invalidInput",
      `cannot restore a target of type ${targetType} in state ${targetState}`,
    );
  }
  if (action === "remove" && targetType === "user") {
    throw new AppError("invalidInput", "target type is user: suspend the user, then resolve the report");
  }
}

/** Resolves `report` and every other open report of its target. */
async function resolveReports(
  firestore: Firestore,
  transaction: Transaction,
  { id, targetPath }: StoredReport,
): Promise<void> {
  const reports = firestore.collection("reports");
  const openReports = reports.where("targetPath", "==", targetPath).where("state", "==", "open");
  const references =
    targetPath === null ? [reports.doc(id)] : (await transaction.get(openReports)).docs.map(({ ref }) => ref);
  for (const reference of references) transaction.update(reference, { state: "resolved" });
}

function removeTarget(dependencies: FunctionDependencies, target: ReportTarget): Promise<void> {
  switch (target.type) {
    case "post":
      return deletePost(dependencies, target.id);
    case "comment":
      return deleteComment(dependencies, { postId: target.parentId, commentId: target.id });
    case "message":
      return deleteMessage(dependencies, target.parentId, target.id);
    case "roomMessage":
      return deleteRoomMessage(dependencies, target.parentId, target.id);
    case "room":
      return closeRoom(dependencies, target.id);
    case "user":
      throw new RangeError("removeTarget received target type user");
  }
}

/**
 * Records the decision, then changes the content. A resolved report accepts further actions, so a moderator can
 * repeat a request that failed in between.
 */
export async function applyReportAction(
  dependencies: FunctionDependencies,
  moderatorId: string,
  action: ReportAction,
  { id: reportId, note }: ActionInput,
): Promise<AuditRecord> {
  const { firestore } = dependencies;
  const { target, auditRecord } = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`reports/${reportId}`));
    const report = parseOptionalDocument(snapshot, storedReportSchema);
    if (report === null) throw new AppError("notFound", `report ${reportId} does not exist`);
    if (report.authorId === moderatorId) {
      throw new AppError("permissionDenied", `report ${reportId} is about the caller`);
    }
    await assertIsApplicable(firestore, action, report);
    await resolveReports(firestore, transaction, report);
    const fields = { action, actorId: moderatorId, subjectId: report.authorId, reportId, note };
    return { target: report.target, auditRecord: writeAuditRecord(dependencies, transaction, fields) };
  });

  if (action === "restore" && target !== null) await restorePost(dependencies, target.id);
  if (action === "remove" && target !== null) await removeTarget(dependencies, target);
  return auditRecord;
}
