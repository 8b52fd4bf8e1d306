import type { Firestore } from "firebase-admin/firestore";

import { toLocalDate } from "@/domain/calendar";
import { getNextSparkTime } from "@/domain/spark/sparkSchedule";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { forEachDocument } from "@/functions/shared/documents";
import { fetchProfile, fetchSettings } from "@/functions/shared/users";
import type { Settings } from "@/types/settings";

import { buildSpark } from "./sparkInputs";

function getScheduleFields(settings: Settings | null, now: Date) {
  return { nextSparkAt: settings === null ? null : getNextSparkTime(now, settings.timeZone).getTime() };
}

/** Sets `nextSparkAt` from the stored time zone. The phone creates the Spark of the current date itself. */
export async function scheduleNextSpark(
  { firestore, clock }: FunctionDependencies,
  uid: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    if (isDeletedAccount(await fetchAccount(firestore, uid, transaction))) return;
    const settings = await fetchSettings(firestore, uid, transaction);
    transaction.update(firestore.doc(`accounts/${uid}`), getScheduleFields(settings, clock.getNow()));
  });
}

export async function generateDueSpark(firestore: Firestore, uid: string, now: Date): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    if (isDeletedAccount(await fetchAccount(firestore, uid, transaction))) return;
    const [settings, profile] = await Promise.all([
      fetchSettings(firestore, uid, transaction),
      fetchProfile(firestore, uid),
    ]);
    if (settings !== null && profile !== null) {
      const date = toLocalDate(now, settings.timeZone);
      const reference = firestore.doc(`users/${uid}/sparks/${date}`);
      if (!(await transaction.get(reference)).exists) {
        const request = { date, profile, preferences: settings, swapNumber: 0, replacedTitle: null };
        transaction.create(reference, await buildSpark(firestore, request));
      }
    }
    transaction.update(firestore.doc(`accounts/${uid}`), getScheduleFields(settings, now));
  });
}

/** After downtime a user gets the Spark of the current date only, and none for the dates in between. */
export function generateDueSparks({ firestore }: FunctionDependencies, now: Date): Promise<void> {
  const dueAccounts = firestore
    .collection("accounts")
    .where("status", "==", "active")
    .where("nextSparkAt", "<=", now.getTime())
    .orderBy("nextSparkAt");
  return forEachDocument(dueAccounts, ({ id }) => generateDueSpark(firestore, id, now));
}
