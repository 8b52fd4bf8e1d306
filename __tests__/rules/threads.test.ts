import { randomUUID } from "node:crypto";

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from "firebase/firestore";

import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  createSignedOutFirestore,
  seedDocuments,
} from "@/__tests__/support/rules";
import { getPairId } from "@/domain/pairId";

/** A thread of a new user and "ben", with one message of that user. */
async function seedThread({ kind = "group", account = {}, buddyStatus = "accepted" } = {}) {
  const member = await createRulesUser(account);
  const threadId = randomUUID();
  const path = `threads/${threadId}`;
  const memberIds = [member.uid, "ben"];
  await seedDocuments({
    [path]: { kind, memberIds, pairUserIds: kind === "direct" ? memberIds : [] },
    [`${path}/messages/first`]: { senderId: member.uid, text: "Hello" },
    [`buddies/${getPairId(member.uid, "ben")}`]: { status: buddyStatus },
  });
  return { member, path, receiptPath: `users/${member.uid}/threadReadReceipts/${threadId}`, threadId };
}

function sendMessage({ uid, firestore }, path: string, fields = {}) {
  const message = { senderId: uid, text: "Hello", sentAt: serverTimestamp(), ...fields };
  return setDoc(doc(firestore, `${path}/messages/${randomUUID()}`), message);
}

function listMessages({ firestore }, path: string) {
  return getDocs(collection(firestore, `${path}/messages`));
}

function listThreadsOf({ firestore }, uid: string) {
  return getDocs(query(collection(firestore, "threads"), where("memberIds", "array-contains", uid)));
}

const OPERATIONS = [
  ["read the thread", ({ firestore }, path: string) => getDoc(doc(firestore, path))],
  ["read its messages", listMessages],
  ["send a message", (user, path: string) => sendMessage(user, path)],
] as const;

describe.each(OPERATIONS)("%s", (_, runOperation) => {
  test.each(["direct", "group"])("is allowed for a member of a %s thread", async (kind) => {
    const { member, path } = await seedThread({ kind });

    await assertSucceeds(runOperation(member, path));
  });

  test("is denied for a non-member", async () => {
    const { path } = await seedThread();

    await assertFails(runOperation(await createRulesUser(), path));
  });

  test("is denied for a former member", async () => {
    const { member, path } = await seedThread();
    await seedDocuments({ [path]: { kind: "group", memberIds: ["ben"], pairUserIds: [] } });

    await assertFails(runOperation(member, path));
  });

  test("is denied for a signed-out client", async () => {
    const { member, path } = await seedThread();

    await assertFails(runOperation({ uid: member.uid, firestore: await createSignedOutFirestore() }, path));
  });

  test.each(["suspended", "deleted"])("is denied for a %s account", async (status) => {
    const { member, path } = await seedThread({ account: { status } });

    await assertFails(runOperation(member, path));
  });

  test("is denied in the direct thread with a blocked user", async () => {
    const { member, path } = await seedThread({ kind: "direct", account: { hiddenUserIds: ["ben"] } });

    await assertFails(runOperation(member, path));
  });

  test("is allowed in a group with a blocked user", async () => {
    const { member, path } = await seedThread({ account: { hiddenUserIds: ["ben"] } });

    await assertSucceeds(runOperation(member, path));
  });
});

test("a user lists only their own threads", async () => {
  const { member } = await seedThread();

  await assertSucceeds(listThreadsOf(member, member.uid));
  await assertFails(listThreadsOf(member, "ben"));
});

test("a direct thread is read-only after a removal", async () => {
  const { member, path } = await seedThread({ kind: "direct", buddyStatus: "removed" });

  await assertSucceeds(listMessages(member, path));
  await assertFails(sendMessage(member, path));
});

test.each([
  ["another user as its sender", { senderId: "ben" }],
  ["an unknown field", { isPinned: true }],
  ["a time that the client chose", { sentAt: Timestamp.now() }],
  ["blank text", { text: "  " }],
  ["text over ten times the limit", { text: "a".repeat(20_001) }],
  ["text that is not a string", { text: 1 }],
])("a message with %s is denied", async (_, fields) => {
  const { member, path } = await seedThread();

  await assertFails(sendMessage(member, path, fields));
});

test("a sent message cannot be changed or deleted", async () => {
  const { member, path } = await seedThread();
  const reference = doc(member.firestore, `${path}/messages/first`);

  await assertFails(updateDoc(reference, { text: "Changed" }));
  await assertFails(deleteDoc(reference));
});

test("a client cannot create a thread or change its members", async () => {
  const { member, path } = await seedThread();

  await assertFails(setDoc(doc(member.firestore, `${path}-new`), { kind: "group", memberIds: [member.uid] }));
  await assertFails(updateDoc(doc(member.firestore, path), { memberIds: [member.uid] }));
});

test.each([{ lastReadAt: 1 }, { isMuted: true }])("a member writes the receipt %j", async (fields) => {
  const { member, receiptPath } = await seedThread();

  await assertSucceeds(setDoc(doc(member.firestore, receiptPath), fields));
});

test.each([{ lastReadAt: "now" }, { isMuted: 1 }, { note: "" }])(
  "the receipt %j is denied",
  async (fields) => {
    const { member, receiptPath } = await seedThread();

    await assertFails(setDoc(doc(member.firestore, receiptPath), fields));
  },
);

test("a receipt is private", async () => {
  const { receiptPath } = await seedThread();
  const reference = doc((await createRulesUser()).firestore, receiptPath);

  await assertFails(getDoc(reference));
  await assertFails(setDoc(reference, { isMuted: true }));
});

test("a non-member cannot store a receipt for a thread", async () => {
  const { threadId } = await seedThread();
  const { uid, firestore } = await createRulesUser();

  await assertFails(setDoc(doc(firestore, `users/${uid}/threadReadReceipts/${threadId}`), { isMuted: true }));
});
