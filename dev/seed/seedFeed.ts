import { randomUUID } from "node:crypto";

import { millisecondsInDay, millisecondsInMinute, minutesInDay, secondsInMinute } from "date-fns/constants";

import { toLocalDate } from "@/domain/calendar";
import { updatePracticingNow } from "@/functions/feed/practicingNow";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Session } from "@/types/session";

import type { SeededUsers } from "./seedDatabase";
import type { SeededUser } from "./seedUser";
import { type SeededWin, seedWin } from "./seedWin";

function listWins({ maya, theo, jonas, priya, aiko, leo, mateo, tess, zofia }: SeededUsers): SeededWin[] {
  return [
    {
      authorId: priya.uid,
      text: "Played the whole first movement from memory for the first time. Only took since March.",
      minutesAgo: 70,
      cheererIds: [maya.uid, jonas.uid],
      comments: [
        [jonas.uid, "That opening is no joke. Bravo!"],
        [maya.uid, "Which fingering did you settle on for the octaves?"],
        [priya.uid, "Thumb and third all the way. I’ll show you on Sunday."],
      ],
    },
    {
      authorId: leo.uid,
      text: "Got through two choruses of Autumn Leaves without losing the form.",
      minutesAgo: 5 * 60,
      cheererIds: [maya.uid],
    },
    {
      authorId: maya.uid,
      text: "The shift in bar 17 landed ten times in a row. Slow practice works, annoyingly.",
      minutesAgo: minutesInDay,
      cheererIds: [theo.uid, priya.uid, aiko.uid],
      comments: [
        [priya.uid, "It always does, and it’s always annoying."],
        [theo.uid, "Taking this as my sign to slow down."],
      ],
    },
    {
      authorId: aiko.uid,
      text: "Only had fifteen minutes today. Spent them on four bars and they were worth it.",
      visibility: "public",
      minutesAgo: minutesInDay + 200,
      cheererIds: [theo.uid],
    },
    {
      authorId: theo.uid,
      text: "Played the Gymnopédie for my neighbor. Hands shook, kept going.",
      minutesAgo: 2 * minutesInDay,
      cheererIds: [maya.uid, aiko.uid],
      comments: [[aiko.uid, "Keeping going is the whole skill."]],
    },
    {
      authorId: mateo.uid,
      text: "The tremolo is finally even at tempo. Twenty years in and it still feels like a gift.",
      visibility: "public",
      minutesAgo: 3 * 60,
    },
    {
      authorId: tess.uid,
      text: "First week with the tapes off the fingerboard.",
      visibility: "public",
      minutesAgo: 3 * minutesInDay,
    },
    {
      authorId: zofia.uid,
      text: "Found a good reed on the first try. Noting the date.",
      visibility: "public",
      minutesAgo: minutesInDay,
    },
  ];
}

async function listPieceIds({ firestore }: FunctionDependencies, { uid }: SeededUser): Promise<string[]> {
  return (await firestore.collection(`users/${uid}/pieces`).get()).docs.map(({ id }) => id);
}

/** One session for each of the user's pieces, from which the trigger makes today's card. */
async function seedCurrentSessions(dependencies: FunctionDependencies, user: SeededUser): Promise<void> {
  const now = dependencies.clock.getNow();
  for (const [index, pieceId] of (await listPieceIds(dependencies, user)).entries()) {
    await dependencies.firestore.collection(`users/${user.uid}/sessions`).add({
      pieceId,
      startedAt: now.getTime() - (index + 1) * 40 * millisecondsInMinute,
      durationSec: (index === 0 ? 35 : 10) * secondsInMinute,
      goal: null,
      note: null,
      mood: null,
      source: "manual",
      sparkId: null,
      localDate: toLocalDate(now, user.settings.timeZone),
    } satisfies Omit<Session, "id">);
  }
}

async function seedRun(
  dependencies: FunctionDependencies,
  user: SeededUser,
  elapsedMin: number,
): Promise<void> {
  const [pieceId = null] = await listPieceIds(dependencies, user);
  await updatePracticingNow(dependencies, user.uid, {
    sessionId: randomUUID(),
    pieceId,
    elapsedSec: elapsedMin * secondsInMinute,
    paused: false,
  });
}

/** Spreads the "are buddies" rows over past weeks, so that they do not fill the top of the feed. */
async function backdateBuddyLinks({ firestore, clock }: FunctionDependencies): Promise<void> {
  const links = await firestore.collection("buddies").where("status", "==", "accepted").get();
  for (const [index, { ref }] of links.docs.entries()) {
    await ref.update({ acceptedAt: clock.getNow().getTime() - (10 + 3 * index) * millisecondsInDay });
  }
}

export async function seedFeed(dependencies: FunctionDependencies, users: SeededUsers): Promise<void> {
  await backdateBuddyLinks(dependencies);
  for (const win of listWins(users)) await seedWin(dependencies, win);
  await seedCurrentSessions(dependencies, users.aiko);
  await seedRun(dependencies, users.jonas, 24);
  await seedRun(dependencies, users.leo, 8);
}
