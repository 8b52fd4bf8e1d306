import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { AppError } from "@/types/appError";
import type { ActionInput, AuditRecord, UserAction } from "@/types/moderation";

import { writeAuditRecord } from "./auditLog";

/**
 * Rules, callables and sign-in all require the status "active", so the Auth user stays enabled. The phone then
 * keeps its session and its unsynced practice for a reinstatement.
 */
export function applyUserAction(
  dependencies: FunctionDependencies,
  moderatorId: string,
  action: UserAction,
  { id: uid, note }: ActionInput,
): Promise<AuditRecord> {
  const { firestore } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const account = await fetchAccount(firestore, uid, transaction);
    if (isDeletedAccount(account)) throw new AppError("notFound", `user ${uid} does not exist`);
    if (action === "suspend" && account?.role === "moderator") {
      throw new AppError(
        "permissionDenied",
        `user ${uid} is a moderator: an operator must revoke the role first`,
      );
    }
    transaction.update(firestore.doc(`accounts/${uid}`), {
      status: action === "suspend" ? "suspended" : "active",
    });
    return writeAuditRecord(dependencies, transaction, {
      action,
      actorId: moderatorId,
      subjectId: uid,
      reportId: null,
      note,
    });
  });
}
