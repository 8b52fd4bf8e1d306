import type { FunctionDependencies } from "../shared/dependencies";

export function createModerationFunctions(_dependencies: FunctionDependencies) {
  return {};
}
