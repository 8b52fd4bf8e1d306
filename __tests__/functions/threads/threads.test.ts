import { randomUUID } from "node:crypto";

import { admin, createTestUser, readDocument, seedTestUser, waitUntil } from "@/__tests__/support/backend";
import { makeBuddies } from "@/__tests__/support/buddies";
import { seedDirectThread, seedGroup } from "@/__tests__/support/threads";
import { seedMessages } from "@/dev/seed/seedThreads";
import { closeDirectThread, openDirectThread } from "@/functions/threads/directThreads";
import { leaveGroup } from "@/functions/threads/groups";
import { MAX_GROUP_BUDDY_COUNT } from "@/types/thread";

function createUsers() {
  return Promise.all([createTestUser(), seedTestUser()]);
}

async function readMemberIds(threadId: string): Promise<string[]> {
  return (await readDocument(`threads/${threadId}`))?.memberIds;
}

test("both buddies open the same direct thread", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedDirectThread(ben, ana);

  expect(await ana.api.threads.openDirectThread(ben.uid)).toEqual({ threadId });
});

test("a direct thread with a non-buddy is refused", async () => {
  const [ana, ben] = await createUsers();

  await expect(ana.api.threads.openDirectThread(ben.uid)).rejects.toMatchObject({ reason: "notBuddies" });
});

test("a direct thread that a block closed stays closed after the unblock", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedDirectThread(ana, ben);

  await ana.api.blocks.blockUser(ben.uid);
  await waitUntil(async () => (await readMemberIds(threadId)).length === 0);
  await ana.api.blocks.unblockUser(ben.uid);

  expect(await readMemberIds(threadId)).toEqual([]);
});

test("users who are buddies again can reopen a closed thread", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedDirectThread(ana, ben);
  await admin.firestore.doc(`threads/${threadId}`).update({ memberIds: [] });

  await openDirectThread(admin, ana.uid, ben.uid);

  expect(await readMemberIds(threadId)).toEqual([ana.uid, ben.uid]);
});

test("a late block trigger leaves the thread of two buddies open", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedDirectThread(ana, ben);

  await closeDirectThread(admin, ana.uid, ben.uid);

  expect(await readMemberIds(threadId)).toHaveLength(2);
});

test("a repeated request creates one group", async () => {
  const [ana, ben] = await createUsers();
  await makeBuddies(ana, ben);
  const input = { requestId: randomUUID(), name: "Duo", buddyIds: [ben.uid] };

  const firstKey = await ana.api.threads.createGroup(input);

  expect(await ana.api.threads.createGroup(input)).toEqual(firstKey);
});

test.each([
  ["a non-buddy", 1, "notBuddies"],
  ["no buddy", 0, "invalidInput"],
  ["31 buddies", MAX_GROUP_BUDDY_COUNT + 1, "invalidInput"],
])("a group with %s is refused", async (_, buddyCount, reason) => {
  const { api } = await createTestUser();
  const buddyIds = Array.from({ length: buddyCount }, () => randomUUID());

  await expect(api.threads.createGroup({ requestId: "a", name: "Duo", buddyIds })).rejects.toMatchObject({
    reason,
  });
});

test("a member other than the creator can rename a group", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedGroup(ben, [ana]);

  await ana.api.threads.renameGroup({ threadId, name: " Monday Duo " });

  expect(await readDocument(`threads/${threadId}`)).toMatchObject({ name: "Monday Duo" });
});

test("a former member cannot rename a group", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedGroup(ana, [ben]);
  await ana.api.threads.leaveGroup(threadId);

  await expect(ana.api.threads.renameGroup({ threadId, name: "Mine" })).rejects.toMatchObject({
    reason: "notFound",
  });
});

test("a direct thread cannot be left", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedDirectThread(ana, ben);

  await leaveGroup(admin, ana.uid, threadId);

  expect(await readMemberIds(threadId)).toHaveLength(2);
});

test("the last member to leave deletes the group and its messages", async () => {
  const [ana, ben] = await createUsers();
  const threadId = await seedGroup(ana, [ben]);
  const [messageId] = await seedMessages(admin, threadId, [[ana, 0, "Hello"]]);

  await leaveGroup(admin, ana.uid, threadId);
  await leaveGroup(admin, ben.uid, threadId);

  expect(await readDocument(`threads/${threadId}`)).toBeNull();
  expect(await readDocument(`threads/${threadId}/messages/${messageId}`)).toBeNull();
});
