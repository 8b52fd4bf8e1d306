import { onDocumentWritten } from "firebase-functions/v2/firestore";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { swapSparkContract } from "@/types/spark";

import { generateDueSparks, scheduleNextSpark } from "./dailySparks";
import { swapSpark } from "./swapSpark";

const SWAP_RATE_LIMIT: RateLimit = { maxCount: 30, windowSec: 3600 };

export function createSparkFunctions(dependencies: FunctionDependencies) {
  return {
    swapSpark: createCallable(dependencies, swapSparkContract, SWAP_RATE_LIMIT, swapSpark),

    scheduleSparkOnTimeZoneChange: onDocumentWritten(
      { document: "users/{uid}", retry: true },
      async ({ data, params }) => {
        if (data?.before.get("timeZone") === data?.after.get("timeZone")) return;
        await scheduleNextSpark(dependencies, params.uid);
      },
    ),
  };
}

// Every UTC offset is a multiple of 15 minutes, so one of these runs falls on 00:05 in each time zone.
export const SPARK_JOBS: Job[] = [
  { name: "generateDueSparks", schedule: "5,20,35,50 * * * *", run: generateDueSparks },
];
