import { z } from "zod";

export const errorReasonSchema = z.enum([
  "offline",
  "timeout",
  "unknown",
  "unauthenticated",
  "accountInactive",
  "permissionDenied",
  "notFound",
  "invalidInput",
  "rateLimited",
  "signInFailed",
  "handleTaken",
  "passkeyRejected",
  "passkeyLimitReached",
  "swapLimitReached",
  "storageFull",
  "notBuddies",
  "buddyLimitReached",
  "otherBuddyLimitReached",
  "buddyRequestLimitReached",
  "blockLimitReached",
  "roomFull",
  "roomClosed",
  "removedFromRoom",
  "buddiesOnlyRoom",
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;

/**
 * An expected failure, in the app or in a function. `reason` crosses the network and selects the text that
 * the user sees; `message` is for programmers.
 */
export class AppError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.reason = reason;
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : "unknown";
}
