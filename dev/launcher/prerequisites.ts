import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import type { Ports } from "@/dev/ports";
import { LOOPBACK_HOST } from "@/dev/project";
import { CommandError } from "@/scripts/runCommand";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? "")
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
}

export function checkEmulatorPrerequisites(): void {
  if (!findExecutable("firebase")) {
    throw new CommandError(
      "The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14",
    );
  }
  // macOS has a java executable that only reports that no runtime is installed.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new CommandError("Java is not on PATH. The Firestore emulator needs Java 17 or later.");
  }
}

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.",
    );
  }
  return executablePath;
}

export async function checkPortsAreFree(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, "listening");
    } catch (cause) {
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set another PORT_OFFSET, such as 100.`,
        { cause },
      );
    }
    await once(server.close(), "close");
  }
}
