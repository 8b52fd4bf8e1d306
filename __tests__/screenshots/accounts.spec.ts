import {
  createUniqueEmail,
  createUniqueHandle,
  readSignInCode,
  seedTestUser,
} from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import {
  addVirtualAuthenticator,
  getLocalhostUrl,
  requestSignInCode,
  signInWithCode,
} from "@/__tests__/support/browser/signIn";

test("Welcome and the code screen", async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto(getLocalhostUrl("/"));
  await expect(page.getByRole("button", { name: "Use a passkey" })).toBeVisible();
  await captureScreen(page, "welcome");

  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByText("Couldn’t sign in, try again")).toBeVisible();
  await captureScreen(page, "welcome-offline");

  await page.context().setOffline(false);
  await requestSignInCode(page, email);
  await page.getByLabel("Sign-in code").fill("482");
  await captureScreen(page, "sign-in-code");

  await page
    .getByLabel("Sign-in code")
    .fill((await readSignInCode(email)) === "482000" ? "482001" : "482000");
  await expect(page.getByText("Check the code")).toBeVisible();
  await captureScreen(page, "sign-in-code-wrong");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByRole("button", { name: "Enter code" })).toBeVisible();
  await captureScreen(page, "welcome-send-limit");
});

test("Onboarding and the passkey offer", async ({ page }) => {
  const { profile } = await seedTestUser();
  const continueButton = page.getByRole("button", { name: "Continue" });
  await page.goto(getLocalhostUrl("/"));
  await signInWithCode(page, createUniqueEmail());
  await page.getByRole("textbox", { name: "Name" }).fill("Maya Okafor");
  await page.getByRole("textbox", { name: "Handle" }).fill(profile.handle);
  await expect(page.getByText("That handle is taken.")).toBeVisible();
  await captureScreen(page, "onboarding-handle-taken");

  await page.getByRole("textbox", { name: "Handle" }).fill(createUniqueHandle());
  await expect(page.getByText("That handle is available.")).toBeVisible();
  await captureScreen(page, "onboarding-name");

  await continueButton.click();
  await page.getByRole("checkbox", { name: "Piano" }).click();
  await page.getByRole("checkbox", { name: "Violin" }).click();
  await page.getByRole("radio", { name: "Intermediate" }).click();
  await captureScreen(page, "onboarding-instruments");

  await continueButton.click();
  await page.getByRole("checkbox", { name: "Warmup" }).click();
  await page.getByRole("checkbox", { name: "Repertoire" }).click();
  await captureScreen(page, "onboarding-interests");

  await continueButton.click();
  await expect(page.getByRole("button", { name: "Allow notifications" })).toBeVisible();
  await captureScreen(page, "onboarding-routine");

  await page.getByRole("button", { name: "Not now" }).click();
  await page.getByRole("button", { name: "Add a passkey" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-passkey-offer");
});

test("Settings and Edit profile", async ({ createMusician }) => {
  const { page, email } = await createMusician({
    profile: { displayName: "Alexandra Montgomery-Whitfield", instruments: ["cello", "violaDaGamba"] },
  });
  await page.goto("/settings");
  await expect(page.getByText(email)).toBeVisible();
  await captureScreen(page, "settings");

  await page.getByRole("button", { name: "Time zone" }).click();
  await expect(page.getByRole("button", { name: "Abidjan" })).toBeVisible();
  await captureScreen(page, "time-zone-picker");

  await page.getByRole("searchbox").fill("atlantis");
  await captureScreen(page, "time-zone-picker-empty");

  await page.getByRole("searchbox").fill("japan");
  await page.getByRole("button", { name: "Tokyo" }).click();
  await page.getByRole("button", { name: "Sign out" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");

  await page.getByRole("button", { name: "Edit profile" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Alexandra Montgomery");
  await captureScreen(page, "edit-profile");

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await captureScreen(page, "edit-profile-discard");

  await page.getByRole("button", { name: "Discard" }).click();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Increase daily goal" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("1 change hasn’t synced yet")).toBeVisible();
  await captureScreen(page, "sign-out-unsynced");
});

test("Passkeys and the time zone offer", async ({ page }) => {
  const { email } = await seedTestUser({ settings: { timeZone: "Asia/Tokyo" } });
  await addVirtualAuthenticator(page);
  await page.goto(getLocalhostUrl("/"));
  await signInWithCode(page, email);
  await page.getByRole("button", { name: "Switch" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-time-zone-offer");

  await page.goto(getLocalhostUrl("/settings/passkeys"));
  await expect(page.getByText("No passkeys yet")).toBeVisible();
  await captureScreen(page, "passkeys-empty");

  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(page.getByText("Not used yet")).toBeVisible();
  await captureScreen(page, "passkeys");

  await page.context().setOffline(true);
  await expect(page.getByRole("heading", { name: "You’re offline" })).toBeVisible();
  await captureScreen(page, "passkeys-offline");
});
