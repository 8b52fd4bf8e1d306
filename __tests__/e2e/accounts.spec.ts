import {
  admin,
  createUniqueEmail,
  createUniqueHandle,
  readDocument,
  seedTestUser,
  waitUntil,
} from "@/__tests__/support/backend";
import { expect, test } from "@/__tests__/support/browser";
import {
  addVirtualAuthenticator,
  completeOnboarding,
  getLocalhostUrl,
  signInWithCode,
  signOut,
} from "@/__tests__/support/browser/signIn";
import { getSignInRecordReference } from "@/functions/signIn/signInRecord";

async function countPushTokens(uid: string): Promise<number> {
  return (await admin.firestore.collection("pushTokens").where("userId", "==", uid).get()).size;
}

test("a new musician signs in with a code and onboards", async ({ page, timezoneId }) => {
  const [email, handle] = [createUniqueEmail(), createUniqueHandle()];
  await page.goto("/");

  await signInWithCode(page, email);
  await completeOnboarding(page, handle);

  const { uid } = await admin.auth.getUserByEmail(email);
  expect(await readDocument(`profiles/${uid}`)).toMatchObject({
    handle,
    instruments: ["cello"],
    level: "advanced",
  });
  expect(await readDocument(`users/${uid}`)).toMatchObject({
    timeZone: timezoneId,
    sparkInterests: ["warmup"],
  });
});

test("an interrupted onboarding resumes with its answers", async ({ page }) => {
  await page.goto("/");
  await signInWithCode(page, createUniqueEmail());
  await page.getByRole("textbox", { name: "Name" }).fill(createUniqueHandle());
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("checkbox", { name: "Cello" }).click();

  await page.reload();

  await expect(page.getByRole("checkbox", { name: "Cello" })).toBeChecked();
});

test("a signed-in user who opens Welcome gets Home", async ({ musician: { page } }) => {
  await page.goto("/welcome");

  await expect(page.getByRole("button", { name: "Your profile" })).toBeVisible();
});

test("a passkey added after onboarding signs the musician in", async ({ page }) => {
  await addVirtualAuthenticator(page);
  await page.goto(getLocalhostUrl("/"));
  await signInWithCode(page, createUniqueEmail());
  await completeOnboarding(page, createUniqueHandle());
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(page.getByText("Passkey added")).toBeVisible();
  await page.goto(getLocalhostUrl("/settings"));
  await signOut(page);

  await page.getByRole("button", { name: "Use a passkey" }).click();

  await expect(page.getByRole("heading", { name: /Maya/ })).toBeVisible();
});

test("a changed handle shows in Settings", async ({ musician: { page } }) => {
  const handle = createUniqueHandle();
  await page.goto("/settings");
  await page.getByRole("button", { name: "Edit profile" }).click();

  await page.getByRole("textbox", { name: "Handle" }).fill(`@${handle.toUpperCase()}`);
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText(`@${handle}`, { exact: true })).toBeVisible();
});

test("sign-out removes the phone's push token from the server", async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto("/");
  await signInWithCode(page, email);
  await completeOnboarding(page, createUniqueHandle());
  const { uid } = await admin.auth.getUserByEmail(email);
  await waitUntil(() => countPushTokens(uid));
  await page.getByRole("button", { name: "Your profile" }).click();
  await page.getByRole("button", { name: "Settings" }).click();

  await signOut(page);

  expect(await countPushTokens(uid)).toBe(0);
});

test("after an offline sign-out, an unsynced change reaches only its own user", async ({
  musician,
  timezoneId,
}) => {
  const { page } = musician;
  const nextUser = await seedTestUser({
    profile: { displayName: "Theo" },
    settings: { timeZone: timezoneId },
  });
  const readGoalMin = async (uid: string) => (await readDocument(`users/${uid}`)).dailyGoalMin;
  await page.goto("/settings");
  await expect(page.getByText(musician.email)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You’re offline").filter({ visible: true })).toBeVisible();
  await page.getByRole("button", { name: "Increase daily goal" }).click();
  await signOut(page);
  await page.context().setOffline(false);

  await signInWithCode(page, nextUser.email);
  await expect(page.getByRole("heading", { name: /Theo/ })).toBeVisible();
  await page.goto("/settings");
  await signOut(page);
  // The fixture's own sign-in may be less than RESEND_INTERVAL_SEC ago.
  await getSignInRecordReference(admin.firestore, musician.email).delete();
  await signInWithCode(page, musician.email);

  await expect.poll(() => readGoalMin(musician.uid)).toBe(25);
  expect(await readGoalMin(nextUser.uid)).toBe(20);
});
