import type { FunctionDependencies } from "../shared/dependencies";
import type { Job } from "../shared/job";

export function createSharedStreakFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const SHARED_STREAK_JOBS: Job[] = [];
