import { onSchedule } from "firebase-functions/v2/scheduler";

import type { FunctionDependencies } from "./dependencies";

const JOB_TIMEOUT_SEC = 540;

/** Scheduled work. `run` is idempotent and handles all that is due at `now`, so it catches up after downtime. */
export interface Job {
  name: string;
  /** In Cloud Scheduler's syntax, such as "every 5 minutes". */
  schedule: string;
  run(dependencies: FunctionDependencies, now: Date): Promise<void>;
}

export function createScheduledFunctions(dependencies: FunctionDependencies, jobs: Job[]) {
  return Object.fromEntries(
    jobs.map((job) => [
      job.name,
      onSchedule({ schedule: job.schedule, timeoutSeconds: JOB_TIMEOUT_SEC }, () =>
        job.run(dependencies, dependencies.clock.getNow()),
      ),
    ]),
  );
}
