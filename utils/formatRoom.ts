import type { ErrorReason } from "@/types/appError";
import type { RoomSummary } from "@/types/room";

/** "4 of 8" */
export function formatOccupancy({ participants, capacity }: RoomSummary): string {
  return `${participants.length} of ${capacity}`;
}

/** Tells the user why they are no longer in the room. */
export function formatRoomExit(roomName: string, reason: ErrorReason): string {
  switch (reason) {
    case "removedFromRoom":
      return `The host removed you from ${roomName}.`;
    case "roomClosed":
      return `${roomName} has closed.`;
    case "roomFull":
      return `${roomName} filled up while you were away.`;
    case "buddiesOnlyRoom":
      return `${roomName} is now for its new host’s buddies.`;
    default:
      return `You left ${roomName} on another phone.`;
  }
}

export function formatCheer(name: string): string {
  return `${name} cheered everyone on`;
}
