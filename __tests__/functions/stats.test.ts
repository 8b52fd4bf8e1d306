import { createSession, TEST_NOW } from "@/__tests__/support/app/records";
import {
  admin,
  createDependenciesAt,
  createTestUser,
  readDocument,
  seedTestUser,
  waitForAssertion,
} from "@/__tests__/support/backend";
import { countServerReads } from "@/benchmarks/support/countServerReads";
import { recomputeSessionTotals } from "@/functions/stats/recomputeSessionTotals";
import { recordCommunityActivity } from "@/functions/stats/recordCommunityActivity";

// These dates precede the real clock, so the emulator's trigger and the direct calls agree on the streak.
const [MONDAY, TUESDAY, WEDNESDAY] = ["2025-03-10", "2025-03-11", "2025-03-12"];

/** Writes the change and runs the handler, so the test does not wait for the emulator's own trigger. */
async function applyChange(uid, before, after) {
  const { id, ...fields } = after ?? before;
  const reference = admin.firestore.doc(`users/${uid}/sessions/${id}`);
  await (after ? reference.set(fields) : reference.delete());
  await recomputeSessionTotals(admin, uid, { before, after });
}

async function addSession(uid, fields = {}) {
  const session = createSession({ localDate: MONDAY, ...fields });
  await applyChange(uid, null, session);
  return session;
}

const readStats = (uid) => readDocument(`userStats/${uid}`);
const readPieceStats = (uid, pieceId) => readDocument(`users/${uid}/pieceStats/${pieceId}`);
const readDailyTotals = async (uid, year = 2025) =>
  (await readDocument(`userStats/${uid}/yearlyTotals/${year}`)).secondsByDate;

describe("session totals", () => {
  test("a session saved by the app earns a streak and the first badge", async () => {
    const { uid, api } = await createTestUser();
    const record = createSession({ localDate: MONDAY });

    await api.userData.commitWrite(uid, { collection: "sessions", id: record.id, record });

    await waitForAssertion(async () =>
      expect(await readStats(uid)).toMatchObject({
        streak: { current: 1 },
        badges: { firstSession: expect.any(Number) },
      }),
    );
  });

  test("sessions on one date add up", async () => {
    const { uid } = await seedTestUser();

    await addSession(uid, { durationSec: 90 });
    await addSession(uid, { durationSec: 100 });

    expect(await readDailyTotals(uid)).toEqual({ [MONDAY]: 190 });
  });

  test("a late log that fills a gap joins the streak", async () => {
    const { uid } = await seedTestUser();

    for (const localDate of [MONDAY, WEDNESDAY, TUESDAY]) await addSession(uid, { localDate });

    expect((await readStats(uid)).streak).toEqual({ current: 3, longest: 3, lastPracticeDate: WEDNESDAY });
  });

  test("a session dated in the future does not count toward the streak", async () => {
    const { uid } = await seedTestUser();

    await addSession(uid, { localDate: "2099-01-01" });

    expect((await readStats(uid)).streak.current).toBe(0);
  });

  test("moving a session to another year moves its seconds", async () => {
    const { uid } = await seedTestUser();
    const session = await addSession(uid, { localDate: "2024-12-31" });

    await applyChange(uid, session, { ...session, localDate: "2025-01-01" });

    expect([await readDailyTotals(uid, 2024), await readDailyTotals(uid)]).toEqual([
      {},
      { "2025-01-01": 600 },
    ]);
  });

  test("deleting a session lowers both streak figures", async () => {
    const { uid } = await seedTestUser();
    await addSession(uid);
    const session = await addSession(uid, { localDate: TUESDAY });

    await applyChange(uid, session, null);

    expect((await readStats(uid)).streak).toMatchObject({ current: 1, longest: 1 });
  });

  test("deleting a session takes no badge back", async () => {
    const { uid } = await seedTestUser();
    const session = await addSession(uid);
    const { badges } = await readStats(uid);

    await applyChange(uid, session, null);

    expect((await readStats(uid)).badges).toEqual(badges);
  });

  test("a duplicate event changes nothing", async () => {
    const { uid } = await seedTestUser();
    const session = await addSession(uid);
    const expectedStats = await readStats(uid);

    await recomputeSessionTotals(admin, uid, { before: null, after: session });

    expect(await readStats(uid)).toEqual(expectedStats);
  });

  test("a creation event that arrives after the deletion restores nothing", async () => {
    const { uid } = await seedTestUser();
    const session = await addSession(uid);
    await applyChange(uid, session, null);

    await recomputeSessionTotals(admin, uid, { before: null, after: session });

    expect((await readStats(uid)).totalDurationSec).toBe(0);
  });

  test("an edit of only the note and mood reads nothing", async () => {
    const before = createSession();
    const after = { ...before, note: "Slower next time", mood: 4 };

    expect(await countServerReads(() => recomputeSessionTotals(admin, "any", { before, after }))).toBe(0);
  });

  test("a save with ten years of totals takes at most 30 reads", async () => {
    const { uid } = await seedTestUser();
    for (let year = 2015; year <= 2025; year++) {
      await admin.firestore
        .doc(`userStats/${uid}/yearlyTotals/${year}`)
        .set({ secondsByDate: { [`${year}-01-01`]: 60 } });
    }
    const change = {
      before: createSession({ localDate: "2015-06-01", pieceId: "a" }),
      after: createSession({ pieceId: "b" }),
    };

    expect(await countServerReads(() => recomputeSessionTotals(admin, uid, change))).toBeLessThanOrEqual(30);
  });

  test("nothing is written for a deleted account", async () => {
    const { uid } = await seedTestUser({ account: { status: "deleted" } });

    await addSession(uid);

    expect(await readStats(uid)).toBeNull();
  });

  test("a time zone that Intl rejects does not stop the totals", async () => {
    const { uid } = await seedTestUser({ settings: { timeZone: "Mars/Olympus" } });

    await addSession(uid);

    expect((await readStats(uid)).totalDurationSec).toBe(600);
  });
});

