import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, type DocumentData, setDoc, setLogLevel } from "firebase/firestore";
import { randomBytes } from "node:crypto";

import { openResources } from "@/__tests__/support/cleanup";
import { type Account, NEW_ACCOUNT_FIELDS } from "@/types/account";

// The SDK logs a warning for each denied request, which these tests expect.
setLogLevel("error");

/** Loads `rules` into a project of its own, so that a test file's fixtures run no triggers and meet no other file's. */
export function createRulesHarness(rules: string) {
  let environment: Promise<RulesTestEnvironment> | undefined;

  async function startEnvironment(): Promise<RulesTestEnvironment> {
    const projectId = `demo-rules-${randomBytes(6).toString("hex")}`;
    const started = await initializeTestEnvironment({ projectId, firestore: { rules } });
    openResources.add(() => started.cleanup());
    return started;
  }

  function getEnvironment(): Promise<RulesTestEnvironment> {
    environment ??= startEnvironment();
    return environment;
  }

  /** Writes documents, by path, with the rules off. */
  async function seedDocuments(documentsByPath: Record<string, DocumentData>): Promise<void> {
    const started = await getEnvironment();
    await started.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(documentsByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
      );
    });
  }

  /** A signed-in user who has only an account document, active unless `account` says otherwise. */
  async function createRulesUser(account: Partial<Account> = {}) {
    const { id: uid = `u${randomBytes(10).toString("hex")}`, ...fields } = account;
    await seedDocuments({
      [`accounts/${uid}`]: { ...NEW_ACCOUNT_FIELDS, email: `${uid}@example.test`, createdAt: 0, ...fields },
    });
    return { uid, firestore: (await getEnvironment()).authenticatedContext(uid).firestore() };
  }

  async function createSignedOutFirestore() {
    return (await getEnvironment()).unauthenticatedContext().firestore();
  }

  return { seedDocuments, createRulesUser, createSignedOutFirestore };
}
