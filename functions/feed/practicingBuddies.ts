import { millisecondsInDay, secondsInDay } from "date-fns/constants";
import { type Firestore, Timestamp, type Transaction } from "firebase-admin/firestore";

import { toLocalDate } from "@/domain/calendar";
import { isUnexpired } from "@/domain/practicingNow";
import { listBuddyIds } from "@/functions/buddies/buddyQueries";
import { notifyUsers } from "@/functions/notifications/notifyUser";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { consumeRateLimit, type RateLimit } from "@/functions/shared/rateLimit";
import { fetchProfile, fetchSettings } from "@/functions/shared/users";
import { getErrorReason } from "@/types/appError";
import type { PracticingNow } from "@/types/practicingNow";

import { fetchPracticingNow } from "./practicingNow";

/** Its key contains the local date, and its window outlasts that date. */
const START_NOTIFICATION_LIMIT: RateLimit = { maxCount: 1, windowSec: 2 * secondsInDay };

/**
 * users/{ownerId}/practicingBuddies/{authorId} tells the owner's app to listen to practicingNow/{authorId}, so a
 * pause costs one write for any number of buddies. A null `item` deletes the pointer.
 */
export function writePracticingPointer(
  firestore: Firestore,
  transaction: Transaction,
  { ownerId, authorId }: { ownerId: string; authorId: string },
  item: PracticingNow | null,
): void {
  const reference = firestore.doc(`users/${ownerId}/practicingBuddies/${authorId}`);
  if (item === null) {
    transaction.delete(reference);
  } else {
    const expiresAt = Timestamp.fromMillis(item.startedAt + millisecondsInDay);
    transaction.set(reference, { authorId, startedAt: item.startedAt, expiresAt });
  }
}

/** True for the first call on each of the user's local dates. */
async function claimStartNotification(
  { firestore, clock }: FunctionDependencies,
  uid: string,
): Promise<boolean> {
  const settings = await fetchSettings(firestore, uid);
  if (settings === null) return false;
  const now = clock.getNow();
  try {
    const key = `buddyStarted:${uid}:${toLocalDate(now, settings.timeZone)}`;
    await consumeRateLimit(firestore, key, START_NOTIFICATION_LIMIT, now);
    return true;
  } catch (error) {
    if (getErrorReason(error) === "rateLimited") return false;
    throw error;
  }
}

async function notifyOfStart(
  dependencies: FunctionDependencies,
  { id: uid, pieceTitle }: PracticingNow,
  buddyIds: string[],
): Promise<void> {
  const profile = await fetchProfile(dependencies.firestore, uid);
  if (profile === null || !(await claimStartNotification(dependencies, uid))) return;
  await notifyUsers(dependencies, {
    recipientIds: buddyIds,
    senderId: uid,
    kind: "buddyStarted",
    title: `${profile.displayName} started practicing`,
    body:
      pieceTitle === null
        ? "Join in, if it’s a good moment."
        : `${pieceTitle}. Join in, if it’s a good moment.`,
    path: "/feed",
  });
}

/** Brings the buddies' pointers in line with practicingNow/{authorId}, and announces the day's first start. */
export async function fanOutPracticingNow(
  dependencies: FunctionDependencies,
  authorId: string,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const { item, buddyIds } = await firestore.runTransaction(async (transaction) => {
    const [account, storedItem, ownerIds] = await Promise.all([
      fetchAccount(firestore, authorId, transaction),
      fetchPracticingNow(firestore, transaction, authorId),
      listBuddyIds(firestore, authorId, transaction),
    ]);
    const isShown =
      storedItem !== null && isUnexpired(storedItem, clock.getNow()) && !isDeletedAccount(account);
    const shownItem = isShown ? storedItem : null;
    for (const ownerId of ownerIds) {
      writePracticingPointer(firestore, transaction, { ownerId, authorId }, shownItem);
    }
    return { item: shownItem, buddyIds: ownerIds };
  });
  if (item !== null && !item.paused && buddyIds.length > 0) await notifyOfStart(dependencies, item, buddyIds);
}
