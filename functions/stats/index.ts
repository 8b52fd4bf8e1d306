import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createStatsFunctions(_dependencies: FunctionDependencies) {
  return {};
}
