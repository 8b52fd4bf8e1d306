import { banParticipant } from "@/domain/rooms";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import type { Room, RoomDetails, RoomKey } from "@/types/room";

import { closeRoom } from "./roomCleanup";
import { changeRoom } from "./roomDocuments";

function assertHost(room: Room, caller: Account): void {
  if (room.hostId !== caller.id) {
    throw new AppError("permissionDenied", `caller is not the host of roomId ${room.id}`);
  }
}

async function changeHostedRoom(
  { firestore }: FunctionDependencies,
  caller: Account,
  roomId: string,
  getNextRoom: (room: Room) => Room,
): Promise<void> {
  const nextRoom = await changeRoom(firestore, roomId, (room) => {
    assertHost(room, caller);
    return room.state === "open" ? getNextRoom(room) : room;
  });
  if (nextRoom?.state !== "open") throw new AppError("roomClosed", `roomId ${roomId} is not open`);
}

export function renameRoom(
  dependencies: FunctionDependencies,
  caller: Account,
  { roomId, name, topic }: RoomKey & RoomDetails,
): Promise<void> {
  return changeHostedRoom(dependencies, caller, roomId, (room) => ({ ...room, name, topic }));
}

export async function removeRoomParticipant(
  dependencies: FunctionDependencies,
  caller: Account,
  { roomId, userId }: RoomKey & { userId: string },
): Promise<void> {
  if (userId === caller.id) throw new AppError("invalidInput", "userId must differ from the caller's uid");
  await changeHostedRoom(dependencies, caller, roomId, (room) =>
    banParticipant(room, userId, dependencies.clock.getNow()),
  );
}

export function closeHostedRoom(
  dependencies: FunctionDependencies,
  caller: Account,
  { roomId }: RoomKey,
): Promise<void> {
  return closeRoom(dependencies, roomId, (room) => {
    assertHost(room, caller);
    return true;
  });
}
