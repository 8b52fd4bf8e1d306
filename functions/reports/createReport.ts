import { getTargetPath } from "@/domain/reports";
import { fetchPost } from "@/functions/feed/postAccess";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { hashKey } from "@/functions/shared/hash";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import { HIDING_REPORT_COUNT, type Report, reportedTargetsSchema, type ReportInput } from "@/types/report";

import { resolveTarget } from "./resolveTarget";

const MAX_REPORTED_PATH_COUNT = 500;

/** One id for each reporter and target, so the number of reports is the number of distinct reporters. */
function getReportId(reporterId: string, targetPath: string): string {
  return hashKey(`${reporterId}/${targetPath}`);
}

/** A repeated report of one target succeeds and changes nothing. */
export async function createReport(
  { firestore, clock }: FunctionDependencies,
  reporter: Account,
  { target, reason, details }: ReportInput,
): Promise<void> {
  const targetPath = getTargetPath(target);
  const reports = firestore.collection("reports");
  const reference = reports.doc(getReportId(reporter.id, targetPath));
  if ((await reference.get()).exists) return;

  const resolvedTarget = await resolveTarget(firestore, reporter, target);
  if (resolvedTarget === null) throw new AppError("notFound", `target ${targetPath} is not available`);
  if (resolvedTarget.authorId === reporter.id) {
    throw new AppError("invalidInput", `target ${targetPath} belongs to the caller`);
  }

  await firestore.runTransaction(async (transaction) => {
    const [existingReport, reportedTargets, openReports, post] = await Promise.all([
      transaction.get(reference),
      transaction.get(firestore.doc(`reportedTargets/${reporter.id}`)),
      transaction.get(
        reports.where("targetPath", "==", targetPath).where("state", "==", "open").limit(HIDING_REPORT_COUNT),
      ),
      target.type === "post" ? fetchPost(firestore, target.id, transaction) : null,
    ]);
    if (existingReport.exists) return;

    transaction.create(reference, {
      ...resolvedTarget,
      reporterId: reporter.id,
      target,
      targetPath,
      reason,
      details,
      state: "open",
      createdAt: clock.getNow().getTime(),
    } satisfies Omit<Report, "id">);
    const paths = parseOptionalDocument(reportedTargets, reportedTargetsSchema)?.paths ?? [];
    transaction.set(reportedTargets.ref, { paths: [...paths, targetPath].slice(-MAX_REPORTED_PATH_COUNT) });
    if (post !== null && openReports.size + 1 >= HIDING_REPORT_COUNT) {
      transaction.update(firestore.doc(targetPath), { hidden: true });
    }
  });
}
