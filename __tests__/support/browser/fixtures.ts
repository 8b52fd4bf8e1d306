import { type BrowserContext, expect, type Page, test as base } from "@playwright/test";

import {
  createTestClient,
  readSignInCode,
  seedTestUser,
  type TestUser,
  type TestUserOptions,
} from "@/__tests__/support/backend";
import { openResources } from "@/__tests__/support/cleanup";
import { getLoopbackUrl } from "@/dev/environment";
import { FIREBASE_OPTIONS } from "@/dev/project";

export type Musician = TestUser & { page: Page };

interface Fixtures {
  /** Uncaught errors of every page of the test. Any entry fails it. */
  pageErrors: string[];
  /** Signs a new, onboarded user in, in a browser context of their own. The page is blank until `goto`. */
  createMusician: (options?: TestUserOptions) => Promise<Musician>;
  musician: Musician;
}

function collectPageErrors(context: BrowserContext, pageErrors: string[]): void {
  context.on("weberror", (webError) => pageErrors.push(webError.error().stack ?? webError.error().message));
}

async function signInByEmailCode(options: TestUserOptions): Promise<TestUser> {
  const user = await seedTestUser(options);
  const client = createTestClient();
  await client.api.auth.requestSignInCode(user.email);
  await client.api.auth.signInWithCode(user.email, await readSignInCode(user.email));
  return { ...user, ...client };
}

/** The entry under which Firebase Auth persists a sign-in in the browser. */
function createStorageState({ firebase }: TestUser) {
  const entry = {
    name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
    value: JSON.stringify(firebase.auth.currentUser),
  };
  return { cookies: [], origins: [{ origin: getLoopbackUrl("app"), localStorage: [entry] }] };
}

export const test = base.extend<Fixtures, { closeResources: void }>({
  closeResources: [
    async ({}, use) => {
      await use();
      await openResources.closeAll();
    },
    { scope: "worker", auto: true },
  ],

  pageErrors: async ({}, use) => {
    const pageErrors: string[] = [];
    await use(pageErrors);
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    collectPageErrors(context, pageErrors);
    await use(context);
  },

  createMusician: async ({ browser, pageErrors, timezoneId }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options = {}) => {
      const user = await signInByEmailCode({
        ...options,
        settings: { timeZone: timezoneId, ...options.settings },
      });
      const context = await browser.newContext({
        storageState: createStorageState(user),
        timezoneId: user.settings.timeZone,
      });
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      return { ...user, page: await context.newPage() };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  musician: async ({ createMusician }, use) => {
    await use(await createMusician());
  },
});
