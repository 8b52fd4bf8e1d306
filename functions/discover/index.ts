import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createDiscoverFunctions(_dependencies: FunctionDependencies) {
  return {};
}
