import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { createAccount, FakeMonitor } from "@/__tests__/support/app";
import {
  BEN,
  createBuddyList,
  pressButton,
  renderSocialScreen,
  runPendingWork,
} from "@/__tests__/support/app/renderSocialScreen";
import { createDirectThread, createGroupThread, createMessage } from "@/__tests__/support/app/threadRecords";
import { ThreadScreen } from "@/components/messages/ThreadScreen";
import { AppError } from "@/types/appError";
import { MAX_MESSAGE_LENGTH } from "@/types/message";
import { EMPTY_READ_RECEIPT } from "@/types/thread";

function createSubscribe(monitor) {
  return (...parameters) => monitor.subscribe(parameters.at(-1).onValue);
}

async function renderThread({
  thread = createDirectThread(),
  messages = [createMessage()],
  threads = {},
  ...options
} = {}) {
  const messageMonitor = new FakeMonitor({ messages, hasEarlierMessages: false });
  const { services } = await renderSocialScreen(<ThreadScreen threadId={thread.id} />, {
    buddyList: createBuddyList("buddy"),
    ...options,
    api: {
      musicians: { fetchProfile: async () => BEN },
      threads: {
        subscribeToThread: createSubscribe(new FakeMonitor(thread)),
        subscribeToReceipt: createSubscribe(new FakeMonitor(EMPTY_READ_RECEIPT)),
        subscribeToMessages: createSubscribe(messageMonitor),
        ...threads,
      },
    },
  });
  await runPendingWork();
  const emitMessages = (...next) =>
    act(() => messageMonitor.emit({ messages: next, hasEarlierMessages: false }));
  return { services, emitMessages };
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await pressButton("Send message");
}

function createFailingSend() {
  return jest.fn().mockRejectedValueOnce(new AppError("timeout", "no acknowledgement"));
}

test("an unacknowledged message shows as sending", async () => {
  await renderThread();

  await sendText("On my way");

  expect(screen.getByText("Sending…")).toBeOnTheScreen();
});

test("a double tap sends one message", async () => {
  const { services } = await renderThread();
  fireEvent.changeText(screen.getByLabelText("Message"), "On my way");

  fireEvent.press(screen.getByRole("button", { name: "Send message" }));
  await pressButton("Send message");

  expect(services.api.threads.sendMessage).toHaveBeenCalledTimes(1);
});

test("Try again sends a failed message again", async () => {
  const sendMessage = createFailingSend();
  await renderThread({ threads: { sendMessage } });
  await sendText("On my way");

  await pressButton("Try again");

  expect(sendMessage).toHaveBeenCalledTimes(2);
});

test("a failed message can be deleted", async () => {
  await renderThread({ threads: { sendMessage: createFailingSend() } });
  await sendText("On my way");

  await pressButton("Delete");

  expect(screen.queryByText("On my way")).toBeNull();
});

test("a message over the limit stays in the field with the reason", async () => {
  await renderThread();

  await sendText("a".repeat(MAX_MESSAGE_LENGTH + 1));

  expect(screen.getByText("Keep it to 2,000 characters or fewer.")).toBeOnTheScreen();
});

test("an open thread moves the receipt to the latest message", async () => {
  const { services } = await renderThread({ messages: [createMessage({ sentAt: 42 })] });

  expect(services.api.threads.updateReceipt.mock.calls).toEqual([["thread", { lastReadAt: 42 }]]);
});

test("a message that arrives in the background stays unread", async () => {
  const { services, emitMessages } = await renderThread({ messages: [] });
  act(() => services.device.appState.emit(false));

  emitMessages(createMessage());
  await runPendingWork();

  expect(services.api.threads.updateReceipt).not.toHaveBeenCalled();
});

test("the thread with a former buddy has no composer", async () => {
  await renderThread({ buddyList: null });

  expect(screen.queryByLabelText("Message")).toBeNull();
});

test("a group hides a blocked member's messages", async () => {
  await renderThread({
    thread: createGroupThread(),
    messages: [createMessage(), createMessage({ id: "other", senderId: "cora", text: "Good evening" })],
    server: { account: createAccount({ hiddenUserIds: ["ben"] }) },
  });

  expect(screen.getAllByText(/Hello|Good evening/).map((text) => text.props.children)).toEqual([
    "Good evening",
  ]);
});

test("offline, a typed message cannot be sent", async () => {
  const { services } = await renderThread();
  fireEvent.changeText(screen.getByLabelText("Message"), "On my way");

  act(() => services.setOnline(false));

  expect(screen.getByRole("button", { name: "Send message" })).toBeDisabled();
});

test.each([
  ["permissionDenied", "This conversation isn’t available."],
  ["unknown", "Something went wrong. Try again."],
] as const)("a listener error with reason %s shows its state", async (reason, expectedText) => {
  const subscribeToThread = (_, observer) => observer.onError(new AppError(reason, "refused"));

  await renderThread({ threads: { subscribeToThread } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe("a message notification", () => {
  const thread = createDirectThread();

  test.each([
    ["the open thread shows no banner", thread.id, false],
    ["another thread shows a banner", "other", true],
  ])("for %s", async (_, threadId, showsBanner) => {
    const { pushGateway } = (await renderThread({ thread })).services.device;

    expect(pushGateway.receiveNotification(`/threads/${threadId}`)).toEqual({ showsBanner });
  });

  test("shows a banner again once the thread is left", async () => {
    const { pushGateway } = (await renderThread({ thread })).services.device;

    act(() => router.push("/buddies"));

    expect(pushGateway.receiveNotification(`/threads/${thread.id}`)).toEqual({ showsBanner: true });
  });
});
