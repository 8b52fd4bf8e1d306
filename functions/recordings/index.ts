import type { FunctionDependencies } from "@/functions/shared/dependencies";

export function createRecordingFunctions(_dependencies: FunctionDependencies) {
  return {};
}
