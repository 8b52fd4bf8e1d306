import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createThreadFunctions(_dependencies: FunctionDependencies) {
  return {};
}
