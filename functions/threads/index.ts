import type { FunctionDependencies } from "../shared/dependencies";

export function createThreadFunctions(_dependencies: FunctionDependencies) {
  return {};
}
