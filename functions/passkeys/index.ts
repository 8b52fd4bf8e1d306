import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createPasskeyFunctions(_dependencies: FunctionDependencies) {
  return {};
}
