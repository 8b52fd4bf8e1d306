import { secondsInHour } from "date-fns/constants";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { blockUserContract, unblockUserContract } from "@/types/block";

import { createBlock, deleteBlock } from "./blocks";

const BLOCK_RATE_LIMIT: RateLimit = { maxCount: 100, windowSec: secondsInHour };

export function createBlockFunctions(dependencies: FunctionDependencies) {
  return {
    blockUser: createCallable(dependencies, blockUserContract, BLOCK_RATE_LIMIT, (_, caller, { userId }) =>
      createBlock(dependencies, caller.id, userId),
    ),
    unblockUser: createCallable(
      dependencies,
      unblockUserContract,
      BLOCK_RATE_LIMIT,
      (_, caller, { userId }) => deleteBlock(dependencies, caller.id, userId),
    ),
  };
}
