import { JOBS } from "@/functions/jobs";
import type { FunctionDependencies } from "@/functions/shared/dependencies";

import type { ShutdownStack } from "./ShutdownStack";

const INTERVAL_MS = 60_000;

async function runJobs(dependencies: FunctionDependencies): Promise<void> {
  for (const job of JOBS) {
    try {
      await job.run(dependencies, dependencies.clock.getNow());
    } catch (error) {
      console.error(`The job ${job.name} failed:`, error);
    }
  }
}

/** The emulator never fires a schedule. Jobs do only what is due, so running each one every minute is equivalent. */
export function startJobScheduler(shutdown: ShutdownStack, dependencies: FunctionDependencies): void {
  let currentRun = runJobs(dependencies);
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => runJobs(dependencies));
  }, INTERVAL_MS);
  shutdown.add(() => {
    clearInterval(timer);
    return currentRun;
  });
}
