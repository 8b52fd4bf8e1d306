import type { FunctionDependencies } from "../shared/dependencies";

export function createStatsFunctions(_dependencies: FunctionDependencies) {
  return {};
}
