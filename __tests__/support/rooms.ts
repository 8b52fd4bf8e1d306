import { randomUUID } from "node:crypto";

import { admin, readDocument } from "@/__tests__/support/backend";
import { createRoom, joinRoom } from "@/functions/rooms/membership";
import { accountSchema } from "@/types/account";
import { type RoomInput, roomSchema } from "@/types/room";

type User = { uid: string };

export const ROOM_INPUT: RoomInput = {
  name: "Evening Strings",
  topic: null,
  capacity: 8,
  visibility: "public",
};

export async function readAccount({ uid }: User) {
  return accountSchema.parse({ ...(await readDocument(`accounts/${uid}`)), id: uid });
}

export async function readRoom(roomId: string) {
  return roomSchema.parse({ ...(await readDocument(`rooms/${roomId}`)), id: roomId });
}

/** Runs the handlers in this process: `host` creates a room, and `guests` join it in order. Returns its id. */
export async function seedRoom([host, ...guests]: [User, ...User[]], fields: Partial<RoomInput> = {}) {
  const roomId = randomUUID();
  await createRoom(admin, await readAccount(host), { ...ROOM_INPUT, ...fields, roomId });
  for (const guest of guests) await joinRoom(admin, await readAccount(guest), { roomId });
  return roomId;
}
