import { subDays } from "date-fns/subDays";
import { randomUUID } from "node:crypto";

import {
  admin,
  createDependenciesAt,
  createTestUser,
  listPushes,
  readDocument,
  seedTestUser,
  waitForAssertion,
} from "@/__tests__/support/backend";
import { makeBuddies } from "@/__tests__/support/buddies";
import { applyAccept, applyRequest } from "@/domain/buddies";
import { getPairId } from "@/domain/pairId";
import {
  copyProfileToBuddyLists,
  expireBuddyRequests,
  purgeBuddies,
} from "@/functions/buddies/buddyMaintenance";
import { areBuddies, fetchBuddyList, listBuddyIds } from "@/functions/buddies/buddyQueries";
import { changeBuddy } from "@/functions/buddies/changeBuddy";
import { consumeRateLimit } from "@/functions/shared/rateLimit";
import {
  type BuddyRelation,
  MAX_BUDDY_COUNT,
  MAX_BUDDY_REQUESTS_PER_DAY,
  MAX_INCOMING_REQUEST_COUNT,
} from "@/types/buddy";

type User = Awaited<ReturnType<typeof seedTestUser>>;

async function readRelation(owner: User, other: User) {
  return (await fetchBuddyList(admin.firestore, owner.uid)).entries[other.uid]?.relation ?? null;
}

async function readListUpdateTime({ uid }: User) {
  return (await admin.firestore.doc(`buddyLists/${uid}`).get()).updateTime;
}

function seedRequest(requester: User, addressee: User, sentAt = new Date()) {
  return changeBuddy(createDependenciesAt(sentAt), requester.uid, addressee.uid, applyRequest);
}

async function fillBuddyList({ uid, profile }: User, relation: BuddyRelation, count: number) {
  const entries = Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`filler${index}`, { relation, profile, createdAt: 0 }]),
  );
  await admin.firestore.doc(`buddyLists/${uid}`).set({ entries }, { merge: true });
}

test("an accepted request makes both users buddies", async () => {
  const [ana, ben] = await Promise.all([createTestUser(), createTestUser()]);

  await ana.api.buddies.requestBuddy(ben.uid);
  await ben.api.buddies.acceptRequest(ana.uid);

  expect([await readRelation(ana, ben), await readRelation(ben, ana)]).toEqual(["buddy", "buddy"]);
});

test("a request sent twice notifies its addressee once", async () => {
  const [ana, ben] = await Promise.all([
    createTestUser({ profile: { displayName: "Ana Silva" } }),
    createTestUser(),
  ]);
  const token = randomUUID();
  await ben.api.pushTokens.registerToken(token);

  await ana.api.buddies.requestBuddy(ben.uid);
  await ana.api.buddies.requestBuddy(ben.uid);

  expect(await listPushes(token)).toMatchObject([
    { body: "Ana Silva would like to be practice buddies.", data: { path: "/buddies" } },
  ]);
});

test("a decline removes the request for its addressee", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), createTestUser()]);
  await seedRequest(ana, ben);

  await ben.api.buddies.declineRequest(ana.uid);

  expect(await readRelation(ben, ana)).toBeNull();
});

test("a declined request looks pending to its sender, whose list is not written", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), createTestUser()]);
  await seedRequest(ana, ben);
  const expectedUpdateTime = await readListUpdateTime(ana);

  await ben.api.buddies.declineRequest(ana.uid);

  expect([await readRelation(ana, ben), await readListUpdateTime(ana)]).toEqual([
    "sentRequest",
    expectedUpdateTime,
  ]);
});

test("a canceled request cannot be accepted", async () => {
  const [ana, ben] = await Promise.all([createTestUser(), createTestUser()]);
  await seedRequest(ana, ben);

  await ana.api.buddies.cancelRequest(ben.uid);

  await expect(ben.api.buddies.acceptRequest(ana.uid)).rejects.toMatchObject({ reason: "notFound" });
});

