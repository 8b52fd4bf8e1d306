import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createProfileFunctions(_dependencies: FunctionDependencies) {
  return {};
}
