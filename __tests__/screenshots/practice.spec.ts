import type { Page } from "@playwright/test";

import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { seedPiece, seedSession } from "@/__tests__/support/practice";
import { toInstant, toLocalDate } from "@/domain/calendar";

const MAYA = { profile: { displayName: "Maya Lindqvist" }, settings: { dailyGoalMin: 30 } };
const LONG_TITLE = "Concerto for Two Violins in D minor, BWV 1043, II. Largo ma non";

async function seedPracticeWeek(musician): Promise<void> {
  const pieceId = await seedPiece(musician, { title: "Partita No. 2, Allemanda", status: "polishing" });
  await seedPiece(musician, { title: "Scales", composer: null });
  await seedPiece(musician, { title: "Méditation", composer: "Massenet" });
  await seedPiece(musician, { title: "Étude 2", composer: "Kreutzer" });
  for (const [index, minutes] of [35, 66, 25, 42, 50, 38].entries()) {
    const note = index === 1 ? "Start at bar 17. The shift is better in third position." : null;
    await seedSession(musician, { daysAgo: index + 1, durationSec: minutes * 60, pieceId, note });
  }
}

function installClockAt({ page, settings: { timeZone } }, time: string): Promise<void> {
  return page.clock.install({ time: toInstant(toLocalDate(new Date(), timeZone), time, timeZone) });
}

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

async function runTimerFor(page: Page, duration: string): Promise<void> {
  await clickButton(page, "Start");
  await expect(page.getByRole("timer")).toBeVisible();
  await page.clock.fastForward(duration);
}

test("home on the first day", async ({ createMusician }) => {
  const { page } = await createMusician(MAYA);
  await page.goto("/");
  await expect(page.getByText("One minute is enough")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("Practice still saves here")).toBeVisible();
  await captureScreen(page, "home-first-day-offline");

  await clickButton(page, "Start practice");
  await captureScreen(page, "timer-setup-empty");
  await clickButton(page, "Choose a piece");
  await captureScreen(page, "piece-picker-empty");
  await clickButton(page, "New piece");
  await clickButton(page, "Add piece");
  await captureScreen(page, "piece-form-error");
});

test("home in the evening and Quick log", async ({ createMusician }) => {
  const musician = await createMusician(MAYA);
  const { page } = musician;
  await seedPracticeWeek(musician);
  await installClockAt(musician, "20:30");
  await page.goto("/");
  await expect(page.getByText("at risk")).toBeVisible();
  await captureScreen(page, "home-at-risk");

  await clickButton(page, "Quick log");
  await captureScreen(page, "quick-log");
  await clickButton(page, "Save session");
  await captureScreen(page, "quick-log-error");
  await page.getByRole("textbox", { name: "Minutes" }).fill("18");
  await clickButton(page, "Save session");
  await expect(page.getByText("18 minutes, saved")).toBeVisible();
  await expect(page.getByText("18 minutes, saved")).toBeHidden();
  await captureScreen(page, "home");
});

test("home after a break", async ({ createMusician }) => {
  const musician = await createMusician({ profile: { displayName: "Maximiliana Featherstonehaugh" } });
  await Promise.all([9, 10, 11].map((daysAgo) => seedSession(musician, { daysAgo })));
  await musician.page.goto("/");
  await expect(musician.page.getByText("Your longest is 3 days")).toBeVisible();
  await captureScreen(musician.page, "home-welcome-back");
});

test("timer", async ({ createMusician }) => {
  const musician = await createMusician(MAYA);
  const { page } = musician;
  await seedPracticeWeek(musician);
  await page.clock.install();
  await page.goto("/practice");
  await clickButton(page, "Choose a piece");
  await captureScreen(page, "piece-picker");
  await page.getByRole("radio", { name: "Partita" }).click();
  await page.getByRole("textbox", { name: "Goal" }).fill("Bars 17–32, even sixteenths");
  await page.getByRole("radio", { name: "30 minutes" }).click();
  await captureScreen(page, "timer-setup");

  await runTimerFor(page, "18:40");
  await captureScreen(page, "timer-running");
  await clickButton(page, "Pause");
  await captureScreen(page, "timer-paused");
  await clickButton(page, "Resume");
  await clickButton(page, "Full screen");
  await page.clock.fastForward("12:20");
  await captureScreen(page, "timer-full-screen-target-reached");

  await clickButton(page, "Reset");
  await page.getByRole("radio", { name: "Good" }).click();
  await captureScreen(page, "summary");
});

test("timer through the night", async ({ musician }) => {
  const { page } = musician;
  await seedPiece(musician, { title: LONG_TITLE });
  await installClockAt(musician, "00:30");
  await page.goto("/practice");
  await runTimerFor(page, "12:00");
  await clickButton(page, "Next piece");
  await page.getByRole("radio", { name: LONG_TITLE }).click();
  await expect(page.getByRole("heading", { name: LONG_TITLE })).toBeVisible();
  await page.clock.fastForward("03:08:00");
  await captureScreen(page, "timer-long-title");

  await clickButton(page, "Reset");
  await expect(page.getByText("That was a long one")).toBeVisible();
  await captureScreen(page, "summary-long-run");
});
