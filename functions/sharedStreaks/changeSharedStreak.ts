import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getPairId } from "@/domain/pairId";
import {
  activateStreak,
  createInvitation,
  getNextCheckTime,
  resolveSharedStreak,
} from "@/domain/sharedStreak";
import { areBuddies } from "@/functions/buddies/buddyQueries";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import type { OtherUserInput } from "@/types/buddy";
import type { SharedStreak } from "@/types/sharedStreak";

import {
  fetchSharedStreak,
  writeEndedStreak,
  writeSchedule,
  writeSharedStreak,
} from "./sharedStreakDocuments";
import { fetchStreakMembers } from "./streakMembers";

function isInvitationFrom(streak: SharedStreak, inviterId: string): boolean {
  return streak.status === "pending" && streak.inviterId === inviterId;
}

async function writeActivatedStreak(
  firestore: Firestore,
  transaction: Transaction,
  streak: SharedStreak,
  now: Date,
): Promise<void> {
  const members = await fetchStreakMembers(firestore, transaction, streak, now);
  const timeZones = members.map(({ timeZone }) => timeZone);
  const activeStreak = resolveSharedStreak(activateStreak(streak, timeZones, now), members, now);
  writeSharedStreak(firestore, transaction, activeStreak);
  writeSchedule(firestore, transaction, getPairId(...streak.userIds), getNextCheckTime(members, now));
}

/** A broken streak restarts without a new invitation, because both users agreed to it and neither ended it. */
export function startSharedStreak(
  { firestore, clock }: FunctionDependencies,
  caller: Account,
  { userId }: OtherUserInput,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if (!(await areBuddies(firestore, caller.id, userId, transaction))) {
      throw new AppError("notBuddies", `user ${userId} is not a buddy of the caller`);
    }
    const streak = await fetchSharedStreak(firestore, transaction, getPairId(caller.id, userId));
    if (streak === null || streak.status === "ended") {
      writeSharedStreak(firestore, transaction, createInvitation(caller.id, userId, clock.getNow()));
    } else if (streak.status === "broken" || isInvitationFrom(streak, userId)) {
      await writeActivatedStreak(firestore, transaction, streak, clock.getNow());
    }
  });
}

export function acceptSharedStreak(
  { firestore, clock }: FunctionDependencies,
  caller: Account,
  { userId }: OtherUserInput,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const streak = await fetchSharedStreak(firestore, transaction, getPairId(caller.id, userId));
    if (streak?.status === "active") return;
    if (streak === null || !isInvitationFrom(streak, userId)) {
      throw new AppError("notFound", `no pending shared streak invitation from user ${userId}`);
    }
    await writeActivatedStreak(firestore, transaction, streak, clock.getNow());
  });
}

export function endSharedStreak(
  { firestore }: FunctionDependencies,
  caller: Account,
  { userId }: OtherUserInput,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const streak = await fetchSharedStreak(firestore, transaction, getPairId(caller.id, userId));
    writeEndedStreak(firestore, transaction, streak);
  });
}
