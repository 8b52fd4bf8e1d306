import { randomUUID } from "node:crypto";

import {
  admin,
  createTestUser,
  listPushes,
  readDocument,
  type TestUser,
  waitForAssertion,
} from "@/__tests__/support/backend";
import { findMiddayTimeZone } from "@/__tests__/support/browser/findMiddayTimeZone";
import { makeBuddies, seedPracticeDates } from "@/__tests__/support/buddies";
import { seedSharedStreak } from "@/dev/seed/seedSharedStreak";
import { addDaysToDate, getDayEnd, toInstant, toLocalDate } from "@/domain/calendar";
import { getPairId } from "@/domain/pairId";
import { refreshSharedStreak } from "@/functions/sharedStreaks/refreshSharedStreak";
import {
  purgeSharedStreaks,
  refreshDueSharedStreaks,
} from "@/functions/sharedStreaks/sharedStreakMaintenance";

// At midday, the triggers that run on the system clock reach neither an "at risk" time nor a rollover.
const timeZone = findMiddayTimeZone(new Date());
const today = toLocalDate(new Date(), timeZone);
const yesterday = addDaysToDate(today, -1);
const evening = toInstant(today, "20:00", timeZone);

function createUser() {
  return createTestUser({ settings: { timeZone } });
}

async function createBuddies(firstUser?: TestUser) {
  const [ana, ben] = await Promise.all([firstUser ?? createUser(), createUser()]);
  await makeBuddies(ana, ben);
  const pairId = getPairId(ana.uid, ben.uid);
  return { ana, ben, pairId, readStreak: () => readDocument(`sharedStreaks/${pairId}`) };
}

/** Accepted yesterday, without practice. */
async function createActiveStreak(firstUser?: TestUser) {
  const pair = await createBuddies(firstUser);
  await seedSharedStreak(admin, [pair.ana.uid, pair.ben.uid], yesterday);
  return pair;
}

/** Accepted two days ago. Only Ana practiced yesterday. */
async function createBrokenStreak() {
  const pair = await createBuddies();
  await seedPracticeDates(pair.ana, [yesterday]);
  await seedSharedStreak(admin, [pair.ana.uid, pair.ben.uid], addDaysToDate(today, -2));
  return pair;
}

async function registerToken({ api }: TestUser) {
  const token = randomUUID();
  await api.pushTokens.registerToken(token);
  return token;
}

test("an invitation to a user who is not a buddy is refused", async () => {
  const [ana, ben] = await Promise.all([createUser(), createUser()]);

  await expect(ana.api.sharedStreaks.startSharedStreak(ben.uid)).rejects.toMatchObject({
    reason: "notBuddies",
  });
});

test("an accepted invitation starts a streak today", async () => {
  const { ana, ben, readStreak } = await createBuddies();

  await ana.api.sharedStreaks.startSharedStreak(ben.uid);
  await ben.api.sharedStreaks.acceptSharedStreak(ana.uid);

  expect(await readStreak()).toMatchObject({ status: "active", startDate: today, current: 0 });
});

test("the inviter cannot accept the own invitation", async () => {
  const { ana, ben } = await createBuddies();
  await ana.api.sharedStreaks.startSharedStreak(ben.uid);

  await expect(ana.api.sharedStreaks.acceptSharedStreak(ben.uid)).rejects.toMatchObject({
    reason: "notFound",
  });
});

test("crossed invitations start the streak", async () => {
  const { ana, ben, readStreak } = await createBuddies();

  await ana.api.sharedStreaks.startSharedStreak(ben.uid);
  await ben.api.sharedStreaks.startSharedStreak(ana.uid);

  expect(await readStreak()).toMatchObject({ status: "active" });
});

test("a session shows in the streak before the rollover, without changing the count", async () => {
  const { ana, readStreak } = await createActiveStreak();

  await seedPracticeDates(ana, [today]);

  await waitForAssertion(async () =>
    expect(await readStreak()).toMatchObject({ current: 0, practicedDates: { [ana.uid]: [today] } }),
  );
});

