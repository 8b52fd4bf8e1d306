import { createPublicCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { requestSignInCodeContract, verifySignInCodeContract } from "@/types/signIn";

import { requestSignInCode, verifySignInCode } from "./signInCodes";

// These apply to each IP address, and a whole school may sign up behind one.
const REQUEST_RATE_LIMIT: RateLimit = { maxCount: 300, windowSec: 3600 };
const VERIFY_RATE_LIMIT: RateLimit = { maxCount: 600, windowSec: 3600 };

export function createSignInFunctions(dependencies: FunctionDependencies) {
  return {
    requestSignInCode: createPublicCallable(
      dependencies,
      requestSignInCodeContract,
      REQUEST_RATE_LIMIT,
      requestSignInCode,
    ),
    verifySignInCode: createPublicCallable(
      dependencies,
      verifySignInCodeContract,
      VERIFY_RATE_LIMIT,
      verifySignInCode,
    ),
  };
}
