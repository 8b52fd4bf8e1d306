import type { Page } from "@playwright/test";

import { admin, readDocument } from "@/__tests__/support/backend";
import { expect, type Musician, test } from "@/__tests__/support/browser";
import { addDaysToDate, toLocalDate } from "@/domain/calendar";
import { getNextSparkTime } from "@/domain/spark/sparkSchedule";
import { generateDueSpark } from "@/functions/sparks/dailySparks";

function getSparkCard(page: Page) {
  return page.getByRole("button", { name: /^Daily Spark ·/ });
}

function readSpark({ uid, settings }: Musician, dayOffset = 0) {
  return readDocument(
    `users/${uid}/sparks/${addDaysToDate(toLocalDate(new Date(), settings.timeZone), dayOffset)}`,
  );
}

test("acceptance 11: with warmup as the only interest, the next day's Spark is a warmup", async ({
  createMusician,
}) => {
  const musician = await createMusician({ settings: { sparkInterests: ["theory"] } });
  const { page, uid, settings } = musician;
  await page.goto("/settings/spark");
  await page.getByRole("checkbox", { name: /^Warmup/ }).click();
  await page.getByRole("checkbox", { name: /^Theory/ }).click();
  await expect.poll(async () => (await readDocument(`users/${uid}`))?.sparkInterests).toEqual(["warmup"]);

  const nextSparkTime = getNextSparkTime(new Date(), settings.timeZone);
  await generateDueSpark(admin.firestore, uid, nextSparkTime);
  await page.clock.setFixedTime(nextSparkTime);
  await page.goto("/");

  const spark = await readSpark(musician, 1);
  expect(spark?.type).toBe("warmup");
  await expect(getSparkCard(page)).toContainText(spark?.title);
});

test("acceptance 11: the fourth swap of a day is refused", async ({ musician: { page, api } }) => {
  await page.goto("/");
  await getSparkCard(page).click();

  for (const hint of ["2 swaps left today.", "1 swap left today.", "No swaps left today."]) {
    await page.getByRole("button", { name: "Swap" }).click();
    await expect(page.getByText(hint)).toBeVisible();
  }

  await expect(page.getByRole("button", { name: "Swap" })).toBeDisabled();
  await expect(api.sparks.swapSpark()).rejects.toMatchObject({ reason: "swapLimitReached" });
});

test("a session that starts from an accepted Spark completes it", async ({ musician }) => {
  const { page } = musician;
  await page.clock.install();
  await page.goto("/");
  await getSparkCard(page).click();
  await page.getByRole("button", { name: "Accept" }).click();

  await page.getByRole("button", { name: "Start", exact: true }).click();
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
  await page.clock.fastForward("02:00");
  await page.getByRole("button", { name: /^Reset/ }).click();

  await expect.poll(async () => (await readSpark(musician))?.status).toBe("done");
});
