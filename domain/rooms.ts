import { millisecondsInMinute } from "date-fns/constants";

import type { Account } from "@/types/account";
import type { ErrorReason } from "@/types/appError";
import type { InstrumentId } from "@/types/instrument";
import type { Participant, Room, RoomInput, RoomSummary } from "@/types/room";

export const EMPTY_ROOM_TIMEOUT_MS = 10 * millisecondsInMinute;

export function createEmptyRoom(id: string, input: RoomInput, hostId: string, now: Date): Room {
  return {
    ...input,
    id,
    hostId,
    state: "open",
    createdAt: now.getTime(),
    participants: [],
    participantIds: [],
    removedUserIds: [],
    emptySince: now.getTime(),
    closedAt: null,
  };
}

/** The earliest participant is the host. */
function setParticipants(room: Room, participants: Participant[], now: Date): Room {
  return {
    ...room,
    participants,
    participantIds: participants.map(({ id }) => id),
    hostId: participants[0]?.id ?? room.hostId,
    emptySince: participants.length === 0 ? now.getTime() : null,
  };
}

export function addParticipant(room: Room, participant: Participant, now: Date): Room {
  return setParticipants(room, [...room.participants, participant], now);
}

/** Returns `room` itself when `uid` is not in it. */
export function removeParticipant(room: Room, uid: string, now: Date): Room {
  if (!room.participantIds.includes(uid)) return room;
  const participants = room.participants.filter(({ id }) => id !== uid);
  return setParticipants(room, participants, now);
}

/** The host's removal, after which `uid` cannot rejoin. Returns `room` itself when `uid` is not in it. */
export function banParticipant(room: Room, uid: string, now: Date): Room {
  if (!room.participantIds.includes(uid)) return room;
  return { ...removeParticipant(room, uid, now), removedUserIds: [...room.removedUserIds, uid] };
}

export function markClosed(room: Room, now: Date): Room {
  if (room.state === "closed") return room;
  return { ...setParticipants(room, [], now), state: "closed", emptySince: null, closedAt: now.getTime() };
}

export function isEmptyPastTimeout({ emptySince }: Room, now: Date): boolean {
  return emptySince !== null && now.getTime() - emptySince >= EMPTY_ROOM_TIMEOUT_MS;
}

export function isRoomFull({ participants, capacity }: RoomSummary): boolean {
  return participants.length >= capacity;
}

/** Why `user` can neither list nor join the room, or null. A full room is still listed. */
export function getAccessRefusal(
  room: Room,
  user: Pick<Account, "id" | "hiddenUserIds">,
  isHostBuddy: boolean,
): ErrorReason | null {
  if (room.state === "closed") return "roomClosed";
  if (room.participantIds.includes(user.id)) return null;
  if (room.removedUserIds.includes(user.id)) return "removedFromRoom";
  // A block is silent, so it reads as a room that does not exist.
  if ([room.hostId, ...room.participantIds].some((uid) => user.hiddenUserIds.includes(uid)))
    return "roomClosed";
  if (room.visibility === "buddies" && room.hostId !== user.id && !isHostBuddy) return "buddiesOnlyRoom";
  return null;
}

/** Each participant's first instrument, without repeats. */
export function listRoomInstruments(participants: Participant[]): InstrumentId[] {
  return [...new Set(participants.flatMap(({ instruments }) => instruments.slice(0, 1)))];
}
