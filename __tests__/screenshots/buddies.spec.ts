import type { Page } from "@playwright/test";

import { admin, seedTestUser } from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import {
  makeBuddies,
  seedPracticeDates,
  seedPracticedPiece,
  waitForSearchEntry,
} from "@/__tests__/support/buddies";
import { DEMO_MUSICIANS, type DemoMusician } from "@/dev/seed/demoMusicians";
import { seedSharedStreak } from "@/dev/seed/seedSharedStreak";
import { applyRequest } from "@/domain/buddies";
import { addDaysToDate, listDates, toLocalDate } from "@/domain/calendar";
import { changeBuddy } from "@/functions/buddies/changeBuddy";
import { startSharedStreak } from "@/functions/sharedStreaks/changeSharedStreak";
import { NEW_ACCOUNT_FIELDS } from "@/types/account";

const MAYA = { profile: { displayName: "Maya Okafor" } };
const LONG_TEXT_MUSICIAN: Pick<DemoMusician, "profile" | "pieces"> = {
  profile: {
    handle: "unused",
    displayName: "Maximiliane Featherstonehaughs",
    instruments: ["cello", "violaDaGamba", "classicalGuitar", "harpsichord"],
    level: "professional",
  },
  pieces: [
    {
      title: "Piano Trio No. 4 in E minor, Op. 90, “Dumky”: Lento maestoso",
      composer: "Antonín Leopold Dvořák",
      status: "learning",
    },
  ],
};

/** With a unique handle, because all tests share one database. */
async function seedMusician(
  { profile: { handle, ...profile }, pieces }: typeof LONG_TEXT_MUSICIAN,
  timeZone: string,
) {
  const user = await seedTestUser({ profile, settings: { timeZone } });
  for (const piece of pieces) await seedPracticedPiece(user, piece);
  await waitForSearchEntry(user, pieces.length);
  return user;
}

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

test("Discover", async ({ createMusician }) => {
  const maya = await createMusician(MAYA);
  const { page, settings } = maya;
  const priya = await seedMusician(DEMO_MUSICIANS.priya, settings.timeZone);
  const tess = await seedMusician(DEMO_MUSICIANS.tess, settings.timeZone);
  await seedMusician(DEMO_MUSICIANS.omar, settings.timeZone);
  await seedMusician(LONG_TEXT_MUSICIAN, settings.timeZone);
  await makeBuddies(maya, priya);
  await maya.api.buddies.requestBuddy(tess.uid);

  await page.goto("/discover");
  await page.getByRole("searchbox").fill("dvorak");
  await pressButton(page, /^Instrument/);
  await captureWithText(page, "Accordion", "discover-instruments");
  await page.getByRole("radio", { name: "Cello" }).click();
  await expect(page.getByText("Accordion")).toBeHidden();
  await captureWithText(page, "Silent Woods", "discover");
  await page.getByRole("searchbox").fill("theremin");
  await captureWithText(page, "No musicians found", "discover-empty");
  await page.context().setOffline(true);
  await captureWithText(page, "Discover needs a connection.", "discover-offline");
});

test("buddies and shared streaks", async ({ createMusician }) => {
  const maya = await createMusician(MAYA);
  const { page } = maya;
  const { timeZone } = maya.settings;
  await page.goto("/buddies");
  await captureWithText(page, "Discover musicians", "buddies-empty");

  const aiko = await seedMusician(DEMO_MUSICIANS.aiko, timeZone);
  const jonas = await seedMusician(DEMO_MUSICIANS.jonas, timeZone);
  const leo = await seedMusician(DEMO_MUSICIANS.leo, timeZone);
  const zofia = await seedMusician(DEMO_MUSICIANS.zofia, timeZone);
  const hana = await seedMusician(DEMO_MUSICIANS.hana, timeZone);
  const startDate = addDaysToDate(toLocalDate(new Date(), timeZone), -4);
  await seedPracticeDates(maya, listDates(startDate, 5));
  await seedPracticeDates(aiko, listDates(startDate, 5));
  await seedPracticeDates(jonas, listDates(startDate, 2));
  for (const buddy of [aiko, jonas, leo]) await makeBuddies(maya, buddy);
  for (const buddy of [aiko, jonas]) await seedSharedStreak(admin, [maya.uid, buddy.uid], startDate);
  const leoAccount = { ...NEW_ACCOUNT_FIELDS, id: leo.uid, email: leo.email, createdAt: 0 };
  await startSharedStreak(admin, leoAccount, { userId: maya.uid });
  await changeBuddy(admin, zofia.uid, maya.uid, applyRequest);
  await maya.api.buddies.requestBuddy(hana.uid);
  await captureWithText(page, "Hana Park", "buddies");
  await pressButton(page, /^You and Aiko/);
  await captureWithText(page, "4 days together", "shared-streak");

  await page.goto("/");
  await page.getByText("You and Jonas").scrollIntoViewIfNeeded();
  await captureScreen(page, "home-shared-streaks");
  await pressButton(page, /^You and Jonas/);
  await captureWithText(page, "You reached 2 days together", "shared-streak-broken");

  await page.goto(`/musicians/${aiko.uid}`);
  await expect(page.getByText("total minutes")).toBeVisible();
  await captureWithText(page, "Maurice Ravel", "musician-buddy");
});

test("another musician's profile and blocks", async ({ createMusician }) => {
  const { page, settings } = await createMusician(MAYA);
  const other = await seedMusician(LONG_TEXT_MUSICIAN, settings.timeZone);
  await page.goto("/settings/blocked");
  await captureWithText(page, "No one is blocked", "blocked-empty");

  await page.goto(`/musicians/${other.uid}`);
  await captureWithText(page, /Dumky/, "musician");
  await pressButton(page, "More options");
  await captureWithText(page, "Report", "musician-menu");
  await pressButton(page, "Block");
  await captureWithText(page, "Block Maximiliane?", "musician-block");
  await pressButton(page, "Block");
  await captureWithText(page, "This profile isn’t available.", "musician-unavailable");

  await page.goto("/settings/blocked");
  await captureWithText(page, "Unblock", "blocked");
});
