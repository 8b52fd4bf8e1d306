import { getLoopbackUrl } from "@/dev/environment";
import { PROJECT_ID } from "@/dev/project";
import type { ReportTarget } from "@/types/report";

import { admin, createTestUser, type TestUser } from "./backend";

export function createModerator(): Promise<TestUser> {
  return createTestUser({ account: { role: "moderator" } });
}

/** `endpoint` is a method and a path, such as "GET /reports". A string `caller` is sent as the token. */
export async function callEndpoint(caller: TestUser | string | null, endpoint: string, body?: object) {
  const [method, path] = endpoint.split(" ");
  const token = typeof caller === "string" ? caller : await caller?.firebase.auth.currentUser.getIdToken();
  const response = await fetch(`${getLoopbackUrl("functions")}/${PROJECT_ID}/us-central1/moderation${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { "Content-Type": "application/json" }),
    },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** Returns the report's id. */
export async function fileReport(
  reporter: TestUser,
  target: ReportTarget,
  details: string | null = null,
): Promise<string> {
  await reporter.api.reports.createReport({ target, reason: "spam", details });
  const { docs } = await admin.firestore.collection("reports").where("reporterId", "==", reporter.uid).get();
  return docs.find((report) => report.get("target.id") === target.id).id;
}