describe("piece totals", () => {
  test("a piece's total spans years", async () => {
    const { uid } = await seedTestUser();

    const latestSession = await addSession(uid, { pieceId: "a" });
    await addSession(uid, { pieceId: "a", localDate: "2019-05-01" });

    expect(await readPieceStats(uid, "a")).toMatchObject({
      totalDurationSec: 1200,
      lastPracticedAt: latestSession.startedAt,
    });
  });

  test("changing a session's piece moves its seconds", async () => {
    const { uid } = await seedTestUser();
    const session = await addSession(uid, { pieceId: "a" });

    await applyChange(uid, session, { ...session, pieceId: "b" });

    expect([await readPieceStats(uid, "a"), await readPieceStats(uid, "b")]).toMatchObject([
      null,
      { totalDurationSec: 600 },
    ]);
  });
});

describe("community counts", () => {
  test("the first win earns its badge at the current time", async () => {
    const { uid } = await seedTestUser();

    await recordCommunityActivity(createDependenciesAt(TEST_NOW), uid, "winCount", "post");

    expect((await readStats(uid)).badges).toEqual({ firstWin: TEST_NOW.getTime() });
  });

  test("rejoining a room counts once", async () => {
    const { uid } = await seedTestUser();

    for (const roomId of ["a", "b", "a"])
      await recordCommunityActivity(admin, uid, "roomsJoinedCount", roomId);

    expect((await readStats(uid)).roomsJoinedCount).toBe(2);
  });

  test("a later session keeps the counts", async () => {
    const { uid } = await seedTestUser();
    await recordCommunityActivity(admin, uid, "winCount", "post");

    await addSession(uid);

    expect((await readStats(uid)).winCount).toBe(1);
  });

  test("nothing is counted for a deleted account", async () => {
    const { uid } = await seedTestUser({ account: { status: "deleted" } });

    await recordCommunityActivity(admin, uid, "winCount", "post");

    expect(await readStats(uid)).toBeNull();
  });
});
