import { type BrowserContext, expect, type Page, test as base } from "@playwright/test";

import { createTestUser, type TestUser, type TestUserOptions } from "@/__tests__/support/backend";
import { openResources } from "@/__tests__/support/cleanup";
import { getLoopbackUrl } from "@/dev/environment";
import { FIREBASE_OPTIONS } from "@/dev/project";

import { createCallerHeaders } from "./callerAddress";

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
    const callerHeaders = createCallerHeaders();
    await context.route(`${getLoopbackUrl("functions")}/**`, (route) =>
      route.continue({ headers: { ...route.request().headers(), ...callerHeaders } }),
    );
    await use(context);
  },

  createMusician: async ({ browser, pageErrors, timezoneId }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options = {}) => {
      const user = await createTestUser({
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
