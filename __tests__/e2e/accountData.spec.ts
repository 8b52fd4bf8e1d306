import { readFile } from "node:fs/promises";

import { readDocument } from "@/__tests__/support/backend";
import { expect, test } from "@/__tests__/support/browser";
import { seedSession } from "@/__tests__/support/practice";

test("the exported CSV is UTF-8 with a byte order mark, and keeps a formula as text", async ({
  musician,
}) => {
  const { page } = musician;
  await seedSession(musician, { daysAgo: 1, goal: "Dvořák", note: "=1+1" });
  await page.goto("/settings");
  await page.getByRole("button", { name: "Your data" }).click();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export sessions as CSV" }).click();

  expect(await readFile(await (await download).path(), "utf8")).toMatch(/^\uFEFF"Date",.*"Dvořák","'=1\+1"/s);
});

test("deleting the account returns to Welcome and clears the phone", async ({ musician: { page, uid } }) => {
  await page.goto("/settings/data");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete forever" }).click();

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await expect(page).toHaveURL(/welcome/);
  expect(await readDocument(`accounts/${uid}`)).toMatchObject({ status: "deleted" });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);
});
