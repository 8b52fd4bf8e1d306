import type { Page } from "@playwright/test";

import { admin } from "@/__tests__/support/backend";
import { expect, getButton, test } from "@/__tests__/support/browser";
import {
  createUniqueWord,
  makeBuddies,
  seedPracticeDates,
  seedPracticedPiece,
  waitForSearchEntry,
} from "@/__tests__/support/buddies";
import { seedSharedStreak } from "@/dev/seed/seedSharedStreak";
import { addDaysToDate, listDates, toLocalDate } from "@/domain/calendar";
import { getPairId } from "@/domain/pairId";
import { getRolloverTime } from "@/domain/sharedStreak";
import { refreshSharedStreak } from "@/functions/sharedStreaks/refreshSharedStreak";

const ANA = { profile: { displayName: "Ana Silva" } };
const BEN = { profile: { displayName: "Ben Okoro" } };

async function searchDiscover(page: Page, text: string): Promise<void> {
  await page.goto("/discover");
  await page.getByRole("searchbox").fill(text);
}

async function logPractice(page: Page): Promise<void> {
  await getButton(page, "Quick log").click();
  await page.getByRole("textbox", { name: "Minutes" }).fill("10");
  await getButton(page, /^Save/).click();
}

test("a musician found by piece, instrument and level becomes a buddy", async ({ createMusician }) => {
  const ana = await createMusician(ANA);
  const ben = await createMusician({
    profile: { ...BEN.profile, instruments: ["cello"], level: "advanced" },
  });
  const title = createUniqueWord();
  await seedPracticedPiece(ben, { title, composer: "Antonín Dvořák" });
  await waitForSearchEntry(ben, 1);

  await searchDiscover(ana.page, `dvorak ${title}`);
  await getButton(ana.page, "Instrument: Any instrument").click();
  await ana.page.getByRole("radio", { name: "Cello" }).click();
  await getButton(ana.page, "Level: Any level").click();
  await ana.page.getByRole("radio", { name: "Advanced" }).click();
  await getButton(ana.page, new RegExp(`^Ben Okoro.*${title}`)).click();
  await getButton(ana.page, "Request buddy").click();
  await ben.page.goto("/");
  await getButton(ben.page, /Ana would like to be buddies/).click();
  await getButton(ben.page, "Accept Ana Silva").click();

  await expect(getButton(ana.page, "Buddies")).toBeVisible();
});

test("acceptance 9: after a block, the blocked user no longer finds the blocker in Discover", async ({
  createMusician,
}) => {
  const [ana, ben] = [await createMusician(ANA), await createMusician(BEN)];
  await waitForSearchEntry(ana);
  await searchDiscover(ben.page, ana.profile.handle);
  await expect(getButton(ben.page, /^Ana Silva/)).toHaveCount(1);

  await ana.page.goto(`/musicians/${ben.uid}`);
  await getButton(ana.page, "More options").click();
  await getButton(ana.page, "Block").click();
  await ana.page.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();
  await expect(ana.page.getByText("Ben is blocked")).toBeVisible();

  await searchDiscover(ben.page, ana.profile.handle);
  await expect(ben.page.getByText("No musicians found")).toBeVisible();
});

test("unblocking in Settings makes the profile available again", async ({ createMusician }) => {
  const [ana, ben] = [await createMusician(ANA), await createMusician(BEN)];
  await ana.api.blocks.blockUser(ben.uid);

  await ana.page.goto("/settings/blocked");
  await getButton(ana.page, "Unblock Ben Okoro").click();
  await getButton(ana.page, "Unblock").click();
  await expect(ana.page.getByText("No one is blocked")).toBeVisible();

  await ana.page.goto(`/musicians/${ben.uid}`);
  await expect(getButton(ana.page, "Request buddy")).toBeVisible();
});

test("an accepted invitation puts a shared streak on Home", async ({ createMusician }) => {
  const [ana, ben] = [await createMusician(ANA), await createMusician(BEN)];
  await makeBuddies(ana, ben);

  await ana.page.goto(`/musicians/${ben.uid}`);
  await getButton(ana.page, "Start a shared streak").click();
  await ben.page.goto("/");
  await getButton(ben.page, /Ana would like to share a streak/).click();
  await getButton(ben.page, "Accept shared streak with Ana Silva").click();

  await ana.page.goto("/");
  await expect(getButton(ana.page, /^You and Ben · 0 days/)).toBeVisible();
});

test("acceptance 12: a shared streak of 3 reads 4 after both practice and the date rolls over", async ({
  createMusician,
}) => {
  const [ana, ben] = [await createMusician(ANA), await createMusician(BEN)];
  const { timeZone } = ana.settings;
  const today = toLocalDate(new Date(), timeZone);
  const startDate = addDaysToDate(today, -3);
  await makeBuddies(ana, ben);
  await Promise.all([ana, ben].map((user) => seedPracticeDates(user, listDates(startDate, 3))));
  await seedSharedStreak(admin, [ana.uid, ben.uid], startDate);

  for (const { page } of [ana, ben]) {
    await page.goto("/");
    await logPractice(page);
  }
  await expect(getButton(ana.page, "You and Ben · 3 days · You both practiced today")).toBeVisible();
  await expect(getButton(ben.page, "You and Ana · 3 days · You both practiced today")).toBeVisible();
  await refreshSharedStreak(admin, getPairId(ana.uid, ben.uid), getRolloverTime(today, [timeZone]));

  await expect(getButton(ana.page, /^You and Ben · 4 days/)).toBeVisible();
  await expect(getButton(ben.page, /^You and Ana · 4 days/)).toBeVisible();
});

test("a link to one's own uid opens the own profile", async ({ musician: { page, uid } }) => {
  await page.goto(`/musicians/${uid}`);

  await expect(page).toHaveURL("/profile");
});
