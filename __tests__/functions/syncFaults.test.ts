import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import fc from "fast-check";
import { Firestore } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import {
  createAccount,
  createProfile,
  createSession,
  createSettings,
  createTestServices,
  createTestStores,
} from "@/__tests__/support/app";
import { admin, waitUntil } from "@/__tests__/support/backend";
import { openResources } from "@/__tests__/support/cleanup";
import { createUserDataApi } from "@/api/userData";
import { addDaysToDate, toLocalDate } from "@/domain/calendar";
import { summarizePractice, sumSecondsByDate } from "@/domain/practiceSummary";
import { recomputeSessionTotals } from "@/functions/stats/recomputeSessionTotals";
import { AppError } from "@/types/appError";

const CLIENT_COUNT = 20;
const SESSIONS_PER_CLIENT = 50;
const SEED = 20270111;
const TIMEOUT_MS = 400_000;

const today = toLocalDate(new Date(), "UTC");
// No trigger runs in this project, so the test decides how often and in which order each event is delivered.
const projectId = `demo-faults-${randomUUID().slice(0, 8)}`;
const firestore = new Firestore({ projectId });

const stepArbitrary = fc.record({
  dayCount: fc.integer({ min: 0, max: 20 }),
  durationSec: fc.integer({ min: 60, max: 5400 }),
  fault: fc.constantFrom(null, null, null, null, "disconnect", "reconnect", "restart", "loseAcknowledgement"),
});

async function seedClient(uid) {
  await firestore.doc(`accounts/${uid}`).set(createAccount());
  await firestore.doc(`profiles/${uid}`).set(createProfile());
  await firestore.doc(`users/${uid}`).set(createSettings());
}

/** Saves one session for each of `steps` through the real stores, api and rules, injecting each step's fault. */
async function runClient(uid, clientFirestore, steps) {
  const userData = createUserDataApi({ firestore: clientFirestore });
  let losesAcknowledgement = false;

  async function commitWrite(writerUid, write) {
    await userData.commitWrite(writerUid, write);
    if (!losesAcknowledgement) return;
    losesAcknowledgement = false;
    throw new AppError("timeout", "injected");
  }

  const services = createTestServices({ api: { userData: { ...userData, commitWrite } }, now: new Date() });
  let stores = await createTestStores(services, uid);
  const sessions = [];
  for (const { dayCount, durationSec, fault } of steps) {
    if (fault === "disconnect" || fault === "reconnect") services.setOnline(fault === "reconnect");
    if (fault === "restart") stores = await createTestStores(services, uid);
    if (fault === "loseAcknowledgement") losesAcknowledgement = true;
    sessions.push(createSession({ localDate: addDaysToDate(today, -dayCount), durationSec }));
    await stores.practiceLog.saveSession(sessions.at(-1));
    // A round trip to the emulator lets the queue start its request before the next fault.
    await firestore.doc(`accounts/${uid}`).get();
  }

  services.setOnline(true);
  await waitUntil(() => stores.practiceLog.syncQueue.getState().pendingWrites.length === 0);
  await stores.dispose();
  return sessions;
}

async function deliverEventsTwice(uid, sessions) {
  const events = [...sessions, ...sessions].map((after) => ({ before: null, after }));
  const [shuffledEvents] = fc.sample(fc.shuffledSubarray(events, { minLength: events.length }), {
    seed: SEED,
    numRuns: 1,
  });
  for (const event of shuffledEvents) await recomputeSessionTotals({ ...admin, firestore }, uid, event);
}

test(
  "20 clients save 1,000 sessions through faults, and the server has each once with correct totals",
  async () => {
    const environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync("firestore.rules", "utf8") },
    });
    openResources.add(() => Promise.all([environment.cleanup(), firestore.terminate()]));
    const stepsByClient = fc.sample(
      fc.array(stepArbitrary, { minLength: SESSIONS_PER_CLIENT, maxLength: SESSIONS_PER_CLIENT }),
      { seed: SEED, numRuns: CLIENT_COUNT },
    );

    const clients = await Promise.all(
      stepsByClient.map(async (steps, index) => {
        const uid = `client${index}`;
        await seedClient(uid);
        const sessions = await runClient(uid, environment.authenticatedContext(uid).firestore(), steps);
        return { uid, sessions };
      }),
    );

    // The emulator locks all users' sessions for a query in a transaction, so the events run one at a time.
    for (const { uid, sessions } of clients) await deliverEventsTwice(uid, sessions);

    for (const { uid, sessions } of clients) {
      const { docs } = await firestore.collection(`users/${uid}/sessions`).get();
      const stats = await firestore.doc(`userStats/${uid}`).get();
      expect(new Set(docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() })))).toEqual(
        new Set(sessions),
      );
      expect(stats.data()).toMatchObject(summarizePractice(sumSecondsByDate(sessions), today));
    }
  },
  TIMEOUT_MS,
);
