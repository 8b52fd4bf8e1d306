import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");

/** A failure that its message fully explains, so it is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs a program on this terminal, and rejects unless it exits with code 0. */
export async function runCommand(command: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
  await once(child, "exit");
  if (child.exitCode !== 0) {
    throw new CommandError(
      `${[command, ...args].join(" ")} exited with ${child.exitCode ?? child.signalCode}`,
    );
  }
}

export function runScript(main: (args: string[]) => Promise<void>): void {
  main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  });
}
