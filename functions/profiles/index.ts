import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";
import type { Account } from "@/types/account";
import { checkHandleAvailabilityContract } from "@/types/profile";

/** The form checks after each pause in typing. */
const HANDLE_CHECK_RATE_LIMIT: RateLimit = { maxCount: 200, windowSec: 3600 };

async function checkHandleAvailability(
  { firestore }: FunctionDependencies,
  caller: Account,
  { handle }: { handle: string },
): Promise<{ isAvailable: boolean }> {
  const snapshot = await firestore.doc(`handles/${handle}`).get();
  return { isAvailable: !snapshot.exists || snapshot.get("uid") === caller.id };
}

export function createProfileFunctions(dependencies: FunctionDependencies) {
  return {
    checkHandleAvailability: createCallable(
      dependencies,
      checkHandleAvailabilityContract,
      HANDLE_CHECK_RATE_LIMIT,
      checkHandleAvailability,
    ),
  };
}
