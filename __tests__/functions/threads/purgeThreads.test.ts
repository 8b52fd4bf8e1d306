import { admin, readDocument, seedTestUser } from "@/__tests__/support/backend";
import { seedDirectThread, seedGroup } from "@/__tests__/support/threads";
import { seedMessages } from "@/dev/seed/seedThreads";
import { leaveGroup } from "@/functions/threads/groups";
import { purgeThreads } from "@/functions/threads/purgeThreads";
import { threadSchema } from "@/types/thread";

const PURGED_TEXT = "Written by Ana";

/** Ana writes in a direct thread, in a group that she named and in a group that she then leaves. */
async function seedAndPurge() {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  const directId = await seedDirectThread(ana, ben);
  const groupId = await seedGroup(ana, [ben], PURGED_TEXT);
  const formerGroupId = await seedGroup(ben, [ana]);
  const threadIds = [directId, groupId, formerGroupId];
  for (const threadId of threadIds) {
    await seedMessages(admin, threadId, [
      [ben, 2, "Written by Ben"],
      [ana, 1, PURGED_TEXT],
    ]);
    await admin.firestore.doc(`users/${ben.uid}/threadReadReceipts/${threadId}`).set({ lastReadAt: 1 });
  }
  await leaveGroup(admin, ana.uid, formerGroupId);
  await admin.firestore.doc(`accounts/${ana.uid}`).update({ status: "deleted" });

  await purgeThreads(admin, ana.uid);
  return { ana, ben, directId, groupId, threadIds };
}

async function serializeThread(threadId: string): Promise<string> {
  const reference = admin.firestore.doc(`threads/${threadId}`);
  const snapshots = [await reference.get(), ...(await reference.collection("messages").get()).docs];
  return JSON.stringify(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

test("no thread keeps the uid or the text of a purged user", async () => {
  const { ana, threadIds } = await seedAndPurge();

  const content = (await Promise.all(threadIds.map(serializeThread))).join();

  expect(content).not.toMatch(new RegExp(`${ana.uid}|${PURGED_TEXT}`));
});

test("a group stays valid for its other members, with their messages", async () => {
  const { ben, groupId } = await seedAndPurge();

  const group = threadSchema.parse({ ...(await readDocument(`threads/${groupId}`)), id: groupId });

  expect(group).toMatchObject({
    memberIds: [ben.uid],
    name: null,
    recentMessages: [{ excerpt: "Written by Ben" }],
  });
});

test("a direct thread is deleted with the other user's receipt", async () => {
  const { ben, directId } = await seedAndPurge();

  expect(await readDocument(`threads/${directId}`)).toBeNull();
  expect(await readDocument(`users/${ben.uid}/threadReadReceipts/${directId}`)).toBeNull();
});
