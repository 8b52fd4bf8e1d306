import { admin } from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { PERMISSION_STORAGE_KEY } from "@/dev/fakes/FakePushGateway";
import { toLocalDate } from "@/domain/calendar";

const LONG_PIECE = {
  title: "Sonata for Violin and Piano No. 9 in A major, Op. 47 Kreutzer",
  composer: "Beethoven",
  status: "polishing",
  isShownToOthers: true,
  createdAt: 0,
};

test("Spark card and sheet", async ({ createMusician }) => {
  const { page, uid, settings } = await createMusician({
    profile: { displayName: "Maya Lindqvist", instruments: ["violin"] },
    settings: { sparkInterests: ["repertoire"] },
  });
  await admin.firestore.doc(`users/${uid}/pieces/kreutzer`).set(LONG_PIECE);
  const sparkReference = admin.firestore.doc(
    `users/${uid}/sparks/${toLocalDate(new Date(), settings.timeZone)}`,
  );
  const card = page.getByRole("button", { name: /^Daily Spark ·/ });

  await page.goto("/");
  await expect(card).toContainText("Kreutzer");
  await captureScreen(page, "spark-offered");

  await card.click();
  await expect(page.getByText("3 swaps left today.")).toBeVisible();
  await captureScreen(page, "spark-sheet");

  await page.getByRole("button", { name: "Dismiss" }).click();
  await expect.poll(async () => (await sparkReference.get()).get("status")).toBe("dismissed");
  await captureScreen(page, "spark-dismissed");

  await sparkReference.update({ status: "accepted" });
  await expect(card).toContainText("Accepted");
  await captureScreen(page, "spark-accepted");

  await sparkReference.update({ status: "done" });
  await expect(page.getByText("Nicely done.")).toBeVisible();
  await captureScreen(page, "spark-done");
});

test("Spark on the timer", async ({ musician: { page } }) => {
  await page.goto("/");
  await page.getByRole("button", { name: /^Daily Spark ·/ }).click();
  await page.getByRole("button", { name: "Accept" }).click();
  const startButton = page.getByRole("button", { name: "Start", exact: true });
  await expect(startButton).toBeVisible();
  await captureScreen(page, "spark-timer-setup");

  await startButton.click();
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
  await captureScreen(page, "spark-timer-running");
});

test("Spark sheet offline", async ({ musician: { page } }) => {
  await page.goto("/");
  await page.getByRole("button", { name: /^Daily Spark ·/ }).click();
  await page.context().setOffline(true);
  await expect(page.getByText("Swapping needs a connection.")).toBeVisible();
  await captureScreen(page, "spark-sheet-offline");
});

test("Spark settings", async ({ createMusician }) => {
  const { page } = await createMusician({
    settings: { sparkInterests: ["warmup", "repertoire"], excludedSparkTypes: ["theory"] },
  });
  await page.goto("/settings/spark");
  await expect(page.getByText("Your interests")).toBeVisible();
  await captureScreen(page, "settings-spark");
});

test("Notification settings", async ({ musician: { page } }) => {
  await page.goto("/settings/notifications");
  await expect(page.getByRole("button", { name: "Allow" })).toBeVisible();
  await captureScreen(page, "settings-notifications-unasked");

  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await expect(page.getByLabel("Reminder time")).toBeVisible();
  await captureScreen(page, "settings-notifications");
});

test("Notification settings with a denied permission", async ({ musician: { page } }) => {
  await page.addInitScript((key) => localStorage.setItem(key, "denied"), PERMISSION_STORAGE_KEY);
  await page.goto("/settings/notifications");
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await captureScreen(page, "settings-notifications-denied");
});
