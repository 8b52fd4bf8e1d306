import { secondsInHour } from "date-fns/constants";
import { type Auth, FirebaseAuthError } from "firebase-admin/auth";
import type { Request } from "firebase-functions/v2/https";

import { fetchAccount } from "@/functions/shared/accounts";
import { parseInput } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { consumeRateLimit, type RateLimit } from "@/functions/shared/rateLimit";
import { AppError, type ErrorReason } from "@/types/appError";
import { actionInputSchema, pageInputSchema } from "@/types/moderation";

import { listAuditRecords } from "./auditLog";
import { listOpenReports } from "./listOpenReports";
import { applyReportAction } from "./reportActions";
import { applyUserAction } from "./userActions";

const RATE_LIMIT: RateLimit = { maxCount: 1000, windowSec: secondsInHour };

const STATUSES_BY_REASON: Partial<Record<ErrorReason, number>> = {
  unauthenticated: 401,
  permissionDenied: 403,
  notFound: 404,
  rateLimited: 429,
};

async function verifyBearerToken(auth: Auth, request: Request): Promise<string> {
  const idToken = /^Bearer (\S+)$/i.exec(request.get("authorization") ?? "")?.[1];
  if (idToken === undefined) throw new AppError("unauthenticated", "Authorization must be Bearer <ID token>");
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || error.code === "auth/internal-error") throw error;
    throw new AppError("unauthenticated", `the ID token was rejected with ${error.code}`, { cause: error });
  }
}

/** Returns the moderator's uid. The role is read on every request, so revoking it takes effect at once. */
async function authorizeModerator(
  { auth, firestore }: FunctionDependencies,
  request: Request,
): Promise<string> {
  const account = await fetchAccount(firestore, await verifyBearerToken(auth, request));
  if (account?.status !== "active" || account.role !== "moderator") {
    throw new AppError("permissionDenied", "the caller is not an active moderator");
  }
  return account.id;
}

function routeRequest(
  dependencies: FunctionDependencies,
  moderatorId: string,
  request: Request,
): Promise<object> {
  const [, resource, id, ...rest] = request.path.split("/");
  const route = [request.method, resource, ...(id === undefined ? [] : [":id"]), ...rest].join(" ");
  const parsePageInput = () => parseInput(pageInputSchema, request.query);
  const parseActionInput = () => parseInput(actionInputSchema, { note: request.body?.note, id });

  switch (route) {
    case "GET reports":
      return listOpenReports(dependencies, parsePageInput());
    case "GET audit":
      return listAuditRecords(dependencies, parsePageInput());
    case "POST reports :id resolve":
      return applyReportAction(dependencies, moderatorId, "resolve", parseActionInput());
    case "POST reports :id restore":
      return applyReportAction(dependencies, moderatorId, "restore", parseActionInput());
    case "POST reports :id remove":
      return applyReportAction(dependencies, moderatorId, "remove", parseActionInput());
    case "POST users :id suspend":
      return applyUserAction(dependencies, moderatorId, "suspend", parseActionInput());
    case "POST users :id reinstate":
      return applyUserAction(dependencies, moderatorId, "reinstate", parseActionInput());
    default:
      throw new AppError("notFound", `no endpoint matches ${request.method} ${request.path}`);
  }
}

export async function handleAdminRequest(
  dependencies: FunctionDependencies,
  request: Request,
): Promise<{ status: number; body: object }> {
  const { firestore, clock } = dependencies;
  try {
    const moderatorId = await authorizeModerator(dependencies, request);
    await consumeRateLimit(firestore, `moderation:${moderatorId}`, RATE_LIMIT, clock.getNow());
    return { status: 200, body: await routeRequest(dependencies, moderatorId, request) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const { reason, message } = error;
    return { status: STATUSES_BY_REASON[reason] ?? 400, body: { error: { reason, message } } };
  }
}
