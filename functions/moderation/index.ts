import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createModerationFunctions(_dependencies: FunctionDependencies) {
  return {};
}
