import type { Page } from "@playwright/test";

import { readDocument } from "@/__tests__/support/backend";
import { expect, test } from "@/__tests__/support/browser";
import { listServerSessions, seedSession } from "@/__tests__/support/practice";

async function startTimer(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Start", exact: true }).click();
  await expect(page.getByRole("timer")).toBeVisible();
}

async function submitQuickLog(page: Page, minutes: number): Promise<void> {
  await page.getByRole("button", { name: "Quick log" }).click();
  await page.getByRole("textbox", { name: "Minutes" }).fill(String(minutes));
  await page.getByRole("button", { name: "Save session" }).click();
}

test("acceptance 1: a new account sees streak 0, Start practice and the empty Feed message", async ({
  musician: { page },
}) => {
  await page.goto("/");

  await expect(page.getByRole("group", { name: "0 day streak" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Start practice" })).toBeVisible();
  await expect(page.getByText("Add buddies to see their progress")).toBeVisible();
});

test("acceptance 2: Reset after 3 minutes saves a session, a streak of 1 and the first badge", async ({
  musician,
}) => {
  const { page, uid } = musician;
  await page.clock.install();
  await page.goto("/");
  await page.getByRole("button", { name: "Start practice" }).click();
  await startTimer(page);

  await page.clock.fastForward("03:00");
  await page.getByRole("button", { name: "Reset" }).click();

  const summary = page.getByRole("dialog", { name: "Session summary" });
  await expect(summary.getByText("3 minutes, saved")).toBeVisible();
  await expect(summary.getByRole("group", { name: "1 day streak" })).toBeVisible();
  await expect(summary.getByText("First session")).toBeVisible();
  await expect
    .poll(() => readDocument(`userStats/${uid}`))
    .toMatchObject({ streak: { current: 1 }, badges: { firstSession: expect.any(Number) } });
  const sessions = await listServerSessions(musician);
  expect(sessions.map((session) => Math.floor(session.durationSec / 60))).toEqual([3]);
});

test("acceptance 3: Reset after 30 seconds saves nothing and explains the minimum", async ({ musician }) => {
  const { page } = musician;
  await page.clock.install();
  await page.goto("/practice");
  await startTimer(page);

  await page.clock.fastForward("00:30");
  await page.getByRole("button", { name: "Reset" }).click();

  await expect(page.getByText("Sessions save from 1 minute")).toBeVisible();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(page.getByRole("progressbar", { name: "0 of 20 minutes today" })).toBeVisible();
  expect(await listServerSessions(musician)).toEqual([]);
});

test("acceptance 4: a session after a missed day restarts the streak and keeps the longest", async ({
  musician,
}) => {
  const { page, uid } = musician;
  await Promise.all([2, 3, 4, 5, 6].map((daysAgo) => seedSession(musician, { daysAgo })));
  await page.goto("/");
  await expect(page.getByText("Your longest is 5 days")).toBeVisible();

  await submitQuickLog(page, 15);

  await expect(page.getByRole("group", { name: "1 day streak" })).toBeVisible();
  await expect
    .poll(() => readDocument(`userStats/${uid}`))
    .toMatchObject({ streak: { current: 1, longest: 5 } });
});

test("acceptance 5: an offline quick log counts at once and reaches the server once", async ({
  musician,
}) => {
  const { page, uid } = musician;
  const goalRing = page.getByRole("progressbar", { name: "20 of 20 minutes today" });
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Start practice" })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("Practice still saves here")).toBeVisible();

  await submitQuickLog(page, 20);
  await expect(goalRing).toBeVisible();
  expect(await listServerSessions(musician)).toEqual([]);
  await page.context().setOffline(false);

  await expect.poll(() => readDocument(`userStats/${uid}`)).toMatchObject({ totalDurationSec: 1200 });
  expect(await listServerSessions(musician)).toMatchObject([{ durationSec: 1200, source: "manual" }]);
  await expect(goalRing).toBeVisible();
});

test("a run on a new piece survives a relaunch, and its note returns on the setup screen", async ({
  musician,
}) => {
  const { page } = musician;
  await page.clock.install();
  await page.goto("/practice");
  await page.getByRole("button", { name: "Choose a piece" }).click();
  await page.getByRole("button", { name: "New piece" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Humoresque");
  await page.getByRole("button", { name: "Add piece" }).click();
  await page.getByRole("textbox", { name: "Goal" }).fill("Even dotted rhythm");
  await startTimer(page);

  await page.clock.fastForward("10:00");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Humoresque" })).toBeVisible();
  await page.getByRole("button", { name: "Reset" }).click();
  await page.getByRole("radio", { name: "Good" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Start at bar 9");
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("Your note from today")).toBeVisible();
  await expect
    .poll(() => listServerSessions(musician))
    .toMatchObject([{ goal: "Even dotted rhythm", note: "Start at bar 9", mood: 4 }]);
});

test("full screen hides the tabs until the run ends", async ({ musician: { page } }) => {
  await page.goto("/practice");
  await startTimer(page);

  await page.getByRole("button", { name: "Full screen" }).click();
  await expect(page.getByRole("tablist")).toBeHidden();
  await page.getByRole("button", { name: "Reset" }).click();

  await expect(page.getByRole("tablist")).toBeVisible();
});

test("leaving Quick log asks before it discards a typed note", async ({ musician: { page } }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Quick log" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Slow scales");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Slow scales");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page.getByRole("button", { name: "Start practice" })).toBeVisible();
});
