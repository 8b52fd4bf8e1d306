import {
  createPiece,
  createSession,
  createTestServices,
  createTestStores,
  flushPromises,
  TEST_UID,
} from "@/__tests__/support/app";
import { AppError } from "@/types/appError";

beforeEach(() => jest.useFakeTimers());

async function createPracticeLog(options = {}) {
  const services = createTestServices(options);
  const { practiceLog } = await createTestStores(services);
  return { services, practiceLog, commitWrite: services.api.userData.commitWrite };
}

test("a save resolves while the request is still pending", async () => {
  const { practiceLog, commitWrite } = await createPracticeLog();
  commitWrite.mockReturnValue(new Promise(() => undefined));
  const session = createSession();

  await practiceLog.saveSession(session);

  expect(practiceLog.sessions.getState()).toEqual([session]);
});

test("a save that cannot be written to disk rejects and shows nothing", async () => {
  const { practiceLog, services } = await createPracticeLog();
  services.device.storage.setItem.mockRejectedValueOnce(new Error("disk full"));

  await expect(practiceLog.saveSession(createSession())).rejects.toThrow("disk full");

  expect(practiceLog.sessions.getState()).toEqual([]);
});

test("a session shorter than 60 s is rejected before it is queued", async () => {
  const { practiceLog } = await createPracticeLog({ isOnline: false });

  await expect(practiceLog.saveSession(createSession({ durationSec: 59 }))).rejects.toThrow();

  expect(practiceLog.syncQueue.getState().pendingWrites).toEqual([]);
});

test("a session saved offline survives a restart", async () => {
  const { practiceLog, services } = await createPracticeLog({ isOnline: false });
  const session = createSession();
  await practiceLog.saveSession(session);

  const restarted = await createTestStores(services);

  expect(restarted.practiceLog.sessions.getState()).toEqual([session]);
});

test("reconnecting replays the writes in the order of their saves", async () => {
  const { practiceLog, services, commitWrite } = await createPracticeLog({ isOnline: false });
  const piece = createPiece();
  const session = createSession({ pieceId: piece.id });
  await practiceLog.savePiece(piece);
  await practiceLog.saveSession(session);

  services.setOnline(true);
  await flushPromises();

  expect(commitWrite.mock.calls.map(([, write]) => write.id)).toEqual([piece.id, session.id]);
});

test("a session created and deleted offline reaches the server only as a deletion", async () => {
  const { practiceLog, services, commitWrite } = await createPracticeLog({ isOnline: false });
  const session = createSession();
  await practiceLog.saveSession(session);
  await practiceLog.deleteRecord("sessions", session.id);

  services.setOnline(true);
  await flushPromises();

  expect(commitWrite.mock.calls).toEqual([
    [TEST_UID, { collection: "sessions", id: session.id, record: null }],
  ]);
  expect(practiceLog.sessions.getState()).toEqual([]);
});

test("an acknowledged session stays visible before its snapshot arrives", async () => {
  const { practiceLog } = await createPracticeLog();
  const sessionCounts = [];
  practiceLog.sessions.subscribe((sessions) => sessionCounts.push(sessions.length));

  await practiceLog.saveSession(createSession());
  await flushPromises();

  expect(practiceLog.syncQueue.getState().pendingWrites).toEqual([]);
  expect(new Set(sessionCounts)).toEqual(new Set([1]));
});

test("an edit made while its session is in flight is sent afterwards", async () => {
  const { practiceLog, commitWrite } = await createPracticeLog();
  let acknowledgeWrite;
  commitWrite.mockReturnValueOnce(new Promise((resolve) => (acknowledgeWrite = resolve)));
  const session = createSession();
  await practiceLog.saveSession(session);
  await practiceLog.saveSession({ ...session, note: "Slower" });

  acknowledgeWrite();
  await flushPromises();

  expect(commitWrite.mock.lastCall[1].record.note).toBe("Slower");
});

test.each(["timeout", "offline", "unauthenticated", "accountInactive", "unknown"])(
  "a write that fails with %s is retried",
  async (reason) => {
    const { practiceLog, commitWrite } = await createPracticeLog();
    commitWrite.mockRejectedValueOnce(new AppError(reason, "injected"));
    await practiceLog.saveSession(createSession());

    await jest.advanceTimersByTimeAsync(1000);

    expect(commitWrite).toHaveBeenCalledTimes(2);
    expect(practiceLog.syncQueue.getState()).toEqual({ pendingWrites: [], refusedWrites: [] });
  },
);

test("the retry delay doubles after each failure", async () => {
  const { practiceLog, commitWrite } = await createPracticeLog();
  commitWrite.mockRejectedValue(new AppError("timeout", "injected"));
  await practiceLog.saveSession(createSession());

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(commitWrite).toHaveBeenCalledTimes(4);
});

test("a refused write keeps its content and does not hold back later writes", async () => {
  const { practiceLog, commitWrite } = await createPracticeLog();
  commitWrite.mockRejectedValueOnce(new AppError("permissionDenied", "injected"));
  const [refused, accepted] = [createSession({ note: "Bar 17" }), createSession()];

  await practiceLog.saveSession(refused);
  await practiceLog.saveSession(accepted);
  await flushPromises();

  expect(practiceLog.syncQueue.getState().refusedWrites.map((write) => write.record)).toEqual([refused]);
  expect(practiceLog.sessions.getState()).toEqual([accepted]);
});

test("the queue pauses while the account is inactive", async () => {
  const subscribeToAccount = jest.fn(() => () => undefined);
  const { practiceLog, commitWrite } = await createPracticeLog({ api: { userData: { subscribeToAccount } } });
  subscribeToAccount.mock.lastCall[1].onError(new AppError("permissionDenied", "suspended"));

  await practiceLog.saveSession(createSession());
  await flushPromises();

  expect(commitWrite).not.toHaveBeenCalled();
});

test("two quick settings changes both apply", async () => {
  const { practiceLog } = await createPracticeLog({ isOnline: false });

  await Promise.all([
    practiceLog.updateSettings({ dailyGoalMin: 45 }),
    practiceLog.updateSettings({ reminderTime: "19:00" }),
  ]);

  expect(practiceLog.settings.getState()).toMatchObject({ dailyGoalMin: 45, reminderTime: "19:00" });
});
