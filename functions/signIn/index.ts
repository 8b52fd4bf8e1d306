import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createSignInFunctions(_dependencies: FunctionDependencies) {
  return {};
}
