import { captureScreen, expect, test } from "@/__tests__/support/browser";

test("Your data", async ({ musician: { page } }) => {
  await page.route("**/exportAccountJson", () => undefined);
  await page.goto("/settings/data");
  await expect(page.getByText("Your practice is yours")).toBeVisible();
  await captureScreen(page, "your-data");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await captureScreen(page, "your-data-confirm");

  await page.getByRole("button", { name: "Keep it" }).click();
  await page.getByRole("button", { name: "Export everything as JSON" }).click();
  await captureScreen(page, "your-data-exporting");

  await page.goto("/settings");
  await expect(page.getByRole("button", { name: "Your data" })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Increase daily goal" }).click();
  await page.getByRole("button", { name: "Your data" }).click();
  await expect(page.getByText("1 change hasn’t synced yet")).toBeVisible();
  await captureScreen(page, "your-data-offline");
});
