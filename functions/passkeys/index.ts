import type { FunctionDependencies } from "../shared/dependencies";

export function createPasskeyFunctions(_dependencies: FunctionDependencies) {
  return {};
}
