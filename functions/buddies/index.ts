import type { FunctionDependencies } from "../shared/dependencies";
import type { Job } from "../shared/job";

export function createBuddyFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const BUDDY_JOBS: Job[] = [];
