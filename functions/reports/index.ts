import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createReportFunctions(_dependencies: FunctionDependencies) {
  return {};
}
