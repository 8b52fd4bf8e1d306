import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";

export function createBuddyFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const BUDDY_JOBS: Job[] = [];
