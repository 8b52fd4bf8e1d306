import { createTestServices, createTestStores, flushPromises } from "@/__tests__/support/app";
import { AppError } from "@/types/appError";

async function sendThroughStore(sendMessage: jest.Mock) {
  const services = createTestServices({ api: { threads: { sendMessage } } });
  const { messages } = await createTestStores(services);
  await messages.sendMessage("thread", "Hello");
  await flushPromises();
  return { services, messages };
}

function createPendingSend() {
  return jest.fn(() => new Promise(() => undefined));
}

function createFailingSend() {
  return jest.fn().mockRejectedValueOnce(new AppError("timeout", "no acknowledgement"));
}

test("a message is sending until the server acknowledges it", async () => {
  const { messages } = await sendThroughStore(createPendingSend());

  expect(messages.outbox.getState()).toMatchObject([{ text: "Hello", status: "sending" }]);
});

test("an acknowledged message leaves the outbox", async () => {
  const { messages } = await sendThroughStore(jest.fn().mockResolvedValue(undefined));

  expect(messages.outbox.getState()).toEqual([]);
});

test("a message that times out stays as failed", async () => {
  const { messages } = await sendThroughStore(createFailingSend());

  expect(messages.outbox.getState()).toMatchObject([{ text: "Hello", status: "failed" }]);
});

test("a message that was sending is there as failed after a restart", async () => {
  const { services } = await sendThroughStore(createPendingSend());

  const { messages } = await createTestStores(services);

  expect(messages.outbox.getState()).toMatchObject([{ text: "Hello", status: "failed" }]);
});

test("a double tap on retry makes one more attempt, with the same id", async () => {
  const sendMessage = createFailingSend();
  const { messages } = await sendThroughStore(sendMessage);
  const [message] = sendMessage.mock.calls[0];

  messages.retryMessage(message.id);
  messages.retryMessage(message.id);

  expect(sendMessage.mock.calls).toEqual([[message], [message]]);
});

test("another user of the phone does not get the outbox", async () => {
  const { services } = await sendThroughStore(createFailingSend());

  const { messages } = await createTestStores(services, "ben");

  expect(messages.outbox.getState()).toEqual([]);
});
