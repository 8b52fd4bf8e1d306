import type { FunctionDependencies } from "../shared/dependencies";
import type { Job } from "../shared/job";

export function createFeedFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const FEED_JOBS: Job[] = [];
