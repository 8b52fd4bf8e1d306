import { millisecondsInDay } from "date-fns/constants";

import { AppError } from "@/types/appError";
import {
  type Buddy,
  BUDDY_REQUEST_LIFETIME_DAYS,
  type BuddyList,
  type BuddyListEntry,
  type BuddyRelation,
} from "@/types/buddy";

/** The user who acts, the user on the other side, and the instant of the action. */
interface PairAction {
  actorId: string;
  otherId: string;
  now: Date;
}

/** Returns `buddy` itself when the action changes nothing, so a repeated call is harmless. */
export type BuddyTransition = (buddy: Buddy | null, action: PairAction) => Buddy | null;

export function isExpiredRequest({ expiresAt }: Buddy, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now.getTime();
}

function isOpenRequestFrom(buddy: Buddy, requesterId: string, now: Date): boolean {
  return buddy.requesterId === requesterId && buddy.expiresAt !== null && !isExpiredRequest(buddy, now);
}

function markAccepted(buddy: Buddy, now: Date): Buddy {
  return { ...buddy, status: "accepted", acceptedAt: now.getTime(), expiresAt: null };
}

/** Ends a link or a request in any status. */
export function markRemoved(buddy: Buddy | null): Buddy | null {
  if (buddy === null || buddy.status === "removed") return buddy;
  return { ...buddy, status: "removed", acceptedAt: null, expiresAt: null };
}

/** A request that crosses one from the other user accepts it. */
export function applyRequest(buddy: Buddy | null, { actorId, otherId, now }: PairAction): Buddy {
  if (buddy?.status === "accepted") return buddy;
  if (buddy !== null && isOpenRequestFrom(buddy, actorId, now)) {
    return buddy.status === "withdrawn" ? { ...buddy, status: "declined" } : buddy;
  }
  if (buddy !== null && isOpenRequestFrom(buddy, otherId, now) && buddy.status !== "withdrawn") {
    return markAccepted(buddy, now);
  }
  return {
    userIds: [actorId, otherId],
    requesterId: actorId,
    addresseeId: otherId,
    status: "pending",
    createdAt: now.getTime(),
    acceptedAt: null,
    expiresAt: now.getTime() + BUDDY_REQUEST_LIFETIME_DAYS * millisecondsInDay,
  };
}

export function applyAccept(buddy: Buddy | null, { otherId, now }: PairAction): Buddy {
  if (buddy?.status === "accepted") return buddy;
  if (buddy?.status !== "pending" || !isOpenRequestFrom(buddy, otherId, now)) {
    throw new AppError("notFound", `no pending buddy request from user ${otherId}`);
  }
  return markAccepted(buddy, now);
}

export function applyDecline(buddy: Buddy | null, { actorId }: PairAction): Buddy | null {
  return buddy?.status === "pending" && buddy.addresseeId === actorId
    ? { ...buddy, status: "declined" }
    : buddy;
}

export function applyCancel(buddy: Buddy | null, { actorId }: PairAction): Buddy | null {
  if (buddy?.requesterId !== actorId) return buddy;
  if (buddy.status === "declined") return { ...buddy, status: "withdrawn" };
  return buddy.status === "pending" ? markRemoved(buddy) : buddy;
}

export function applyRemove(buddy: Buddy | null): Buddy | null {
  return buddy?.status === "accepted" ? markRemoved(buddy) : buddy;
}

/** How `buddy` appears to the user `uid`. To its requester, a declined request is still a sent one. */
export function getBuddyRelation(buddy: Buddy | null, uid: string): BuddyRelation | null {
  switch (buddy?.status) {
    case "accepted":
      return "buddy";
    case "pending":
      return buddy.requesterId === uid ? "sentRequest" : "incomingRequest";
    case "declined":
      return buddy.requesterId === uid ? "sentRequest" : null;
    default:
      return null;
  }
}

export function listBuddyEntries({ entries }: BuddyList, relation: BuddyRelation): BuddyListEntry[] {
  return Object.values(entries).filter((entry) => entry.relation === relation);
}
