import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

import { ROOT_DIRECTORY, waitForSuccess } from "@/scripts/runCommand";

import type { ShutdownStack } from "./ShutdownStack";

async function stopProcess(child: ChildProcess): Promise<void> {
  const isRunning = child.pid !== undefined && child.exitCode === null && child.signalCode === null;
  if (!isRunning) return;
  child.kill("SIGINT");
  await once(child, "exit");
}

export function startProcess(
  shutdown: ShutdownStack,
  [command, ...args]: [string, ...string[]],
  options: SpawnOptions = {},
): ChildProcess {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
  shutdown.add(() => stopProcess(child));
  return child;
}

export function runProcess(...parameters: Parameters<typeof startProcess>): Promise<void> {
  return waitForSuccess(startProcess(...parameters));
}
