import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";

export function createFeedFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const FEED_JOBS: Job[] = [];
