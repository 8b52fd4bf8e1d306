import { millisecondsInMinute } from "date-fns/constants";

import type { Piece } from "@/types/piece";
import { IDLE_STATUS, type PracticeStatus, type RoomPresence } from "@/types/roomPresence";
import { MAX_SESSION_SEC } from "@/types/session";
import type { TimerRun } from "@/types/timer";

import { getSharedTitle } from "./posts";

const AWAY_AFTER_MS = 2 * millisecondsInMinute;
export const IDLE_TIMEOUT_MS = 5 * millisecondsInMinute;
/** A locked phone sends no heartbeat, and many musicians lock it while they practice. */
const RUNNING_TIMEOUT_MS = 60 * millisecondsInMinute;

/** What the other participants may see of the user's timer. */
export function getPracticeStatus(run: TimerRun | null, piece: Piece | null): PracticeStatus {
  if (run === null) return IDLE_STATUS;
  return {
    pieceTitle: getSharedTitle(piece),
    timerStartedAt: run.resumedAt,
    accumulatedSec: Math.min(run.accumulatedSec, MAX_SESSION_SEC),
    paused: run.paused,
  };
}

/** The server's clock minus the owner's. */
export function getClockOffsetMs({ heartbeatAt, sentAt }: RoomPresence): number {
  return heartbeatAt - sentAt;
}

/** Converts `timerStartedAt` from the owner's clock, through the server's, to the viewer's. */
export function toViewerStatus(presence: RoomPresence, viewerOffsetMs: number): PracticeStatus {
  const { pieceTitle, timerStartedAt, accumulatedSec, paused } = presence;
  const shiftMs = getClockOffsetMs(presence) - viewerOffsetMs;
  return {
    pieceTitle,
    timerStartedAt: timerStartedAt === null ? null : timerStartedAt + shiftMs,
    accumulatedSec,
    paused,
  };
}

export function isAway({ heartbeatAt }: RoomPresence, serverNow: Date): boolean {
  return serverNow.getTime() - heartbeatAt >= AWAY_AFTER_MS;
}

export function isStalePresence(
  { heartbeatAt, timerStartedAt, paused }: RoomPresence,
  serverNow: Date,
): boolean {
  const isRunning = timerStartedAt !== null && !paused;
  return serverNow.getTime() - heartbeatAt >= (isRunning ? RUNNING_TIMEOUT_MS : IDLE_TIMEOUT_MS);
}
