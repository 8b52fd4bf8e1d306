import { constants } from "node:os";

import { runScript } from "@/scripts/runCommand";

type StopCallback = () => Promise<unknown> | void;

/** Stops services in the reverse order of their start. */
export class ShutdownStack {
  private readonly callbacks: StopCallback[] = [];
  private shutdown: Promise<void> | null = null;

  add(callback: StopCallback): void {
    this.callbacks.push(callback);
  }

  /** Idempotent: a terminal and npm each deliver the same Ctrl-C. */
  stopAll(): Promise<void> {
    this.shutdown ??= this.runCallbacks();
    return this.shutdown;
  }

  private async runCallbacks(): Promise<void> {
    for (let callback = this.callbacks.pop(); callback; callback = this.callbacks.pop()) {
      try {
        await callback();
      } catch (error) {
        console.error("A service failed to stop:", error);
      }
    }
  }
}

/** Runs a command, then stops what it started: on success, on failure and on a termination signal. */
export function runWithShutdown(main: (shutdown: ShutdownStack, args: string[]) => Promise<void>): void {
  const shutdown = new ShutdownStack();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => {
      void shutdown.stopAll().then(() => process.exit(128 + constants.signals[signal]));
    });
  }
  runScript((args) => main(shutdown, args).finally(() => shutdown.stopAll()));
}
