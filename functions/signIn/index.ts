import type { FunctionDependencies } from "../shared/dependencies";

export function createSignInFunctions(_dependencies: FunctionDependencies) {
  return {};
}
