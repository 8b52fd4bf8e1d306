import type { FunctionDependencies } from "../shared/dependencies";

export function createBlockFunctions(_dependencies: FunctionDependencies) {
  return {};
}