test("a removal ends the link for both users", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), createTestUser()]);
  await makeBuddies(ana, ben);

  await ben.api.buddies.removeBuddy(ana.uid);

  expect([await readRelation(ana, ben), await readRelation(ben, ana)]).toEqual([null, null]);
});

test("concurrent crossed requests are accepted", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);

  await Promise.all([seedRequest(ana, ben), seedRequest(ben, ana)]);

  expect(await areBuddies(admin.firestore, ana.uid, ben.uid)).toBe(true);
});

test("a request to oneself is refused", async () => {
  const ana = await createTestUser();

  await expect(ana.api.buddies.requestBuddy(ana.uid)).rejects.toMatchObject({ reason: "invalidInput" });
});

test("a request to a suspended user is refused", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser({ account: { status: "suspended" } })]);

  await expect(seedRequest(ana, ben)).rejects.toMatchObject({ reason: "notFound" });
});

test.each([
  ["addressee", "buddyLimitReached"],
  ["requester", "otherBuddyLimitReached"],
] as const)("an acceptance is refused when the %s has 500 buddies", async (role, reason) => {
  const users = { requester: await seedTestUser(), addressee: await seedTestUser() };
  await seedRequest(users.requester, users.addressee);
  await fillBuddyList(users[role], "buddy", MAX_BUDDY_COUNT);

  const acceptance = changeBuddy(admin, users.addressee.uid, users.requester.uid, applyAccept);

  await expect(acceptance).rejects.toMatchObject({ reason });
});

test("a request is refused when its addressee has 200 waiting", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await fillBuddyList(ben, "incomingRequest", MAX_INCOMING_REQUEST_COUNT);

  await expect(seedRequest(ana, ben)).rejects.toMatchObject({ reason: "otherBuddyLimitReached" });
});

test("a request past the daily limit is refused", async () => {
  const [ana, ben] = await Promise.all([createTestUser(), seedTestUser()]);
  const limit = { maxCount: MAX_BUDDY_REQUESTS_PER_DAY, windowSec: 3600 };
  for (let callCount = 0; callCount < limit.maxCount; callCount++) {
    await consumeRateLimit(admin.firestore, `requestBuddy:${ana.uid}`, limit, new Date());
  }

  await expect(ana.api.buddies.requestBuddy(ben.uid)).rejects.toMatchObject({
    reason: "buddyRequestLimitReached",
  });
});

test.each([
  [31, null],
  [29, "sentRequest"],
])("the expiry job leaves a request of %i days as %s", async (ageDays, expectedRelation) => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await seedRequest(ana, ben, subDays(new Date(), ageDays));

  await expireBuddyRequests(admin, new Date());

  expect(await readRelation(ana, ben)).toBe(expectedRelation);
});

test("a new display name reaches a buddy's list", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await makeBuddies(ana, ben);

  await admin.firestore.doc(`profiles/${ana.uid}`).update({ displayName: "Ana Renamed" });

  await waitForAssertion(async () => {
    const { entries } = await fetchBuddyList(admin.firestore, ben.uid);
    expect(entries[ana.uid]?.profile.displayName).toBe("Ana Renamed");
  });
});

test("a profile trigger that is delivered again changes nothing", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await makeBuddies(ana, ben);
  const expectedList = await fetchBuddyList(admin.firestore, ben.uid);

  await copyProfileToBuddyLists(admin, ana.uid);

  expect(await fetchBuddyList(admin.firestore, ben.uid)).toEqual(expectedList);
});

test("a deleted account leaves its buddies' lists", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await makeBuddies(ana, ben);

  await admin.firestore.doc(`accounts/${ana.uid}`).update({ status: "deleted" });

  await waitForAssertion(async () => expect(await listBuddyIds(admin.firestore, ben.uid)).toEqual([]));
});

test("purgeBuddies deletes the user's links and list", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await makeBuddies(ana, ben);

  await purgeBuddies(admin, ana.uid);

  const paths = [`buddies/${getPairId(ana.uid, ben.uid)}`, `buddyLists/${ana.uid}`];
  expect(await Promise.all(paths.map(readDocument))).toEqual([null, null]);
});
