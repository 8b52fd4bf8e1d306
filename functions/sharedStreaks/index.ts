import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";

export function createSharedStreakFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const SHARED_STREAK_JOBS: Job[] = [];
