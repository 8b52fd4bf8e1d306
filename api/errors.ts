import { FirebaseError } from "firebase/app";
import { z } from "zod";

import { AppError, type ErrorReason, errorReasonSchema } from "@/types/appError";

export const REQUEST_TIMEOUT_MS = 15_000;

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  unavailable: "offline",
  "permission-denied": "permissionDenied",
  "invalid-argument": "invalidInput",
  "not-found": "notFound",
  unauthenticated: "unauthenticated",
  "auth/network-request-failed": "offline",
  "functions/deadline-exceeded": "timeout",
  "storage/unauthorized": "permissionDenied",
  "storage/object-not-found": "notFound",
  "storage/retry-limit-exceeded": "offline",
};

const callableErrorSchema = z.object({ details: z.object({ reason: errorReasonSchema }) });

// The functions SDK reports a request that never reached the server as "internal", with HTTP status 0.
const UNREACHABLE_FUNCTION_MESSAGE = "internal [0]";

function getSdkReason(error: FirebaseError): ErrorReason | undefined {
  return error.message === UNREACHABLE_FUNCTION_MESSAGE ? "offline" : REASONS_BY_CODE[error.code];
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const serverReason = callableErrorSchema.safeParse(error).data?.details.reason;
  const sdkReason = error instanceof FirebaseError ? getSdkReason(error) : undefined;
  return new AppError(serverReason ?? sdkReason ?? "unknown", String(error), { cause: error });
}

/**
 * Awaits a Firebase SDK call and rejects only with an AppError. A Firestore write stays pending while the
 * device is offline, so every request has a timeout; the write may still commit after it.
 */
export async function awaitRequest<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timeoutId = setTimeout(
      () => reject(new AppError("timeout", `request exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw toAppError(error);
  } finally {
    clearTimeout(timeoutId);
  }
}
