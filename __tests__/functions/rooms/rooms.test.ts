import { addMinutes } from "date-fns/addMinutes";
import { randomUUID } from "node:crypto";

import {
  admin,
  createDependenciesAt,
  createTestUser,
  readDocument,
  seedTestUser,
  type TestUser,
  waitUntil,
} from "@/__tests__/support/backend";
import { makeBuddies } from "@/__tests__/support/buddies";
import { readAccount, readRoom, ROOM_INPUT, seedRoom } from "@/__tests__/support/rooms";
import { createRoom, joinRoom, leaveRoom } from "@/functions/rooms/membership";
import {
  closeEmptyRooms,
  closeRoom,
  deleteClosedRooms,
  deleteRoomMessage,
  purgeRooms,
  removeStalePresence,
} from "@/functions/rooms/roomCleanup";
import { getErrorReason } from "@/types/appError";
import type { RoomCursor, RoomFilter } from "@/types/room";

async function createPair(fields = {}) {
  const [host, guest] = await Promise.all([createTestUser(), createTestUser()]);
  return { host, guest, roomId: await seedRoom([host, guest], fields) };
}

async function createVisitor(fields = {}) {
  const [host, visitor] = await Promise.all([createTestUser(), createTestUser()]);
  return { host, visitor, roomId: await seedRoom([host], fields) };
}

