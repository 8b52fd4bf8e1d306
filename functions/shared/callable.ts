import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from "firebase-functions/v2/https";
import { z } from "zod";

import type { Account } from "@/types/account";
import { AppError, type ErrorReason } from "@/types/appError";
import type { CallableContract } from "@/types/callable";

import { fetchAccount } from "./accounts";
import type { FunctionDependencies } from "./dependencies";
import { consumeRateLimit, type RateLimit } from "./rateLimit";

const CODES_BY_REASON: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  unauthenticated: "unauthenticated",
  accountInactive: "permission-denied",
  permissionDenied: "permission-denied",
  notFound: "not-found",
  invalidInput: "invalid-argument",
  rateLimited: "resource-exhausted",
};

/** A handler of a callable without a result may return nothing. */
type HandlerResult<Output extends z.ZodType> = Promise<z.input<Output> extends null ? void : z.input<Output>>;

export function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(data);
  if (!result.success) throw new AppError("invalidInput", z.prettifyError(result.error));
  return result.data;
}

/** Parsing the result with `output` strips any field that the contract does not declare. */
function createHttpsCallable(
  output: z.ZodType,
  handleRequest: (request: CallableRequest) => Promise<unknown>,
) {
  return onCall(async (request) => {
    try {
      return output.parse((await handleRequest(request)) ?? null);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError(CODES_BY_REASON[error.reason] ?? "failed-precondition", error.message, {
        reason: error.reason,
      });
    }
  });
}

/** A callable for signed-in users. `handle` runs only for valid input from an active account within `rateLimit`. */
export function createCallable<Input extends z.ZodType, Output extends z.ZodType>(
  dependencies: FunctionDependencies,
  contract: CallableContract<Input, Output>,
  rateLimit: RateLimit,
  handle: (
    dependencies: FunctionDependencies,
    caller: Account,
    input: z.output<Input>,
  ) => HandlerResult<Output>,
) {
  const { firestore, clock } = dependencies;
  return createHttpsCallable(contract.output, async (request) => {
    if (!request.auth) throw new AppError("unauthenticated", `${contract.name} requires an ID token`);
    const input = parseInput(contract.input, request.data);
    // An ID token stays valid for an hour after its user is disabled.
    const caller = await fetchAccount(firestore, request.auth.uid);
    if (caller?.status !== "active")
      throw new AppError("accountInactive", `account status is ${caller?.status}`);
    await consumeRateLimit(firestore, `${contract.name}:${caller.id}`, rateLimit, clock.getNow());
    return handle(dependencies, caller, input);
  });
}

/** A callable for signed-out users. `rateLimit` applies to each IP address. */
export function createPublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  dependencies: FunctionDependencies,
  contract: CallableContract<Input, Output>,
  rateLimit: RateLimit,
  handle: (dependencies: FunctionDependencies, input: z.output<Input>) => HandlerResult<Output>,
) {
  const { firestore, clock } = dependencies;
  return createHttpsCallable(contract.output, async ({ data, rawRequest }) => {
    const input = parseInput(contract.input, data);
    // Google's front end appends the caller's address to the header; the caller controls the earlier entries.
    const ipAddress = rawRequest.get("x-forwarded-for")?.split(",").at(-1)?.trim() ?? rawRequest.ip;
    await consumeRateLimit(firestore, `${contract.name}:${ipAddress}`, rateLimit, clock.getNow());
    return handle(dependencies, input);
  });
}
