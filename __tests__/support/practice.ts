import { randomUUID } from "node:crypto";

import { createPiece, createSession } from "@/__tests__/support/app/records";
import { admin } from "@/__tests__/support/backend";
import { addDaysToDate, toInstant, toLocalDate } from "@/domain/calendar";

/** Writes a piece to the server and returns its id. */
export async function seedPiece({ uid }, fields = {}) {
  const { id, ...piece } = createPiece({ id: randomUUID(), ...fields });
  await admin.firestore.doc(`users/${uid}/pieces/${id}`).set(piece);
  return id;
}

/** Writes a session to the server for the morning `daysAgo` days before the user's current date. */
export async function seedSession({ uid, settings: { timeZone } }, { daysAgo, ...fields }) {
  const localDate = addDaysToDate(toLocalDate(new Date(), timeZone), -daysAgo);
  const startedAt = toInstant(localDate, "09:00", timeZone).getTime();
  const { id, ...session } = createSession({ id: randomUUID(), localDate, startedAt, ...fields });
  await admin.firestore.doc(`users/${uid}/sessions/${id}`).set(session);
}

export async function listServerSessions({ uid }) {
  const snapshot = await admin.firestore.collection(`users/${uid}/sessions`).orderBy("startedAt").get();
  return snapshot.docs.map((document) => document.data());
}
