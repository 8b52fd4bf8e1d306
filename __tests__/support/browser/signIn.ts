import { expect, type Page } from "@playwright/test";

import { readSignInCode } from "@/__tests__/support/backend";
import { readPorts } from "@/dev/environment";

/** WebAuthn accepts no IP address as a relying party, so passkey tests open the app on localhost. */
export function getLocalhostUrl(path: string): string {
  return `http://localhost:${readPorts().app}${path}`;
}

/** Chromium's stand-in for a phone's passkey store. It approves every request. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** From Welcome to the code screen. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
}

/** From Welcome to Home or Onboarding. */
export async function signInWithCode(page: Page, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await page.getByLabel("Sign-in code").fill(await readSignInCode(email));
  await expect(page).not.toHaveURL(/\/welcome/);
}

/** From the first step of Onboarding to Home. */
export async function completeOnboarding(page: Page, handle: string): Promise<void> {
  await page.getByRole("textbox", { name: "Name" }).fill("Maya Okafor");
  await page.getByRole("textbox", { name: "Handle" }).fill(handle);
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("checkbox", { name: "Cello" }).click();
  await page.getByRole("radio", { name: "Advanced" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("checkbox", { name: "Warmup" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Allow notifications" }).click();
  await expect(page.getByRole("button", { name: "Your profile" })).toBeVisible();
}

/** From Settings to Welcome. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
}
