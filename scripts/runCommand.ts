import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");

/** Stops Expo's CLI from contacting other hosts. */
export const OFFLINE_EXPO_VARIABLES = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Otherwise the CLI downloads a debugger, broadcasts DHCP requests and announces itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: "1",
  // Headless mode would skip this local check, with a warning on each run.
  EXPO_NO_WEB_SETUP: "0",
};

/** A failure that its message fully explains, so it is printed without a stack trace. */
export class CommandError extends Error {}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await once(child, "exit");
  if (child.exitCode !== 0) {
    throw new CommandError(`${child.spawnargs.join(" ")} exited with ${child.exitCode ?? child.signalCode}`);
  }
}

/** Runs a program on this terminal, and rejects unless it exits with code 0. */
export function runCommand(command: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  return waitForSuccess(spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options }));
}

export function runScript(main: (args: string[]) => Promise<void>): void {
  main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  });
}
