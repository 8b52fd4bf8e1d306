import { deleteAccount } from "@/functions/accountData/deleteAccount";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { AppError } from "@/types/appError";
import { type AuditRecord, OPERATOR_ID } from "@/types/moderation";

import { writeAuditRecord } from "./auditLog";

export type OperatorAction = Extract<
  AuditRecord["action"],
  "grantModerator" | "revokeModerator" | "deleteAccount"
>;

/** For scripts/operator.ts. No deployed function calls it, so only the project's credentials can change a role. */
export async function applyOperatorAction(
  dependencies: Pick<FunctionDependencies, "firestore" | "auth" | "clock">,
  action: OperatorAction,
  email: string,
): Promise<AuditRecord> {
  const { firestore, auth } = dependencies;
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user === undefined) throw new AppError("notFound", `no account has the email ${email}`);
  const { uid } = user;

  const auditRecord = await firestore.runTransaction(async (transaction) => {
    if (isDeletedAccount(await fetchAccount(firestore, uid, transaction))) {
      throw new AppError("notFound", `the account with the email ${email} is deleted`);
    }
    transaction.update(firestore.doc(`accounts/${uid}`), {
      role: action === "grantModerator" ? "moderator" : "musician",
    });
    return writeAuditRecord(dependencies, transaction, {
      action,
      actorId: OPERATOR_ID,
      subjectId: uid,
      reportId: null,
      note: null,
    });
  });
  if (action === "deleteAccount") await deleteAccount(dependencies, uid);
  return auditRecord;
}
