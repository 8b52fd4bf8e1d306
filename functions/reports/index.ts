import type { FunctionDependencies } from "../shared/dependencies";

export function createReportFunctions(_dependencies: FunctionDependencies) {
  return {};
}
