import { context as createBuildContext } from "esbuild";
import { mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { readPorts } from "@/dev/environment";
import { createInboxHandler } from "@/dev/inbox/createInboxHandler";
import { SmtpSink } from "@/dev/inbox/SmtpSink";
import { LOOPBACK_HOST } from "@/dev/project";
import { FakeStorageServer } from "@/dev/storage/FakeStorageServer";
import { createFunctionsPackage, getFunctionsBuildOptions } from "@/scripts/bundleFunctions";
import { ROOT_DIRECTORY } from "@/scripts/runCommand";

import { applyEnvironment } from "./applyEnvironment";
import { startHttpServer } from "./httpServer";
import { LOOPBACK_NETWORK, type Network } from "./network";
import { checkEmulatorPrerequisites, checkPortsAreFree } from "./prerequisites";
import type { ShutdownStack } from "./ShutdownStack";
import { startEmulators } from "./startEmulators";

type BackendOptions = {
  network?: Network;
  /** Prints each sign-in code, and rebuilds the functions when a source file changes. */
  isInteractive?: boolean;
};

/** The dev functions bundle exists only here, outside the repository, where `firebase deploy` cannot find it. */
async function createWorkingDirectory(shutdown: ShutdownStack): Promise<string> {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), "sostenuto-"));
  shutdown.add(() => rm(workingDirectory, { recursive: true, force: true, maxRetries: 3 }));
  await symlink(path.join(ROOT_DIRECTORY, "node_modules"), path.join(workingDirectory, "node_modules"));
  return workingDirectory;
}

async function buildDevFunctions(shutdown: ShutdownStack, outputDirectory: string, shouldWatch: boolean) {
  await createFunctionsPackage(outputDirectory);
  const build = await createBuildContext(getFunctionsBuildOptions("dev/functions/index.ts", outputDirectory));
  shutdown.add(() => build.dispose());
  await build.rebuild();
  if (shouldWatch) await build.watch();
}

/** Checks the prerequisites and sets the environment. Call it before starting any tool. */
export async function prepareBackend(network: Network = LOOPBACK_NETWORK): Promise<void> {
  checkEmulatorPrerequisites();
  await checkPortsAreFree(readPorts());
  applyEnvironment(network);
}

/** Starts the emulators, the SMTP sink, the inbox and the storage server, all without data. */
export async function startBackend(
  shutdown: ShutdownStack,
  { network = LOOPBACK_NETWORK, isInteractive = false }: BackendOptions = {},
): Promise<void> {
  const ports = readPorts();
  const workingDirectory = await createWorkingDirectory(shutdown);

  const smtpSink = new SmtpSink((email, code) => {
    if (isInteractive) console.log(`Sign-in code for ${email}: ${code}`);
  });
  await smtpSink.listen(ports.smtp);
  shutdown.add(() => smtpSink.close());

  const storageServer = new FakeStorageServer(await mkdtemp(path.join(workingDirectory, "storage-")));
  await startHttpServer(shutdown, storageServer.handleRequest, network.bindHost, ports.storage);
  await startHttpServer(shutdown, createInboxHandler(smtpSink), LOOPBACK_HOST, ports.inbox);

  await buildDevFunctions(shutdown, path.join(workingDirectory, "functions"), isInteractive);
  await startEmulators(shutdown, workingDirectory, network);
}
