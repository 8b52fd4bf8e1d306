import { randomUUID } from "node:crypto";

import { storeChallenge } from "@/functions/passkeys/challenges";

import { createSpark } from "./app/createSpark";
import { admin, createTestUser, readDocument, seedFile, type TestUser, waitUntil } from "./backend";
import { createUniqueWord, makeBuddies, waitForSearchEntry } from "./buddies";
import { addComment, shareWin, waitForPointer } from "./feed";
import { callEndpoint, createModerator, fileReport } from "./moderation";
import { seedPiece, seedSession } from "./practice";
import { createRecording } from "./recordings/createRecording";

export const BUDDY_TEXT = "Written by the buddy";
export const PUSH_TOKEN = `secret-token-${randomUUID()}`;
export const PASSKEY_PUBLIC_KEY = "secret-public-key";

interface Scenario {
  user: TestUser;
  buddy: TestUser;
  /** A word in every text by or about `user`. */
  marker: string;
}

async function populatePractice({ user, marker }: Scenario): Promise<void> {
  const { uid } = user;
  const { id, ...recording } = createRecording({ title: marker, isUploaded: true });
  const spark = createSpark({ title: marker });
  await seedSession(user, { daysAgo: 0, note: marker, pieceId: await seedPiece(user, { title: marker }) });
  await Promise.all([
    admin.firestore.doc(`users/${uid}/recordings/${id}`).set(recording),
    admin.firestore.doc(`users/${uid}/sparks/${spark.date}`).set(spark),
    seedFile(`recordings/${uid}/${recording.fileId}`, "audio", "audio/mp4"),
    seedFile(`recordings/${uid}/without-document`, "audio", "audio/mp4"),
    seedFile(`avatars/${uid}/photo`, "image", "image/jpeg"),
  ]);
}

async function populateCredentials({ user }: Scenario): Promise<void> {
  await user.api.pushTokens.registerToken(`${PUSH_TOKEN}-${randomUUID()}`);
  await storeChallenge(admin, randomUUID(), user.uid);
  await admin.firestore.collection("passkeys").add({
    uid: user.uid,
    credentialId: randomUUID(),
    publicKey: PASSKEY_PUBLIC_KEY,
    counter: 0,
    providerName: null,
    createdAt: Date.now(),
    lastUsedAt: null,
  });
}

async function populateRelations({ user, buddy }: Scenario) {
  const [blocker, blocked, addressee] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser(),
  ]);
  await blocker.api.blocks.blockUser(user.uid);
  await user.api.blocks.blockUser(blocked.uid);
  await user.api.buddies.requestBuddy(addressee.uid);
  await addressee.api.buddies.declineRequest(user.uid);
  await user.api.sharedStreaks.startSharedStreak(buddy.uid);
  await buddy.api.sharedStreaks.acceptSharedStreak(user.uid);
  await admin.firestore.doc(`sharedStreakReminders/${user.uid}`).set({ date: "2027-01-01" });
  return { blocker };
}

async function populateFeed({ user, buddy, marker }: Scenario) {
  const postId = await shareWin(user, { text: marker });
  const buddyPostId = await shareWin(buddy, { text: BUDDY_TEXT });
  const buddyCommentId = await addComment(buddy, postId, BUDDY_TEXT);
  const commentId = await addComment(user, buddyPostId, marker);
  await user.api.posts.setCheer(buddyPostId, true);
  await buddy.api.posts.setCheer(postId, true);
  await user.api.posts.deletePost(await shareWin(user));
  for (const { api } of [user, buddy]) {
    await api.feed.updatePracticingNow({
      sessionId: randomUUID(),
      pieceId: null,
      elapsedSec: 0,
      paused: false,
    });
  }

  await fileReport(buddy, { type: "comment", parentId: buddyPostId, id: commentId });
  await fileReport(buddy, { type: "user", id: user.uid }, marker);
  const reportAboutUserId = await fileReport(buddy, { type: "post", id: postId });
  const reportByUserId = await fileReport(
    user,
    { type: "comment", parentId: postId, id: buddyCommentId },
    marker,
  );
  const { body: auditAboutUser } = await callEndpoint(
    await createModerator(),
    `POST /reports/${reportAboutUserId}/resolve`,
    { note: marker },
  );
  await callEndpoint(user, `POST /users/${buddy.uid}/reinstate`);
  return { postId, buddyPostId, reportByUserId, auditRecordId: auditAboutUser.id };
}

async function populateThreads({ user, buddy, marker }: Scenario) {
  const direct = await user.api.threads.openDirectThread(buddy.uid);
  const group = await user.api.threads.createGroup({
    requestId: randomUUID(),
    name: marker,
    buddyIds: [buddy.uid],
  });
  for (const { threadId } of [direct, group]) {
    const messageId = randomUUID();
    await user.api.threads.sendMessage({ id: messageId, threadId, text: marker });
    await buddy.api.threads.sendMessage({ id: randomUUID(), threadId, text: BUDDY_TEXT });
    await user.api.threads.updateReceipt(threadId, { isMuted: true });
    await fileReport(buddy, { type: "message", parentId: threadId, id: messageId });
  }
  return { groupId: group.threadId };
}

/** The user is removed from the buddy's room, and then hosts a room that the buddy joins. */
async function populateRooms({ user, buddy, marker }: Scenario) {
  const roomInput = { name: "Evening strings", topic: null, capacity: 4, visibility: "buddies" };
  const [buddyRoomId, roomId] = [randomUUID(), randomUUID()];
  await buddy.api.rooms.createRoom(buddyRoomId, roomInput);
  await user.api.rooms.joinRoom(buddyRoomId);
  await buddy.api.rooms.removeParticipant(buddyRoomId, user.uid);
  await user.api.rooms.createRoom(roomId, roomInput);
  await buddy.api.rooms.joinRoom(roomId);
  await user.api.rooms.sendMessage(roomId, { id: randomUUID(), text: marker });
  await user.api.rooms.sendCheer(roomId);
  await fileReport(buddy, { type: "room", id: roomId });
  return { roomId };
}

/** A moderator with a record in every collection, and with traces in the records of other users. */
export async function populateAccount() {
  const marker = createUniqueWord();
  const [user, buddy] = await Promise.all([
    createTestUser({ profile: { displayName: `Robin ${marker}` }, account: { role: "moderator" } }),
    createTestUser(),
  ]);
  await makeBuddies(user, buddy);
  const scenario = { user, buddy, marker };
  await Promise.all([populatePractice(scenario), populateCredentials(scenario)]);
  const records = {
    ...(await populateRelations(scenario)),
    ...(await populateFeed(scenario)),
    ...(await populateThreads(scenario)),
    ...(await populateRooms(scenario)),
  };
  await waitForSearchEntry(user, 1);
  await waitForPointer(buddy, records.postId);
  await waitUntil(() => readDocument(`users/${buddy.uid}/practicingBuddies/${user.uid}`));
  return { ...scenario, ...records };
}
