import type { Firestore } from "firebase-admin/firestore";

import { addDaysToDate, toInstant, toLocalDate } from "@/domain/calendar";
import type { Piece } from "@/types/piece";
import type { Session } from "@/types/session";

import type { SeededUser } from "./seedUser";
import type { TestLogin } from "./testLogins";

// The lists differ in length, so that cycling through them gives varied sessions without randomness.
const DURATIONS_MIN = [32, 25, 48, 20, 41, 15, 55, 28, 36, 22, 44];
const START_TIMES = ["07:40", "18:15", "19:30", "12:50", "17:05"];
const MOODS = [4, 3, 5, 4, null, 3, 4, 2];
const GOALS = ["Slowly, with the metronome", null, "The last page from memory", null];
const NOTES = [
  "The opening is starting to sing. Keep the tempo down for two more days.",
  null,
  null,
  "Measures 17–24 still rush. Try dotted rhythms next time.",
  null,
  "First run without stopping.",
  null,
];

function getCyclicItem<Item>(items: Item[], index: number): Item | null {
  return items[index % items.length] ?? null;
}

/** Two rest days precede the streak, and before those every fifth day is a rest day. */
function isPracticeDay(daysAgo: number, streakDayCount: number): boolean {
  return daysAgo <= streakDayCount || (daysAgo > streakDayCount + 2 && daysAgo % 5 !== 0);
}

/** Writes pieces and sessions only. The triggers derive the totals, streak and badges, as they do in production. */
export async function seedPracticeHistory(
  firestore: Firestore,
  { uid, settings: { timeZone } }: SeededUser,
  {
    pieces,
    streakDayCount,
    historyDayCount,
  }: Pick<TestLogin, "pieces" | "streakDayCount" | "historyDayCount">,
  now: Date,
): Promise<void> {
  const today = toLocalDate(now, timeZone);
  const batch = firestore.batch();

  const createdAt = toInstant(addDaysToDate(today, -historyDayCount), "07:00", timeZone).getTime();
  const pieceIds = pieces.map((piece) => {
    const reference = firestore.collection(`users/${uid}/pieces`).doc();
    batch.create(reference, { ...piece, isShownToOthers: true, createdAt } satisfies Omit<Piece, "id">);
    return reference.id;
  });

  for (let daysAgo = 1; daysAgo <= historyDayCount; daysAgo++) {
    if (!isPracticeDay(daysAgo, streakDayCount)) continue;
    const localDate = addDaysToDate(today, -daysAgo);
    batch.create(firestore.collection(`users/${uid}/sessions`).doc(), {
      pieceId: getCyclicItem(pieceIds, daysAgo),
      startedAt: toInstant(localDate, getCyclicItem(START_TIMES, daysAgo) ?? "18:00", timeZone).getTime(),
      durationSec: (getCyclicItem(DURATIONS_MIN, daysAgo) ?? 30) * 60,
      goal: getCyclicItem(GOALS, daysAgo),
      note: getCyclicItem(NOTES, daysAgo),
      mood: getCyclicItem(MOODS, daysAgo),
      source: "timer",
      sparkId: null,
      localDate,
    } satisfies Omit<Session, "id">);
  }
  await batch.commit();
}
