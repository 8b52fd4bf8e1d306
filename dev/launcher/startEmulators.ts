import type { ChildProcess } from "node:child_process";
import { createWriteStream } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";

import { readPorts } from "@/dev/environment";
import { LOOPBACK_HOST, PROJECT_ID } from "@/dev/project";
import { CommandError, ROOT_DIRECTORY } from "@/scripts/runCommand";

import { startProcess } from "./childProcesses";
import type { Network } from "./network";
import type { ShutdownStack } from "./ShutdownStack";

const LOG_PATH = path.join(ROOT_DIRECTORY, ".cache", "emulators.log");
const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
const ERROR_PATTERN = /\bERROR\b|Error:|"severity":"ERROR"/;

function createFirebaseConfig({ bindHost }: Network) {
  const ports = readPorts();
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, "firestore.rules") },
    functions: { source: "functions", runtime: "nodejs22" },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use project ids of their own, so that their fixtures run no triggers.
      singleProjectMode: false,
    },
  };
}

/** The CLI fetches a message of the day unless its settings record a fetch from the last 24 hours. */
async function writeCliSettings(configDirectory: string): Promise<void> {
  const storeDirectory = path.join(configDirectory, "configstore");
  await mkdir(storeDirectory, { recursive: true });
  await writeFile(
    path.join(storeDirectory, "firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Writes all output to LOG_PATH, repeats errors on the terminal, and resolves when the emulators are ready. */
function followOutput(cli: ChildProcess): Promise<void> {
  const log = createWriteStream(LOG_PATH);
  return new Promise((resolve, reject) => {
    const failure = new CommandError(`The Firebase emulators failed to start. See ${LOG_PATH}`);
    cli.on("error", reject).on("close", () => reject(failure));
    for (const input of [cli.stdout, cli.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on("line", (coloredLine) => {
        const line = stripVTControlCharacters(coloredLine);
        log.write(`${line}\n`);
        if (ERROR_PATTERN.test(line)) console.error(`[emulators] ${line}`);
        if (LOAD_FAILURE_PATTERN.test(line)) reject(failure);
        if (READY_PATTERN.test(line)) resolve();
      });
    }
  });
}

/** Starts Auth, Firestore and Functions on the bundle in workingDirectory/functions. */
export async function startEmulators(
  shutdown: ShutdownStack,
  workingDirectory: string,
  network: Network,
): Promise<void> {
  await mkdir(path.dirname(LOG_PATH), { recursive: true });
  await writeFile(
    path.join(workingDirectory, "firebase.json"),
    JSON.stringify(createFirebaseConfig(network)),
  );
  await writeCliSettings(workingDirectory);

  const cli = startProcess(
    shutdown,
    [
      "firebase",
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${PROJECT_ID}`,
      // One worker then serves every function, instead of one cold start for each.
      `--inspect-functions=${readPorts().inspector}`,
    ],
    {
      cwd: workingDirectory,
      stdio: ["ignore", "pipe", "pipe"],
      // Outside the terminal's process group the CLI gets one SIGINT, ours. A second one aborts its clean shutdown.
      detached: true,
      env: {
        ...process.env,
        // The hub's locator file is named after the project, which all checkouts share.
        TMPDIR: workingDirectory,
        XDG_CONFIG_HOME: workingDirectory,
        JAVA_TOOL_OPTIONS: "-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1",
        // Without these the CLI queries the npm registry, and discovers functions over a random port.
        npm_config_offline: "true",
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      },
    },
  );
  await followOutput(cli);
}
