import { registerPushTokenContract, unregisterPushTokenContract } from "@/types/notification";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";

import { registerPushToken, unregisterPushToken } from "./pushTokens";

const PUSH_TOKEN_RATE_LIMIT: RateLimit = { maxCount: 60, windowSec: 3600 };

export function createNotificationFunctions(dependencies: FunctionDependencies) {
  return {
    registerPushToken: createCallable(
      dependencies,
      registerPushTokenContract,
      PUSH_TOKEN_RATE_LIMIT,
      registerPushToken,
    ),
    unregisterPushToken: createCallable(
      dependencies,
      unregisterPushTokenContract,
      PUSH_TOKEN_RATE_LIMIT,
      unregisterPushToken,
    ),
  };
}
