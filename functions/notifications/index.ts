import type { FunctionDependencies } from "../shared/dependencies";

export function createNotificationFunctions(_dependencies: FunctionDependencies) {
  return {};
}
