import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";

export function createRoomFunctions(_dependencies: FunctionDependencies) {
  return {};
}

export const ROOM_JOBS: Job[] = [];
