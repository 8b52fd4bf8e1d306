import type { Firestore } from "firebase-admin/firestore";

import { fetchPost } from "@/functions/feed/postAccess";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { type PageInput, type StoredReport, storedReportSchema } from "@/types/moderation";

import { fetchPage } from "./fetchPage";

export type TargetState = "visible" | "hidden" | "deleted";

export async function fetchTargetState(
  firestore: Firestore,
  { target, targetPath }: StoredReport,
): Promise<TargetState> {
  if (target === null || targetPath === null) return "deleted";
  if (target.type === "post") {
    const post = await fetchPost(firestore, target.id);
    if (post === null) return "deleted";
    return post.hidden ? "hidden" : "visible";
  }
  const snapshot = await firestore.doc(targetPath).get();
  const isClosedRoom = target.type === "room" && snapshot.get("state") === "closed";
  return snapshot.exists && !isClosedRoom ? "visible" : "deleted";
}

/** The oldest first. `content` is the report's own copy, so it is there whatever `targetState` is. */
export async function listOpenReports({ firestore }: FunctionDependencies, input: PageInput) {
  const openReports = firestore.collection("reports").where("state", "==", "open");
  const { items: reports, nextCursor } = await fetchPage(openReports, "asc", storedReportSchema, input);
  const items = await Promise.all(
    reports.map(async (report) => ({ ...report, targetState: await fetchTargetState(firestore, report) })),
  );
  return { items, nextCursor };
}
