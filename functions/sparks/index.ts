import type { FunctionDependencies } from "../shared/dependencies";
import type { Job } from "../shared/job";

export function createSparkFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const SPARK_JOBS: Job[] = [];
