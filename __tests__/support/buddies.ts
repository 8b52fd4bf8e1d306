import { randomBytes } from "node:crypto";

import { admin, readDocument, waitUntil } from "@/__tests__/support/backend";
import { seedBuddyLink } from "@/dev/seed/seedBuddyLink";
import type { LocalDate } from "@/types/common";
import type { Piece } from "@/types/piece";
import type { Session } from "@/types/session";

export function makeBuddies(first: { uid: string }, second: { uid: string }): Promise<void> {
  return seedBuddyLink(admin, first.uid, second.uid);
}

/** Writes a session of ten minutes at 09:00 UTC on each of `dates`, and waits for the daily totals. */
export async function seedPracticeDates({ uid }: { uid: string }, dates: LocalDate[]): Promise<void> {
  for (const localDate of dates) {
    await admin.firestore.collection(`users/${uid}/sessions`).add({
      pieceId: null,
      startedAt: Date.parse(`${localDate}T09:00Z`),
      durationSec: 600,
      goal: "A private goal",
      note: "A private note",
      mood: 3,
      source: "timer",
      sparkId: null,
      localDate,
    } satisfies Omit<Session, "id">);
  }
  await waitUntil(async () => {
    const { docs } = await admin.firestore.collection(`userStats/${uid}/yearlyTotals`).get();
    return dates.every((date) => docs.some((year) => date in year.get("secondsByDate")));
  });
}

/** A piece with the stats that a session at `lastPracticedAt` gives it. Returns its reference. */
export async function seedPracticedPiece(
  { uid }: { uid: string },
  fields: Partial<Piece> & Pick<Piece, "title">,
  lastPracticedAt = Date.now(),
) {
  const reference = admin.firestore.collection(`users/${uid}/pieces`).doc();
  await admin.firestore
    .batch()
    .create(reference, { composer: null, status: "learning", isShownToOthers: true, createdAt: 0, ...fields })
    .create(admin.firestore.doc(`users/${uid}/pieceStats/${reference.id}`), {
      totalDurationSec: 600,
      lastPracticedAt,
    })
    .commit();
  return reference;
}

/** Waits until the triggers have listed the user in Discover, with `pieceCount` pieces. */
export async function waitForSearchEntry({ uid }: { uid: string }, pieceCount = 0): Promise<void> {
  await waitUntil(async () => (await readDocument(`searchIndex/${uid}`))?.pieces.length === pieceCount);
}

/** A word that starts no word of another test, so that a search for it finds only this test's users. */
export function createUniqueWord(): string {
  return `z${randomBytes(4).toString("hex")}`;
}