async function listRoomIds({ api }: TestUser, filter: RoomFilter = "all"): Promise<string[]> {
  const roomIds: string[] = [];
  let cursor: RoomCursor | null = null;
  do {
    const page = await api.rooms.listRooms(filter, cursor);
    roomIds.push(...page.rooms.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return roomIds;
}

function createPastDependencies(minutesAgo: number) {
  return createDependenciesAt(addMinutes(new Date(), -minutesAgo));
}

async function expireHeartbeat(roomId: string, { uid }: TestUser, fields = {}): Promise<void> {
  await admin.firestore
    .doc(`rooms/${roomId}/presence/${uid}`)
    .update({ heartbeatAt: addMinutes(new Date(), -6), ...fields });
  await removeStalePresence(admin, new Date());
}

describe("joining", () => {
  test("a repeated createRoom makes one room, with the caller as its host", async () => {
    const { api, uid } = await createTestUser();
    const roomId = randomUUID();

    await api.rooms.createRoom(roomId, ROOM_INPUT);
    await api.rooms.createRoom(roomId, ROOM_INPUT);

    expect(await readRoom(roomId)).toMatchObject({ hostId: uid, participantIds: [uid] });
  });

  test.each([{ name: "ab" }, { name: "a".repeat(41) }, { capacity: 1 }, { capacity: 21 }])(
    "createRoom refuses %j",
    async (fields) => {
      const { api } = await createTestUser();

      await expect(api.rooms.createRoom(randomUUID(), { ...ROOM_INPUT, ...fields })).rejects.toMatchObject({
        reason: "invalidInput",
      });
    },
  );

  test("10 simultaneous joins for the last seat admit exactly one", async () => {
    const roomId = await seedRoom([await seedTestUser()], { capacity: 2 });
    const accounts = await Promise.all(
      Array.from({ length: 10 }, async () => readAccount(await seedTestUser())),
    );

    const outcomes = await Promise.all(
      accounts.map((account) => joinRoom(admin, account, { roomId }).then(() => "admitted", getErrorReason)),
    );

    expect(outcomes.sort()).toEqual(["admitted", ...Array(9).fill("roomFull")]);
    expect((await readRoom(roomId)).participantIds).toHaveLength(2);
  });

  test("simultaneous joins of three rooms leave the user in one", async () => {
    const roomIds = await Promise.all([1, 2, 3].map(async () => seedRoom([await seedTestUser()])));
    const account = await readAccount(await seedTestUser());

    await Promise.all(roomIds.map((roomId) => joinRoom(admin, account, { roomId })));

    const rooms = await Promise.all(roomIds.map(readRoom));
    expect(rooms.filter(({ participantIds }) => participantIds.includes(account.id))).toHaveLength(1);
  });

  test("a refused join keeps the user's current seat", async () => {
    const { roomId: fullRoomId } = await createPair({ capacity: 2 });
    const { host, roomId } = await createVisitor();

    await expect(host.api.rooms.joinRoom(fullRoomId)).rejects.toMatchObject({ reason: "roomFull" });

    expect((await readRoom(roomId)).participantIds).toEqual([host.uid]);
  });

  test("a buddies-only room is hidden from a stranger and refuses them", async () => {
    const { visitor, roomId } = await createVisitor({ visibility: "buddies" });

    expect(await listRoomIds(visitor)).not.toContain(roomId);
    await expect(visitor.api.rooms.joinRoom(roomId)).rejects.toMatchObject({ reason: "buddiesOnlyRoom" });
  });

  test("a buddies-only room admits the host's buddy", async () => {
    const { host, visitor, roomId } = await createVisitor({ visibility: "buddies" });
    await makeBuddies(host, visitor);

    await expect(visitor.api.rooms.joinRoom(roomId)).resolves.toMatchObject({ id: roomId });
  });

  test("the buddies filter lists only the rooms that a buddy is in", async () => {
    const [{ guest, roomId }, viewer] = await Promise.all([createPair(), createTestUser(), createVisitor()]);
    await makeBuddies(viewer, guest);

    expect(await listRoomIds(viewer, "buddies")).toEqual([roomId]);
  });

  test.each(["guest", "viewer"])(
    "a block by the %s hides the guest's room and refuses the join",
    async (blocker) => {
      const [{ guest, roomId }, viewer] = await Promise.all([createPair(), createTestUser()]);

      await (blocker === "guest"
        ? guest.api.blocks.blockUser(viewer.uid)
        : viewer.api.blocks.blockUser(guest.uid));

      expect(await listRoomIds(viewer)).not.toContain(roomId);
      await expect(viewer.api.rooms.joinRoom(roomId)).rejects.toMatchObject({ reason: "roomClosed" });
    },
  );

  test("the fifth distinct room awards a badge", async () => {
    const user = await seedTestUser();

    for (let roomCount = 0; roomCount < 5; roomCount++) await seedRoom([user]);

    expect(await readDocument(`userStats/${user.uid}`)).toHaveProperty("badges.rooms5");
  });

  test("rejoinRoom refuses a user who has left on another phone", async () => {
    const { guest, roomId } = await createPair();

    await guest.api.rooms.leaveRoom(roomId);

    await expect(guest.api.rooms.rejoinRoom(roomId)).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("hosting", () => {
  test("the earliest participant becomes host when the host leaves", async () => {
    const [host, second, third] = await Promise.all([createTestUser(), seedTestUser(), seedTestUser()]);
    const roomId = await seedRoom([host, second, third]);

    await host.api.rooms.leaveRoom(roomId);

    expect((await readRoom(roomId)).hostId).toBe(second.uid);
  });

  test("a removed participant loses their presence and cannot rejoin", async () => {
    const { host, guest, roomId } = await createPair();

    await host.api.rooms.removeParticipant(roomId, guest.uid);

    expect(await readDocument(`rooms/${roomId}/presence/${guest.uid}`)).toBeNull();
    await expect(guest.api.rooms.joinRoom(roomId)).rejects.toMatchObject({ reason: "removedFromRoom" });
  });

  test("a guest cannot rename, close or remove", async () => {
    const { host, guest, roomId } = await createPair();
    const { rooms } = guest.api;

    const requests = [
      rooms.renameRoom(roomId, { name: "Mine", topic: null }),
      rooms.closeRoom(roomId),
      rooms.removeParticipant(roomId, host.uid),
    ];

    expect(await Promise.all(requests.map((request) => request.catch(getErrorReason)))).toEqual(
      Array(3).fill("permissionDenied"),
    );
  });

  test("closing deletes the chat", async () => {
    const { host, guest, roomId } = await createPair();
    await guest.api.rooms.sendMessage(roomId, { id: "hello", text: "Hello" });

    await host.api.rooms.closeRoom(roomId);

    expect(await readDocument(`rooms/${roomId}/messages/hello`)).toBeNull();
  });

  test.each(["suspended", "deleted"])("a %s host leaves and hands over the room", async (status) => {
    const { host, guest, roomId } = await createPair();

    await admin.firestore.doc(`accounts/${host.uid}`).update({ status });

    await waitUntil(async () => (await readRoom(roomId)).hostId === guest.uid);
    expect((await readRoom(roomId)).participantIds).toEqual([guest.uid]);
  });
});

describe("cleanup", () => {
  test("a participant without a heartbeat for 6 minutes is removed", async () => {
    const { host, guest, roomId } = await createPair();

    await expireHeartbeat(roomId, guest);

    expect((await readRoom(roomId)).participantIds).toEqual([host.uid]);
  });

  test("a running timer keeps that participant's seat", async () => {
    const { guest, roomId } = await createPair();

    await expireHeartbeat(roomId, guest, { timerStartedAt: Date.now() });

    expect((await readRoom(roomId)).participantIds).toContain(guest.uid);
  });

  test("a participant who timed out can rejoin", async () => {
    const { guest, roomId } = await createPair();
    await expireHeartbeat(roomId, guest);

    await guest.api.rooms.rejoinRoom(roomId);

    expect((await readRoom(roomId)).participantIds).toContain(guest.uid);
  });

  test.each([
    [5, "open"],
    [10, "closed"],
  ])("a room that has been empty for %i minutes is %s", async (minutesAgo, expectedState) => {
    const host = await seedTestUser();
    const roomId = await seedRoom([host]);
    await leaveRoom(createPastDependencies(minutesAgo), { id: host.uid }, { roomId });

    await closeEmptyRooms(admin, new Date());

    expect((await readRoom(roomId)).state).toBe(expectedState);
  });

  test("a room is deleted a day after it closed", async () => {
    const roomId = randomUUID();
    await createRoom(admin, await readAccount(await seedTestUser()), { ...ROOM_INPUT, roomId });
    await closeRoom(createPastDependencies(24 * 60), roomId);

    await deleteClosedRooms(admin, new Date());

    expect(await readDocument(`rooms/${roomId}`)).toBeNull();
  });

  test("deleteRoomMessage deletes the message", async () => {
    const { guest, roomId } = await createPair();
    await guest.api.rooms.sendMessage(roomId, { id: "spam", text: "Buy strings" });

    await deleteRoomMessage(admin, roomId, "spam");

    expect(await readDocument(`rooms/${roomId}/messages/spam`)).toBeNull();
  });

  test("purgeRooms leaves no document that names the user", async () => {
    const { host, guest, roomId } = await createPair();
    await guest.api.rooms.sendMessage(roomId, { id: "hello", text: "Hello" });
    await host.api.rooms.removeParticipant(roomId, guest.uid);
    const ownRoomId = await seedRoom([guest]);

    await purgeRooms(admin, guest.uid);

    const paths = [
      `rooms/${roomId}/messages/hello`,
      `rooms/${ownRoomId}`,
      `rooms/${ownRoomId}/presence/${guest.uid}`,
      `roomMemberships/${guest.uid}`,
    ];
    expect(await Promise.all(paths.map(readDocument))).toEqual(paths.map(() => null));
    expect(JSON.stringify(await readRoom(roomId))).not.toContain(guest.uid);
  });
});

describe("reports", () => {
  function sendReport({ api }: TestUser, target) {
    return api.reports.createReport({ target, reason: "spam", details: null });
  }

  async function readReport(targetPath: string) {
    return (
      await admin.firestore.collection("reports").where("targetPath", "==", targetPath).get()
    ).docs[0]?.data();
  }

  test("a report of a room names its host and copies its name", async () => {
    const { host, visitor, roomId } = await createVisitor();

    await sendReport(visitor, { type: "room", id: roomId });

    expect(await readReport(`rooms/${roomId}`)).toMatchObject({
      authorId: host.uid,
      content: ROOM_INPUT.name,
    });
  });

  test("a report of a message copies its text", async () => {
    const { host, guest, roomId } = await createPair();
    await host.api.rooms.sendMessage(roomId, { id: "spam", text: "Buy strings" });

    await sendReport(guest, { type: "roomMessage", id: "spam", parentId: roomId });

    expect(await readReport(`rooms/${roomId}/messages/spam`)).toMatchObject({ content: "Buy strings" });
  });

  test("a non-participant cannot report a message", async () => {
    const { host, visitor, roomId } = await createVisitor();
    await host.api.rooms.sendMessage(roomId, { id: "hello", text: "Hello" });

    await expect(
      sendReport(visitor, { type: "roomMessage", id: "hello", parentId: roomId }),
    ).rejects.toMatchObject({ reason: "notFound" });
  });
});
