import { randomUUID } from "node:crypto";

import {
  admin,
  createTestUser,
  listPushes,
  readDocument,
  seedTestUser,
  waitUntil,
} from "@/__tests__/support/backend";
import { seedDirectThread, seedGroup } from "@/__tests__/support/threads";
import { seedMessages } from "@/dev/seed/seedThreads";
import { deleteMessage } from "@/functions/threads/deleteMessage";
import { deliverMessage } from "@/functions/threads/deliverMessage";

const ANA = { profile: { displayName: "Ana Silva" } };

async function seedPushToken({ uid }: { uid: string }): Promise<string> {
  const token = randomUUID();
  await admin.firestore.collection("pushTokens").add({ token, userId: uid, registeredAt: 0 });
  return token;
}

function waitForPushes(token: string) {
  return waitUntil(async () => {
    const pushes = await listPushes(token);
    return pushes.length > 0 && pushes;
  });
}

test("sending the same id twice stores one message", async () => {
  const [ana, ben] = await Promise.all([createTestUser(), seedTestUser()]);
  const message = { id: randomUUID(), threadId: await seedDirectThread(ana, ben), text: "Hello" };

  await ana.api.threads.sendMessage(message);
  await ana.api.threads.sendMessage(message);

  expect((await admin.firestore.collection(`threads/${message.threadId}/messages`).get()).size).toBe(1);
});

test("a direct message notifies the buddy with the sender's name", async () => {
  const [ana, ben] = await Promise.all([createTestUser(ANA), seedTestUser()]);
  const [threadId, token] = await Promise.all([seedDirectThread(ana, ben), seedPushToken(ben)]);

  await ana.api.threads.sendMessage({ id: randomUUID(), threadId, text: "Hello" });

  expect(await waitForPushes(token)).toMatchObject([
    { title: "Ana Silva", body: "Hello", data: { kind: "message", path: `/threads/${threadId}` } },
  ]);
});

test("a group message notifies neither its sender nor a member who muted the group", async () => {
  const [ana, ben, cora] = await Promise.all([seedTestUser(ANA), createTestUser(), seedTestUser()]);
  const threadId = await seedGroup(ana, [ben, cora]);
  const [anaToken, benToken, coraToken] = await Promise.all([
    seedPushToken(ana),
    seedPushToken(ben),
    seedPushToken(cora),
  ]);
  await ben.api.threads.updateReceipt(threadId, { isMuted: true });

  await seedMessages(admin, threadId, [[ana, 0, "Hello"]]);

  expect(await waitForPushes(coraToken)).toMatchObject([
    { title: "Sunday Quartet", body: "Ana Silva: Hello" },
  ]);
  expect([...(await listPushes(anaToken)), ...(await listPushes(benToken))]).toEqual([]);
});

test("a second delivery of the trigger sends no notification", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  const [threadId] = await Promise.all([seedDirectThread(ana, ben), seedPushToken(ben)]);
  const [messageId = ""] = await seedMessages(admin, threadId, [[ana, 0, "Hello"]]);
  const send = jest.fn();

  await deliverMessage({ ...admin, pushSender: { send } }, threadId, messageId);

  expect(send).not.toHaveBeenCalled();
});

test("deleting the latest message brings back the previous preview", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  const threadId = await seedDirectThread(ana, ben);
  const [, messageId = ""] = await seedMessages(admin, threadId, [
    [ana, 2, "Hello"],
    [ana, 1, "Spam"],
  ]);

  await deleteMessage(admin, threadId, messageId);

  expect(await readDocument(`threads/${threadId}/messages/${messageId}`)).toBeNull();
  expect(await readDocument(`threads/${threadId}`)).toMatchObject({ recentMessages: [{ excerpt: "Hello" }] });
});

describe("reporting a message", () => {
  async function seedReportInput(member: { uid: string }) {
    const sender = await seedTestUser();
    const threadId = await seedDirectThread(sender, member);
    const [id = ""] = await seedMessages(admin, threadId, [[sender, 0, "Spam"]]);
    return { target: { type: "message", id, parentId: threadId }, reason: "spam", details: null } as const;
  }

  test("stores a copy of its text", async () => {
    const reporter = await createTestUser();

    await reporter.api.reports.createReport(await seedReportInput(reporter));

    const reports = await admin.firestore.collection("reports").where("reporterId", "==", reporter.uid).get();
    expect(reports.docs.map((report) => report.get("content"))).toEqual(["Spam"]);
  });

  test("is refused for a non-member", async () => {
    const [reporter, member] = await Promise.all([createTestUser(), seedTestUser()]);

    const request = reporter.api.reports.createReport(await seedReportInput(member));

    await expect(request).rejects.toMatchObject({ reason: "notFound" });
  });
});
