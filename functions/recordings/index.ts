import { secondsInHour } from "date-fns/constants";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { getPostRecordingUrlContract } from "@/types/post";

import { getPostRecordingUrl } from "./postRecordingUrl";

const URL_RATE_LIMIT: RateLimit = { maxCount: 120, windowSec: secondsInHour };

export function createRecordingFunctions(dependencies: FunctionDependencies) {
  return {
    getPostRecordingUrl: createCallable(
      dependencies,
      getPostRecordingUrlContract,
      URL_RATE_LIMIT,
      getPostRecordingUrl,
    ),
  };
}
