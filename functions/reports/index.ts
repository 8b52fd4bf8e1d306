import { secondsInDay } from "date-fns/constants";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { createReportContract } from "@/types/report";

import { createReport } from "./createReport";

const REPORT_RATE_LIMIT: RateLimit = { maxCount: 50, windowSec: secondsInDay };

export function createReportFunctions(dependencies: FunctionDependencies) {
  return {
    createReport: createCallable(dependencies, createReportContract, REPORT_RATE_LIMIT, createReport),
  };
}
