import {
  createPiece,
  createSession,
  createTestServices,
  createTestStores,
  flushPromises,
  TEST_TODAY,
} from "@/__tests__/support/app";
import { addDaysToDate, listDates } from "@/domain/calendar";
import { getDaySec, getPracticeSummary } from "@/domain/practiceTotals";

async function createPracticeLog(server, options = {}) {
  return (await createTestStores(createTestServices({ server, ...options }))).practiceLog;
}

test("a session that the server's totals already include counts once", async () => {
  const practiceLog = await createPracticeLog({
    sessions: [createSession()],
    dailyTotals: { [TEST_TODAY]: 600 },
  });

  expect(getDaySec(practiceLog.totals.getState(), TEST_TODAY)).toBe(600);
});

test("a session counts before the server's totals include it", async () => {
  const practiceLog = await createPracticeLog({ sessions: [createSession()], dailyTotals: {} });

  expect(getDaySec(practiceLog.totals.getState(), TEST_TODAY)).toBe(600);
});

test("a session deleted offline leaves the totals at once", async () => {
  const session = createSession();
  const practiceLog = await createPracticeLog(
    { sessions: [session], dailyTotals: { [TEST_TODAY]: 600 } },
    { isOnline: false },
  );

  await practiceLog.deleteRecord("sessions", session.id);

  expect(getDaySec(practiceLog.totals.getState(), TEST_TODAY)).toBe(0);
});

test("a streak continues from the server's totals into the cached sessions", async () => {
  const dates = listDates(addDaysToDate(TEST_TODAY, -119), 120);
  const practiceLog = await createPracticeLog({
    sessions: dates.slice(-91).map((localDate) => createSession({ localDate })),
    dailyTotals: Object.fromEntries(dates.map((date) => [date, 600])),
  });

  expect(getPracticeSummary(practiceLog.totals.getState(), TEST_TODAY).streak.current).toBe(120);
});

test("a piece's total adds only the sessions after the server's lastPracticedAt", async () => {
  const piece = createPiece();
  const counted = createSession({ pieceId: piece.id, localDate: "2027-03-09" });
  const practiceLog = await createPracticeLog({
    pieces: [piece],
    sessions: [counted, createSession({ pieceId: piece.id })],
    pieceStats: [{ id: piece.id, totalDurationSec: 5000, lastPracticedAt: counted.startedAt }],
  });

  expect(practiceLog.pieces.getState()[0].totalDurationSec).toBe(5600);
});

test("a launch without any snapshot is ready from the cache", async () => {
  const onlineServices = createTestServices({ server: { sessions: [createSession()] } });
  await createTestStores(onlineServices);
  const server = Object.fromEntries(Object.keys(onlineServices.server).map((name) => [name, undefined]));

  const practiceLog = await createPracticeLog(server, {
    isOnline: false,
    device: { storage: onlineServices.device.storage },
  });
  await flushPromises();

  expect(practiceLog.loadStatus.getState()).toBe("ready");
  expect(practiceLog.sessions.getState()).toHaveLength(1);
});

test("a user without a profile needs onboarding", async () => {
  const practiceLog = await createPracticeLog({ profile: null, settings: null });

  expect(practiceLog.loadStatus.getState()).toBe("needsOnboarding");
});

test("a profile that has not arrived does not start onboarding", async () => {
  const practiceLog = await createPracticeLog({ profile: undefined });

  expect(practiceLog.loadStatus.getState()).toBe("loading");
});

test("a stored timeZone that Intl rejects under every alias reads as UTC", async () => {
  const practiceLog = await createPracticeLog({});

  await practiceLog.updateSettings({ timeZone: "Mars/Olympus_Mons" });

  expect(practiceLog.settings.getState().timeZone).toBe("UTC");
});
