import type { FunctionDependencies } from "../shared/dependencies";

export function createProfileFunctions(_dependencies: FunctionDependencies) {
  return {};
}
