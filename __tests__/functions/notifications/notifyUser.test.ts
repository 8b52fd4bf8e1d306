import { randomUUID } from "node:crypto";

import { admin, seedTestUser } from "@/__tests__/support/backend";
import type { TestUserOptions } from "@/__tests__/support/backend/testUser";
import { notifyUser, notifyUsers } from "@/functions/notifications/notifyUser";
import { DEFAULT_SETTINGS } from "@/types/settings";

const NOTIFICATION = {
  senderId: "sender",
  kind: "buddyRequest",
  title: "Buddy request",
  body: "Aiko would like to be buddies.",
  path: "/buddies",
} as const;

async function seedToken(userId: string): Promise<string> {
  const token = randomUUID();
  await admin.firestore.collection("pushTokens").add({ token, userId, registeredAt: 0 });
  return token;
}

async function createRecipient(options?: TestUserOptions) {
  const { uid } = await seedTestUser(options);
  return { recipientId: uid, token: await seedToken(uid) };
}

function createDependencies(send = jest.fn().mockResolvedValue(undefined)) {
  return { send, dependencies: { firestore: admin.firestore, pushSender: { send } } };
}

test("a notification carries its text, kind and path", async () => {
  const { recipientId, token } = await createRecipient();
  const { send, dependencies } = createDependencies();

  await notifyUser(dependencies, { ...NOTIFICATION, recipientId });

  expect(send.mock.calls).toEqual([
    [token, NOTIFICATION.title, NOTIFICATION.body, { kind: "buddyRequest", path: "/buddies" }],
  ]);
});

test("each device of the recipient gets the notification", async () => {
  const { recipientId } = await createRecipient();
  await seedToken(recipientId);
  const { send, dependencies } = createDependencies();

  await notifyUser(dependencies, { ...NOTIFICATION, recipientId });

  expect(send).toHaveBeenCalledTimes(2);
});

test.each<[string, TestUserOptions]>([
  [
    "has turned the kind off",
    { settings: { notifications: { ...DEFAULT_SETTINGS.notifications, buddyRequest: false } } },
  ],
  ["has a block with the sender", { account: { hiddenUserIds: ["sender"] } }],
  ["is suspended", { account: { status: "suspended" } }],
])("a recipient who %s gets nothing", async (_, options) => {
  const { recipientId } = await createRecipient(options);
  const { send, dependencies } = createDependencies();

  await notifyUser(dependencies, { ...NOTIFICATION, recipientId });

  expect(send).not.toHaveBeenCalled();
});

test("retries stop at the first success", async () => {
  const { recipientId } = await createRecipient();
  const { send, dependencies } = createDependencies(jest.fn().mockRejectedValueOnce(new Error("status 503")));

  await notifyUser(dependencies, { ...NOTIFICATION, recipientId });

  expect(send).toHaveBeenCalledTimes(2);
});

test("a failing send is retried twice and then dropped", async () => {
  const { recipientId } = await createRecipient();
  const { send, dependencies } = createDependencies(jest.fn().mockRejectedValue(new Error("status 503")));

  await notifyUser(dependencies, { ...NOTIFICATION, recipientId });

  expect(send).toHaveBeenCalledTimes(3);
});

test("a long body is truncated between code points", async () => {
  const { recipientId } = await createRecipient();
  const { send, dependencies } = createDependencies();

  await notifyUser(dependencies, { ...NOTIFICATION, recipientId, body: "🎻".repeat(2000) });

  expect(send.mock.calls[0][2]).toBe(`${"🎻".repeat(239)}…`);
});

test("notifyUsers reaches a recipient beyond the first 30", async () => {
  const { recipientId } = await createRecipient();
  const recipientIds = [...Array.from({ length: 65 }, () => randomUUID()), recipientId];
  const { send, dependencies } = createDependencies();

  await notifyUsers(dependencies, { ...NOTIFICATION, recipientIds });

  expect(send).toHaveBeenCalledTimes(1);
});
