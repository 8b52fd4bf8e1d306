import type { Firestore, Transaction } from "firebase-admin/firestore";

import { applyRequest, type BuddyTransition, listBuddyEntries } from "@/domain/buddies";
import { notifyUser } from "@/functions/notifications/notifyUser";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import { MAX_BUDDY_COUNT, MAX_INCOMING_REQUEST_COUNT, type OtherUserInput } from "@/types/buddy";

import { type BuddyPair, fetchBuddyPair, writeBuddy } from "./buddyPair";
import { fetchBuddyList } from "./buddyQueries";

/** A block gives the same error as a user who does not exist, so it stays silent. */
function assertIsAvailable({ actor, other }: BuddyPair): void {
  const isAvailable =
    actor.profile !== null &&
    other.profile !== null &&
    other.account?.status === "active" &&
    !other.account.hiddenUserIds.includes(actor.uid);
  if (!isAvailable) throw new AppError("notFound", `user ${other.uid} is not available`);
}

async function assertIsWithinLimits(
  firestore: Firestore,
  transaction: Transaction,
  { actor, other }: BuddyPair,
  nextStatus: "pending" | "accepted",
): Promise<void> {
  const [actorList, otherList] = await Promise.all([
    fetchBuddyList(firestore, actor.uid, transaction),
    fetchBuddyList(firestore, other.uid, transaction),
  ]);
  if (listBuddyEntries(actorList, "buddy").length >= MAX_BUDDY_COUNT) {
    throw new AppError("buddyLimitReached", `user ${actor.uid} has ${MAX_BUDDY_COUNT} buddies`);
  }
  const isOtherFull =
    nextStatus === "accepted"
      ? listBuddyEntries(otherList, "buddy").length >= MAX_BUDDY_COUNT
      : listBuddyEntries(otherList, "incomingRequest").length >= MAX_INCOMING_REQUEST_COUNT;
  if (isOtherFull) {
    throw new AppError("otherBuddyLimitReached", `user ${other.uid} is at the limit of ${nextStatus} links`);
  }
}

/** Applies `transition` to the link between two users. Returns the pair as it was read, and the new link. */
export function changeBuddy(
  { firestore, clock }: FunctionDependencies,
  actorId: string,
  otherId: string,
  transition: BuddyTransition,
) {
  return firestore.runTransaction(async (transaction) => {
    const pair = await fetchBuddyPair(firestore, transaction, actorId, otherId);
    const nextBuddy = transition(pair.buddy, { actorId, otherId, now: clock.getNow() });
    if (nextBuddy !== pair.buddy && (nextBuddy?.status === "pending" || nextBuddy?.status === "accepted")) {
      assertIsAvailable(pair);
      await assertIsWithinLimits(firestore, transaction, pair, nextBuddy.status);
    }
    writeBuddy(firestore, transaction, pair, nextBuddy);
    return { ...pair, nextBuddy };
  });
}

export async function requestBuddy(
  dependencies: FunctionDependencies,
  caller: Account,
  { userId }: OtherUserInput,
): Promise<void> {
  const { actor, buddy, nextBuddy } = await changeBuddy(dependencies, caller.id, userId, applyRequest);
  if (nextBuddy === buddy || nextBuddy?.status !== "pending" || actor.profile === null) return;
  await notifyUser(dependencies, {
    recipientId: userId,
    senderId: caller.id,
    kind: "buddyRequest",
    title: "New buddy request",
    body: `${actor.profile.displayName} would like to be practice buddies.`,
    path: "/buddies",
  });
}
