import { createPiece } from "@/__tests__/support/app/records";
import {
  admin,
  createIsolatedFirestore,
  createTestUser,
  readDocument,
  seedTestUser,
  waitUntil,
} from "@/__tests__/support/backend";
import type { TestUserOptions } from "@/__tests__/support/backend/testUser";
import { toLocalTime } from "@/domain/calendar";
import { generateSpark } from "@/domain/spark/generateSpark";
import { generateDueSparks } from "@/functions/sparks/dailySparks";
import { buildSpark, MAX_SPARK_PIECE_COUNT } from "@/functions/sparks/sparkInputs";

// The instants lie in the past, so the job finds no due account of another test.
const DUE_TIME = new Date("2025-02-09T00:05Z");
const DATE = "2025-02-09";

async function readNextSparkAt(uid: string): Promise<number | null> {
  return (await readDocument(`accounts/${uid}`))?.nextSparkAt;
}

async function createDueUser(options: TestUserOptions = {}, dueTime = DUE_TIME) {
  const user = await seedTestUser(options);
  // The settings trigger would otherwise overwrite the due time.
  await waitUntil(() => readNextSparkAt(user.uid));
  await admin.firestore.doc(`accounts/${user.uid}`).update({ nextSparkAt: dueTime.getTime() });
  return user;
}

async function listSparkDates(uid: string): Promise<string[]> {
  return (await admin.firestore.collection(`users/${uid}/sparks`).get()).docs.map(({ id }) => id);
}

test("a time zone change moves the due time to 00:05 in the new zone", async () => {
  const { uid } = await seedTestUser();
  const utcDueTime = await waitUntil(() => readNextSparkAt(uid));

  await admin.firestore.doc(`users/${uid}`).update({ timeZone: "Asia/Kathmandu" });
  await waitUntil(async () => (await readNextSparkAt(uid)) !== utcDueTime);

  expect(toLocalTime(new Date(Number(await readNextSparkAt(uid))), "Asia/Kathmandu")).toBe("00:05");
});

test("the job stores the Spark that the phone generates", async () => {
  const { uid, profile, settings } = await createDueUser();

  await generateDueSparks(admin, DUE_TIME);

  const request = {
    date: DATE,
    profile: { ...profile, id: uid },
    preferences: settings,
    swapNumber: 0,
    replacedTitle: null,
  };
  expect(await readDocument(`users/${uid}/sparks/${DATE}`)).toEqual(generateSpark(request, []));
});

test("the job creates nothing before 00:05", async () => {
  const { uid } = await createDueUser();

  await generateDueSparks(admin, new Date("2025-02-09T00:04Z"));

  expect(await listSparkDates(uid)).toEqual([]);
});

test("the job keeps a Spark that the phone has already stored", async () => {
  const { uid } = await createDueUser();
  await admin.firestore.doc(`users/${uid}/sparks/${DATE}`).set({ status: "accepted" });

  await generateDueSparks(admin, DUE_TIME);

  expect(await readDocument(`users/${uid}/sparks/${DATE}`)).toEqual({ status: "accepted" });
});

test("after downtime the job creates only the current date's Spark", async () => {
  const { uid } = await createDueUser();

  await generateDueSparks(admin, new Date("2025-02-12T09:00Z"));

  expect(await listSparkDates(uid)).toEqual(["2025-02-12"]);
});

test("a date without a 00:05 gets exactly one Spark", async () => {
  const { uid } = await createDueUser(
    { settings: { timeZone: "America/Havana" } },
    new Date("2025-03-08T05:05Z"),
  );

  for (const time of ["03-08T05:05", "03-09T04:05", "03-09T05:05", "03-09T06:05", "03-10T03:50"]) {
    await generateDueSparks(admin, new Date(`2025-${time}Z`));
  }

  expect(await listSparkDates(uid)).toEqual(["2025-03-08", "2025-03-09"]);
});

test("a repertoire Spark names the least recently practiced piece that is not archived", async () => {
  const { uid } = await createDueUser({ settings: { sparkInterests: ["repertoire"] } });
  for (const [id, status, lastPracticedAt] of [
    ["archived", "archived", 1],
    ["older", "polishing", 2],
    ["newer", "learning", 3],
  ]) {
    const piece = { title: id, composer: null, status, isShownToOthers: false, createdAt: 0 };
    await admin.firestore.doc(`users/${uid}/pieces/${id}`).set(piece);
    await admin.firestore.doc(`users/${uid}/pieceStats/${id}`).set({ totalDurationSec: 60, lastPracticedAt });
  }

  await generateDueSparks(admin, DUE_TIME);

  expect(await readDocument(`users/${uid}/sparks/${DATE}`)).toMatchObject({ pieceId: "older" });
});

test("a repertoire Spark considers only the first MAX_SPARK_PIECE_COUNT pieces", async () => {
  const { profile, settings } = await seedTestUser({ settings: { sparkInterests: ["repertoire"] } });
  const firestore = createIsolatedFirestore();
  const batch = firestore.batch();
  const pieceIds = Array.from({ length: MAX_SPARK_PIECE_COUNT }, (_, index) => `piece${index}`);
  for (const id of [...pieceIds, "surplus"]) {
    const lastPracticedAt = id === "surplus" ? 1 : 2;
    batch.set(firestore.doc(`users/${profile.id}/pieces/${id}`), createPiece({ id }));
    batch.set(firestore.doc(`users/${profile.id}/pieceStats/${id}`), {
      totalDurationSec: 60,
      lastPracticedAt,
    });
  }
  await batch.commit();

  const request = { date: DATE, profile, preferences: settings, swapNumber: 0, replacedTitle: null };
  const spark = await buildSpark(firestore, request);

  expect(pieceIds).toContain(spark.pieceId);
});

test("a suspended account gets no Spark", async () => {
  const { uid } = await createDueUser({ account: { status: "suspended" } });

  await generateDueSparks(admin, DUE_TIME);

  expect(await listSparkDates(uid)).toEqual([]);
});

test("a time zone that Intl rejects gets the Spark of the UTC date", async () => {
  const { uid } = await createDueUser({ settings: { timeZone: "Mars/Olympus" } });

  await generateDueSparks(admin, DUE_TIME);

  expect(await listSparkDates(uid)).toEqual([DATE]);
});

test("saveSpark changes only the status of a Spark that the server already has", async () => {
  const { uid, api } = await createTestUser();
  const storedSpark = await api.sparks.swapSpark();

  const result = await api.sparks.saveSpark(uid, { ...storedSpark, title: "Outdated", status: "accepted" });

  expect(result).toEqual({ ...storedSpark, status: "accepted" });
});
