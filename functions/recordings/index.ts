import type { FunctionDependencies } from "../shared/dependencies";

export function createRecordingFunctions(_dependencies: FunctionDependencies) {
  return {};
}
