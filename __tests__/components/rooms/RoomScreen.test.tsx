import { act, fireEvent, screen } from "@testing-library/react-native";

import { createAccount, flushPromises, TEST_NOW, TEST_UID } from "@/__tests__/support/app";
import {
  createPresence,
  createRoomServer,
  createTestRoom,
  TEST_ROOM_ID,
} from "@/__tests__/support/app/createRoomServer";
import { advanceTime, pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { RoomScreen } from "@/components/rooms/RoomScreen";
import { AppError } from "@/types/appError";
import { CHEER_INTERVAL_MS } from "@/types/roomMessage";

const NOW = TEST_NOW.getTime();
const MESSAGE = { id: "first", authorId: "Jonas", text: "Good evening", sentAt: NOW };

async function renderRoom(serverState = {}, server = {}) {
  const { rooms, failListener } = createRoomServer(serverState);
  const { services } = await renderScreen(<RoomScreen roomId={TEST_ROOM_ID} />, { api: { rooms }, server });
  await pressControl("button", "Join room");
  return { services, rooms, failListener };
}

test("a timer is corrected for the clocks of its owner and its viewer", async () => {
  const serverNow = NOW - 60_000;
  const ownerNow = serverNow + 300_000;
  await renderRoom({
    presences: [
      createPresence({ heartbeatAt: serverNow, sentAt: ownerNow, timerStartedAt: ownerNow - 65_000 }),
      createPresence({ userId: TEST_UID, heartbeatAt: serverNow, sentAt: NOW }),
    ],
  });

  expect(screen.getByText("01:05")).toBeOnTheScreen();
});

test("a participant without a heartbeat for 2 minutes shows as away", async () => {
  const { services } = await renderRoom({ presences: [createPresence()] });

  await advanceTime(services, 120_000);

  expect(screen.getByText("Host · Away")).toBeOnTheScreen();
});

test("a blocked participant vanishes from the tiles and the chat", async () => {
  await renderRoom({ messages: [MESSAGE] }, { account: createAccount({ hiddenUserIds: ["Jonas"] }) });

  expect(screen.queryByText(/Jonas|Good evening/)).toBeNull();
});

test("a listener error makes the room read-only", async () => {
  const { failListener } = await renderRoom();

  act(() => failListener("messages", "unknown"));

  expect(screen.getByText(/The room is read-only/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Cheer everyone on" })).toBeDisabled();
});

test("a failed message stays in the chat, and Try again sends it under the same id", async () => {
  const { rooms } = await renderRoom();
  rooms.sendMessage.mockRejectedValueOnce(new AppError("timeout", "timed out"));
  fireEvent.changeText(screen.getByLabelText("Message"), "Hello");
  await pressControl("button", "Send message");
  fireEvent.press(screen.getByText("Not sent"));
  await act(flushPromises);

  await pressControl("button", "Try again");

  const [firstCall, secondCall] = rooms.sendMessage.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test("the cheer button is disabled for the cheer interval", async () => {
  const { services } = await renderRoom();

  await pressControl("button", "Cheer everyone on");

  expect(screen.getByRole("button", { name: "Cheer everyone on" })).toBeDisabled();
  await advanceTime(services, CHEER_INTERVAL_MS + 1);
  expect(screen.getByRole("button", { name: "Cheer everyone on" })).toBeEnabled();
});

test.each([
  ["the host", [TEST_UID, "Jonas"], 1],
  ["a guest", ["Jonas", TEST_UID], 0],
])("only the host is offered Remove: %s", async (_, uids, expectedCount) => {
  await renderRoom({ room: createTestRoom(uids) });

  await pressControl("button", /Jonas/);

  expect(screen.queryAllByText("Remove from room")).toHaveLength(expectedCount);
});
