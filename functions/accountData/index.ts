import type { FunctionDependencies } from "../shared/dependencies";
import type { Job } from "../shared/job";

export function createAccountDataFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const ACCOUNT_DATA_JOBS: Job[] = [];
