import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";

export function createAccountDataFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const ACCOUNT_DATA_JOBS: Job[] = [];
