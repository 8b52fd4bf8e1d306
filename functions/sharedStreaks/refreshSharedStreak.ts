import { isDeepStrictEqual } from "node:util";

import type { Firestore, Transaction } from "firebase-admin/firestore";

import { toLocalDate } from "@/domain/calendar";
import {
  getNextCheckTime,
  getPartnerId,
  isAcceptedStreak,
  isAtRisk,
  resolveSharedStreak,
  type StreakMember,
} from "@/domain/sharedStreak";
import { notifyUser } from "@/functions/notifications/notifyUser";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { fetchProfile } from "@/functions/shared/users";

import { fetchSharedStreak, writeSchedule, writeSharedStreak } from "./sharedStreakDocuments";
import { fetchStreakMembers } from "./streakMembers";

/**
 * sharedStreakReminders/{uid} holds the date of a user's last at-risk notification, so that any number of
 * streaks and retries give one a day. Returns the members who had none today, and records theirs.
 */
async function claimReminders(
  firestore: Firestore,
  transaction: Transaction,
  members: StreakMember[],
  now: Date,
): Promise<string[]> {
  const reminders = await Promise.all(
    members.map(async ({ uid, timeZone }) => ({
      snapshot: await transaction.get(firestore.doc(`sharedStreakReminders/${uid}`)),
      date: toLocalDate(now, timeZone),
    })),
  );
  const dueReminders = reminders.filter(({ snapshot, date }) => snapshot.get("date") !== date);
  for (const { snapshot, date } of dueReminders) transaction.set(snapshot.ref, { date });
  return dueReminders.map(({ snapshot }) => snapshot.id);
}

async function notifyAtRisk(
  dependencies: FunctionDependencies,
  { recipientId, partnerId }: { recipientId: string; partnerId: string },
): Promise<void> {
  const partner = await fetchProfile(dependencies.firestore, partnerId);
  if (partner === null) return;
  await notifyUser(dependencies, {
    recipientId,
    senderId: partnerId,
    kind: "sharedStreakAtRisk",
    title: `Your streak with ${partner.displayName}`,
    body: "There’s still time today. One minute keeps it going.",
    path: "/",
  });
}

/** Recomputes one streak from both users' totals, schedules its next check and sends the notifications due. */
export async function refreshSharedStreak(
  dependencies: FunctionDependencies,
  pairId: string,
  now: Date,
): Promise<void> {
  const { firestore } = dependencies;
  const reminders = await firestore.runTransaction(async (transaction) => {
    const storedStreak = await fetchSharedStreak(firestore, transaction, pairId);
    if (!isAcceptedStreak(storedStreak)) return [];
    const members = await fetchStreakMembers(firestore, transaction, storedStreak, now);
    const streak = resolveSharedStreak(storedStreak, members, now);
    const membersAtRisk = members.filter((member) => isAtRisk(streak, member, now));
    const recipientIds = await claimReminders(firestore, transaction, membersAtRisk, now);

    if (!isDeepStrictEqual(streak, storedStreak)) writeSharedStreak(firestore, transaction, streak);
    const nextCheckTime = streak.status === "active" ? getNextCheckTime(members, now) : null;
    writeSchedule(firestore, transaction, pairId, nextCheckTime);
    return recipientIds.map((recipientId) => ({ recipientId, partnerId: getPartnerId(streak, recipientId) }));
  });
  await Promise.all(reminders.map((reminder) => notifyAtRisk(dependencies, reminder)));
}
