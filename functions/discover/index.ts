import type { FunctionDependencies } from "../shared/dependencies";

export function createDiscoverFunctions(_dependencies: FunctionDependencies) {
  return {};
}
