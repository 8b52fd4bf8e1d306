import type { FunctionDependencies } from "../shared/dependencies";
import type { Job } from "../shared/job";

export function createRoomFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const ROOM_JOBS: Job[] = [];
