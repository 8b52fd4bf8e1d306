import { createSession } from "@/__tests__/support/app/records";
import { admin, readDocument, waitUntil } from "@/__tests__/support/backend";
import { addDaysToDate, toInstant, toLocalDate } from "@/domain/calendar";
import { sumDurationSec } from "@/domain/practiceSummary";

/** A session at `time` on the date `daysAgo` days back, in the user's time zone. */
export function createPastSession({ settings: { timeZone } }, daysAgo, { time = "09:00", ...fields } = {}) {
  const localDate = addDaysToDate(toLocalDate(new Date(), timeZone), -daysAgo);
  return createSession({ localDate, startedAt: toInstant(localDate, time, timeZone).getTime(), ...fields });
}

/** Writes the records of a user who has none yet, and waits until the triggers have totaled them. */
export async function seedPracticeRecords({ uid }, { pieces = [], sessions = [] }) {
  const batch = admin.firestore.batch();
  for (const [name, records] of Object.entries({ pieces, sessions })) {
    for (const { id, ...fields } of records)
      batch.set(admin.firestore.doc(`users/${uid}/${name}/${id}`), fields);
  }
  await batch.commit();
  await waitUntil(
    async () =>
      ((await readDocument(`userStats/${uid}`))?.totalDurationSec ?? 0) === sumDurationSec(sessions),
  );
}
