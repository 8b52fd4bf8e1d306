import { deleteApp, initializeApp } from "firebase-admin/app";
import { type Firestore, getFirestore } from "firebase-admin/firestore";
import { randomBytes } from "node:crypto";

import { openResources } from "@/__tests__/support/cleanup";
import { connectAdmin } from "@/dev/functions/connectAdmin";
import type { FunctionDependencies } from "@/functions/shared/dependencies";

/** The functions' dependencies, with the system clock. Its Firestore and bucket bypass the rules. */
export const admin = connectAdmin(openResources);

/** For calling a handler or a job in this process at a chosen instant. */
export function createDependenciesAt(now: Date): FunctionDependencies {
  return { ...admin, clock: { getNow: () => now } };
}

/** Null for a document that does not exist. */
export async function readDocument(documentPath: string) {
  return (await admin.firestore.doc(documentPath).get()).data() ?? null;
}

/** An empty database in a project of its own, so that a large fixture runs no triggers. */
export function createIsolatedFirestore(): Firestore {
  const projectId = `demo-isolated-${randomBytes(6).toString("hex")}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  openResources.add(() => deleteApp(app));
  openResources.add(() => firestore.terminate());
  return firestore;
}
