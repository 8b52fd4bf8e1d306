import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createBlockFunctions(_dependencies: FunctionDependencies) {
  return {};
}
