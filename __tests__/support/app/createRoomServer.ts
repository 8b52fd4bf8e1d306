import { addParticipant, createEmptyRoom } from "@/domain/rooms";
import { AppError } from "@/types/appError";
import { IDLE_STATUS } from "@/types/roomPresence";

import { createProfile, TEST_NOW, TEST_UID } from "./records";

export const TEST_ROOM_ID = "strings";

/** A room whose participants have `uids` as ids and names. The first is the host. */
export function createTestRoom(uids = ["Jonas", TEST_UID], fields = {}) {
  const input = {
    name: "Evening Strings",
    topic: null,
    capacity: 8,
    visibility: "public" as const,
    ...fields,
  };
  return uids.reduce(
    (room, id) => addParticipant(room, createProfile({ id, displayName: id }), TEST_NOW),
    createEmptyRoom(TEST_ROOM_ID, input, uids[0], TEST_NOW),
  );
}

export function createPresence(fields = {}) {
  const now = TEST_NOW.getTime();
  return { ...IDLE_STATUS, userId: "Jonas", joinedAt: now, heartbeatAt: now, sentAt: now, ...fields };
}

/** Stubs for `api.rooms`. Each listener receives its first snapshot at once. */
export function createRoomServer({ room = createTestRoom(), presences = [], messages = [] } = {}) {
  const observers = { room: new Set(), presence: new Set(), messages: new Set() };

  function createSubscribeStub(name, value) {
    return jest.fn((...parameters) => {
      const observer = parameters.at(-1);
      observers[name].add(observer);
      observer.onValue(value);
      return () => observers[name].delete(observer);
    });
  }

  return {
    rooms: {
      joinRoom: jest.fn(async () => ({ id: room.id, name: room.name })),
      rejoinRoom: jest.fn(async () => ({ id: room.id, name: room.name })),
      leaveRoom: jest.fn(async () => null),
      updatePresence: jest.fn(async () => undefined),
      sendMessage: jest.fn(async () => undefined),
      sendCheer: jest.fn(async () => undefined),
      subscribeToRoom: createSubscribeStub("room", room),
      subscribeToPresence: createSubscribeStub("presence", presences),
      subscribeToMessages: createSubscribeStub("messages", messages),
    },
    failListener(name, reason) {
      for (const observer of [...observers[name]]) observer.onError(new AppError(reason, "listener failed"));
    },
  };
}
