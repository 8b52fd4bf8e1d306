import type { Page } from "@playwright/test";

import { admin, seedTestUser } from "@/__tests__/support/backend";
import { captureScreen, expect, getButton, test } from "@/__tests__/support/browser";
import { getUserStorageKey } from "@/constants/storageKeys";
import { getLoopbackUrl } from "@/dev/environment";

const CALLABLE_PATHS = { discover: "/discover", rooms: "/rooms", passkeys: "/settings/passkeys" };
const DOCUMENT_PATHS = {
  feed: "/feed",
  post: "/posts/pending",
  musician: "/musicians/pending",
  messages: "/messages",
  thread: "/threads/pending",
  blocked: "/settings/blocked",
};

/** Leaves every request to `service` unanswered. */
function stallRequests(page: Page, service: "firestore" | "functions") {
  return page.route(`${getLoopbackUrl(service)}/**`, () => undefined);
}

async function openHome(page: Page) {
  await page.goto("/");
  await expect(getButton(page, "Start practice")).toBeVisible();
}

async function captureLoadingState(page: Page, name: string) {
  await expect(page.getByRole("progressbar", { name: /Loading/ }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
}

async function captureErrorState(page: Page, name: string) {
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

for (const [name, path] of Object.entries(CALLABLE_PATHS)) {
  test(`${name} while its callable is pending`, async ({ musician: { page } }) => {
    await stallRequests(page, "functions");
    await page.goto(path);
    await captureLoadingState(page, name);
  });

  test(`${name} after its callable fails`, async ({ musician: { page } }) => {
    await page.route(`${getLoopbackUrl("functions")}/**`, (route) => route.fulfill({ status: 500 }));
    await page.goto(path);
    await captureErrorState(page, name);
  });
}

for (const [name, path] of Object.entries(DOCUMENT_PATHS)) {
  test(`${name} while its documents are pending`, async ({ musician: { page } }) => {
    await openHome(page);
    await stallRequests(page, "firestore");
    await page.goto(path);
    await captureLoadingState(page, name);
  });
}

test("another musician's profile that fails to parse", async ({ musician: { page } }) => {
  const { uid } = await seedTestUser();
  await admin.firestore.doc(`userStats/${uid}`).set({ streak: null });
  await page.goto(`/musicians/${uid}`);
  await captureErrorState(page, "musician");
});

test("the first launch on a phone, before and after Firestore gives up", async ({ musician: { page } }) => {
  await stallRequests(page, "firestore");
  await page.goto("/");
  await captureLoadingState(page, "first-launch");
  await expect(page.getByText("Connect once")).toBeVisible();
  await captureScreen(page, "first-launch-offline");
});

test("a suspended account", async ({ musician: { page, uid } }) => {
  await openHome(page);
  await admin.firestore.doc(`accounts/${uid}`).update({ status: "suspended" });
  await expect(page.getByText("This account isn’t active")).toBeVisible();
  await captureScreen(page, "account-inactive");
});

test("a refused write", async ({ musician: { page, uid } }) => {
  const record = {
    id: "refused",
    title: "Sonata in A major, Allegretto ben moderato",
    composer: "Franck",
    status: "learning",
    isShownToOthers: true,
    createdAt: 0,
  };
  const state = { pendingWrites: [], refusedWrites: [{ collection: "pieces", id: record.id, record }] };
  await page.addInitScript(
    ([key, entry]) => localStorage.setItem(key, entry),
    [getUserStorageKey(uid, "syncQueue"), JSON.stringify({ version: 1, state })],
  );
  await openHome(page);
  await captureScreen(page, "home-refused-write");
  await getButton(page, "Review").click();
  await expect(getButton(page, "Discard")).toBeVisible();
  await captureScreen(page, "sync-refused-write");
});
