import {
  admin,
  createDependenciesAt,
  createTestUser,
  readDocument,
  seedTestUser,
} from "@/__tests__/support/backend";
import { fetchAccount } from "@/functions/shared/accounts";
import { swapSpark } from "@/functions/sparks/swapSpark";

const NOW = new Date("2027-02-09T12:00Z");

async function swapSparkAt(uid: string, now: Date) {
  const account = await fetchAccount(admin.firestore, uid);
  if (account === null) throw new Error(`accounts/${uid} does not exist`);
  return swapSpark(createDependenciesAt(now), account);
}

test("the callable stores the Spark that it returns", async () => {
  const { uid, api } = await createTestUser();

  const spark = await api.sparks.swapSpark();

  expect(await readDocument(`users/${uid}/sparks/${spark.date}`)).toEqual(spark);
});

test("the fourth swap of a date is refused", async () => {
  const { uid } = await seedTestUser();
  for (let swapCount = 0; swapCount < 3; swapCount++) await swapSparkAt(uid, NOW);

  await expect(swapSparkAt(uid, NOW)).rejects.toMatchObject({ reason: "swapLimitReached" });
});

test("of two concurrent requests for the last swap, one succeeds", async () => {
  const { uid } = await seedTestUser({ account: { swapsUsedToday: 2, lastSwapDate: "2027-02-09" } });

  const results = await Promise.allSettled([swapSparkAt(uid, NOW), swapSparkAt(uid, NOW)]);

  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("the swap count restarts at the user's own midnight", async () => {
  const { uid } = await seedTestUser({
    settings: { timeZone: "Asia/Tokyo" },
    account: { swapsUsedToday: 3, lastSwapDate: "2027-02-09" },
  });

  await swapSparkAt(uid, new Date("2027-02-09T15:00Z"));

  expect(await readDocument(`accounts/${uid}`)).toMatchObject({
    swapsUsedToday: 1,
    lastSwapDate: "2027-02-10",
  });
});

test("a done Spark cannot be swapped", async () => {
  const { uid } = await seedTestUser();
  const { date } = await swapSparkAt(uid, NOW);
  await admin.firestore.doc(`users/${uid}/sparks/${date}`).update({ status: "done" });

  await expect(swapSparkAt(uid, NOW)).rejects.toMatchObject({ reason: "invalidInput" });
});
