import { deleteApp, initializeApp } from "firebase-admin/app";
import { randomUUID } from "node:crypto";

import type { ShutdownStack } from "@/dev/launcher/ShutdownStack";
import { PROJECT_ID } from "@/dev/project";
import type { FunctionDependencies } from "@/functions/shared/dependencies";

import { createDevDependencies } from "./createDevDependencies";

/** The functions' dependencies for a process other than the emulator's worker: seeding, jobs and tests. */
export function connectAdmin(shutdown: Pick<ShutdownStack, "add">): FunctionDependencies {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("FIRESTORE_EMULATOR_HOST is not set. Start this code through one of the npm scripts.");
  }
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const dependencies = createDevDependencies(app);
  shutdown.add(() => deleteApp(app));
  shutdown.add(() => dependencies.firestore.terminate());
  return dependencies;
}