test("a rollover that runs twice counts the date once", async () => {
  const { ana, ben, pairId, readStreak } = await createActiveStreak();
  await Promise.all([seedPracticeDates(ana, [today]), seedPracticeDates(ben, [today])]);

  await refreshSharedStreak(admin, pairId, getDayEnd(today, timeZone));
  await refreshSharedStreak(admin, pairId, getDayEnd(today, timeZone));

  expect(await readStreak()).toMatchObject({ status: "active", current: 1, lastBothDate: today });
});

test("the job catches up on a rollover that was due during downtime", async () => {
  const { ana, ben, readStreak } = await createBuddies();
  const startDate = addDaysToDate(today, -3);
  const clock = { getNow: () => toInstant(startDate, "12:00", timeZone) };
  await seedSharedStreak({ ...admin, clock }, [ana.uid, ben.uid], startDate);

  await refreshDueSharedStreaks(admin, new Date());

  expect(await readStreak()).toMatchObject({ status: "broken", resolvedDate: yesterday });
});

test("a late sync restores a broken streak", async () => {
  const { ben, readStreak } = await createBrokenStreak();

  await seedPracticeDates(ben, [yesterday]);

  await waitForAssertion(async () =>
    expect(await readStreak()).toMatchObject({ status: "active", current: 1 }),
  );
});

test("a late sync does not restore an ended streak", async () => {
  const { ana, ben, pairId, readStreak } = await createBrokenStreak();
  await ana.api.sharedStreaks.endSharedStreak(ben.uid);

  await seedPracticeDates(ben, [yesterday]);
  await refreshSharedStreak(admin, pairId, new Date());

  expect(await readStreak()).toMatchObject({ status: "ended" });
});

test("either user restarts a broken streak from today", async () => {
  const { ana, ben, readStreak } = await createBrokenStreak();

  await ben.api.sharedStreaks.startSharedStreak(ana.uid);

  expect(await readStreak()).toMatchObject({ status: "active", startDate: today, current: 0 });
});

test("removing the buddy ends the streak", async () => {
  const { ana, ben, readStreak } = await createActiveStreak();

  await ben.api.buddies.removeBuddy(ana.uid);

  expect(await readStreak()).toMatchObject({ status: "ended" });
});

test("only the user who has not practiced is notified at the at-risk time", async () => {
  const { ana, ben, pairId } = await createActiveStreak();
  const [anaToken, benToken] = await Promise.all([registerToken(ana), registerToken(ben)]);
  await seedPracticeDates(ana, [today]);

  await refreshSharedStreak(admin, pairId, evening);

  const pushes = [await listPushes(anaToken), await listPushes(benToken)];
  expect(pushes.map((list) => list.filter(({ data }) => data.kind === "sharedStreakAtRisk").length)).toEqual([
    0, 1,
  ]);
});

test("two streaks and a retry give one at-risk notification a day", async () => {
  const first = await createActiveStreak();
  const second = await createActiveStreak(first.ana);
  const token = await registerToken(first.ana);

  for (const { pairId } of [first, second, first]) await refreshSharedStreak(admin, pairId, evening);

  expect(await listPushes(token)).toHaveLength(1);
});

test("a new reminder time moves the next check", async () => {
  const { ana, pairId } = await createActiveStreak();

  await admin.firestore.doc(`users/${ana.uid}`).update({ reminderTime: "19:00" });

  const nextCheckAt = toInstant(today, "19:00", timeZone).getTime();
  await waitForAssertion(async () =>
    expect(await readDocument(`sharedStreakSchedules/${pairId}`)).toEqual({ nextCheckAt }),
  );
});

test("purgeSharedStreaks deletes the streak and its schedule", async () => {
  const { ana, pairId, readStreak } = await createActiveStreak();

  await purgeSharedStreaks(admin, ana.uid);

  expect([await readStreak(), await readDocument(`sharedStreakSchedules/${pairId}`)]).toEqual([null, null]);
});
