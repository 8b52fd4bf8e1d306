import fc from "fast-check";

import { createSession, createTestServices, createTestStores, flushPromises } from "@/__tests__/support/app";
import { AppError } from "@/types/appError";

const MAX_RETRY_DELAY_MS = 60_000;

const STEPS = [
  "save",
  "editLast",
  "deleteLast",
  "goOffline",
  "goOnline",
  "restart",
  "loseRequest",
  "loseAcknowledgement",
  "stallAcknowledgement",
  "sendSnapshot",
  "wait",
];

/** Runs `steps` on one phone, then lets it reconnect. Returns what the user saved and what each side holds. */
async function runSteps(steps) {
  const serverSessions = new Map();
  const expectedSessions = new Map();
  const faults = [];

  async function commitWrite(_uid, { id, record }) {
    const fault = faults.shift();
    if (fault === "loseRequest") throw new AppError("offline", "injected");
    if (record === null) serverSessions.delete(id);
    else serverSessions.set(id, record);
    if (fault === "loseAcknowledgement") throw new AppError("timeout", "injected");
    if (fault === "stallAcknowledgement") await new Promise((resolve) => setTimeout(resolve, 10_000));
  }

  const services = createTestServices({ api: { userData: { commitWrite } } });
  let { practiceLog } = await createTestStores(services);

  async function saveSession(session) {
    expectedSessions.set(session.id, session);
    await practiceLog.saveSession(session);
  }

  for (const step of steps) {
    const lastSession = [...expectedSessions.values()].at(-1);
    if (step === "save") await saveSession(createSession());
    if (step === "editLast" && lastSession)
      await saveSession({ ...lastSession, durationSec: lastSession.durationSec + 60 });
    if (step === "deleteLast" && lastSession) {
      expectedSessions.delete(lastSession.id);
      await practiceLog.deleteRecord("sessions", lastSession.id);
    }
    if (step === "goOffline" || step === "goOnline") services.setOnline(step === "goOnline");
    if (step === "sendSnapshot" || step === "restart")
      services.server.sessions.emit([...serverSessions.values()]);
    if (step === "restart") ({ practiceLog } = await createTestStores(services));
    if (step.startsWith("lose") || step.startsWith("stall")) faults.push(step);
    if (step === "wait") await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    await flushPromises();
  }

  faults.length = 0;
  services.setOnline(true);
  await jest.advanceTimersByTimeAsync(2 * MAX_RETRY_DELAY_MS);
  const phoneSessions = new Map(practiceLog.sessions.getState().map((session) => [session.id, session]));
  return { expectedSessions, serverSessions, phoneSessions, queueState: practiceLog.syncQueue.getState() };
}

test("any mix of going offline, restarts and lost acknowledgements leaves each session on the server once", async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...STEPS), { maxLength: 40, size: "max" }), async (steps) => {
      const { expectedSessions, serverSessions, phoneSessions, queueState } = await runSteps(steps);

      expect(serverSessions).toEqual(expectedSessions);
      expect(phoneSessions).toEqual(expectedSessions);
      expect(queueState).toEqual({ pendingWrites: [], refusedWrites: [] });
    }),
    { seed: 20270111, numRuns: 200 },
  );
}, 60_000);
