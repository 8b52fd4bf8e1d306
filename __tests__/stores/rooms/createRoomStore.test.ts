import { createPiece, createTestServices, createTestStores, flushPromises } from "@/__tests__/support/app";
import { createRoomServer, TEST_ROOM_ID } from "@/__tests__/support/app/createRoomServer";
import { AppError } from "@/types/appError";
import { HEARTBEAT_INTERVAL_MS } from "@/types/roomPresence";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function joinTestRoom(pieces = []) {
  const { rooms, failListener } = createRoomServer();
  const services = createTestServices({ api: { rooms }, server: { pieces } });
  const { room, timer } = await createTestStores(services);
  await room.joinRoom(TEST_ROOM_ID);

  async function revokeMembership(): Promise<void> {
    failListener("room", "permissionDenied");
    await flushPromises();
  }

  return {
    services,
    rooms,
    room,
    timer,
    failListener,
    revokeMembership,
    getPublishedStatus: () => rooms.updatePresence.mock.lastCall[1],
  };
}

describe("presence", () => {
  test.each([
    [true, "Syrinx"],
    [false, null],
  ])("a piece with isShownToOthers %s is published as %s", async (isShownToOthers, pieceTitle) => {
    const { timer, getPublishedStatus } = await joinTestRoom([
      createPiece({ id: "a", title: "Syrinx", isShownToOthers }),
    ]);

    await timer.start({ pieceId: "a" });

    expect(getPublishedStatus()).toMatchObject({ pieceTitle, timerStartedAt: expect.any(Number) });
  });

  test("a pause is published at once", async () => {
    const { timer, getPublishedStatus } = await joinTestRoom();
    await timer.start();

    await timer.pause();

    expect(getPublishedStatus().paused).toBe(true);
  });

  test("a running timer writes only its heartbeat", async () => {
    const { timer, rooms } = await joinTestRoom();
    await timer.start();
    rooms.updatePresence.mockClear();

    await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

    expect(rooms.updatePresence).toHaveBeenCalledTimes(10);
  });

  test("a start while offline is published after the reconnect", async () => {
    const { services, timer, getPublishedStatus } = await joinTestRoom();
    services.setOnline(false);
    await timer.start();
    expect(getPublishedStatus().timerStartedAt).toBeNull();

    services.setOnline(true);
    await flushPromises();

    expect(getPublishedStatus().timerStartedAt).not.toBeNull();
  });
});

describe("membership", () => {
  test("the room survives a restart", async () => {
    const { services } = await joinTestRoom();

    const { room } = await createTestStores(services);

    expect(room.getState().room?.id).toBe(TEST_ROOM_ID);
  });

  test("a membership lost in the background is restored only on return", async () => {
    const { services, rooms, room, revokeMembership } = await joinTestRoom();
    services.device.appState.emit(false);
    await revokeMembership();
    expect(rooms.rejoinRoom).not.toHaveBeenCalled();

    services.device.appState.emit(true);
    await flushPromises();

    expect(room.getState().room?.id).toBe(TEST_ROOM_ID);
  });

  test.each(["roomFull", "roomClosed", "removedFromRoom"] as const)(
    "a rejoin refused with %s ends the membership",
    async (reason) => {
      const { rooms, room, revokeMembership } = await joinTestRoom();
      rooms.rejoinRoom.mockRejectedValue(new AppError(reason, "refused"));

      await revokeMembership();

      expect(room.getState()).toMatchObject({ joinedRoom: null, exit: { reason } });
    },
  );

  test("a rejoin that times out is retried", async () => {
    const { rooms, room, revokeMembership } = await joinTestRoom();
    rooms.rejoinRoom.mockRejectedValueOnce(new AppError("timeout", "timed out"));
    await revokeMembership();

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(room.getState()).toMatchObject({ room: { id: TEST_ROOM_ID }, hasError: false });
  });

  test("a failed listener attaches again", async () => {
    const { rooms, failListener } = await joinTestRoom();

    failListener("room", "unknown");
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(rooms.subscribeToRoom).toHaveBeenCalledTimes(2);
  });

  test("leaving stops the heartbeat", async () => {
    const { rooms, room } = await joinTestRoom();
    await room.leaveRoom();
    rooms.updatePresence.mockClear();

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(rooms.updatePresence).not.toHaveBeenCalled();
  });

  test("a leave while offline reaches the server after a restart", async () => {
    const { services, rooms, room } = await joinTestRoom();
    services.setOnline(false);
    await room.leaveRoom();
    await createTestStores(services);

    services.setOnline(true);
    await flushPromises();

    expect(rooms.leaveRoom.mock.calls).toEqual([[TEST_ROOM_ID]]);
  });
});
