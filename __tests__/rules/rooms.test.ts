import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { randomUUID } from "node:crypto";

import { assertFails, assertSucceeds, createRulesUser, seedDocuments } from "@/__tests__/support/rules";
import { IDLE_STATUS } from "@/types/roomPresence";

const PRESENCE = {
  pieceTitle: "Syrinx",
  timerStartedAt: 1000,
  accumulatedSec: 1.5,
  paused: false,
  sentAt: 1000,
  heartbeatAt: serverTimestamp(),
};

async function createRoom() {
  const [host, guest, removed, stranger, suspended] = await Promise.all([
    createRulesUser(),
    createRulesUser(),
    createRulesUser(),
    createRulesUser(),
    createRulesUser({ status: "suspended" }),
  ]);
  const path = `rooms/${randomUUID()}`;
  const participantIds = [host.uid, guest.uid, suspended.uid];
  await seedDocuments({
    [path]: { hostId: host.uid, participantIds, removedUserIds: [removed.uid] },
    [`${path}/messages/first`]: { authorId: host.uid, text: "Hello", sentAt: new Date(0) },
    ...Object.fromEntries(
      participantIds.map((userId) => [
        `${path}/presence/${userId}`,
        { ...IDLE_STATUS, userId, joinedAt: 0, sentAt: 0, heartbeatAt: new Date(0) },
      ]),
    ),
  });
  return { host, guest, removed, stranger, suspended, path };
}

function writeMessage({ firestore, uid }, path: string, id: string, fields = {}) {
  return setDoc(doc(firestore, `${path}/messages/${id}`), {
    authorId: uid,
    text: "Hello",
    sentAt: serverTimestamp(),
    ...fields,
  });
}

function writeCheer(user, path: string) {
  return writeMessage(user, path, `cheer_${user.uid}`, { text: null });
}

test("a participant reads the room, its presence and its chat", async () => {
  const { guest, path } = await createRoom();

  await assertSucceeds(getDoc(doc(guest.firestore, path)));
  await assertSucceeds(getDocs(collection(guest.firestore, `${path}/presence`)));
  await assertSucceeds(getDocs(collection(guest.firestore, `${path}/messages`)));
});

describe.each(["stranger", "removed", "suspended"] as const)("the %s user", (role) => {
  test("reads no room, presence or chat", async () => {
    const { path, [role]: user } = await createRoom();

    await assertFails(getDoc(doc(user.firestore, path)));
    await assertFails(getDocs(collection(user.firestore, `${path}/presence`)));
    await assertFails(getDocs(collection(user.firestore, `${path}/messages`)));
  });

  test("writes no presence, message or cheer", async () => {
    const { path, [role]: user } = await createRoom();

    await assertFails(
      setDoc(doc(user.firestore, `${path}/presence/${user.uid}`), {
        ...PRESENCE,
        userId: user.uid,
        joinedAt: 0,
      }),
    );
    await assertFails(writeMessage(user, path, "second"));
    await assertFails(writeCheer(user, path));
  });
});

test("nobody lists rooms", async () => {
  await assertFails(getDocs(collection((await createRoom()).host.firestore, "rooms")));
});

test("a participant cannot make themselves host", async () => {
  const { guest, path } = await createRoom();

  await assertFails(updateDoc(doc(guest.firestore, path), { hostId: guest.uid }));
});

test("no client writes a room or a membership", async () => {
  const { host, path } = await createRoom();

  await assertFails(updateDoc(doc(host.firestore, path), { participantIds: [host.uid] }));
  await assertFails(
    setDoc(doc(host.firestore, "rooms/new"), { hostId: host.uid, participantIds: [host.uid] }),
  );
  await assertFails(setDoc(doc(host.firestore, `roomMemberships/${host.uid}`), { roomId: "new" }));
});

test("a participant updates their own presence", async () => {
  const { guest, path } = await createRoom();

  await assertSucceeds(updateDoc(doc(guest.firestore, `${path}/presence/${guest.uid}`), PRESENCE));
});

test("the host cannot write another participant's presence", async () => {
  const { host, guest, path } = await createRoom();
  const reference = doc(host.firestore, `${path}/presence/${guest.uid}`);

  await assertFails(updateDoc(reference, PRESENCE));
  await assertFails(deleteDoc(reference));
});

test.each([
  ["a changed joinedAt", { joinedAt: 5 }],
  ["another userId", { userId: "other" }],
  ["an unknown field", { isHost: true }],
  ["a heartbeat from the phone's clock", { heartbeatAt: new Date("2099-01-01") }],
  ["an oversized title", { pieceTitle: "a".repeat(5000) }],
  ["a negative accumulatedSec", { accumulatedSec: -1 }],
])("a presence with %s is refused", async (_, fields) => {
  const { guest, path } = await createRoom();

  await assertFails(
    updateDoc(doc(guest.firestore, `${path}/presence/${guest.uid}`), { ...PRESENCE, ...fields }),
  );
});

test("a participant sends a message", async () => {
  const { guest, path } = await createRoom();

  await assertSucceeds(writeMessage(guest, path, "second"));
});

test.each([
  ["another authorId", { authorId: "other" }],
  ["blank text", { text: " " }],
  ["no text", { text: null }],
  ["oversized text", { text: "a".repeat(2801) }],
  ["a time from the phone's clock", { sentAt: new Date(0) }],
])("a message with %s is refused", async (_, fields) => {
  const { guest, path } = await createRoom();

  await assertFails(writeMessage(guest, path, "second", fields));
});

test("a message cannot be edited", async () => {
  const { host, path } = await createRoom();

  await assertFails(writeMessage(host, path, "first", { text: "Edited" }));
});

test("a message cannot take the id of another participant's cheer", async () => {
  const { host, guest, path } = await createRoom();

  await assertFails(writeMessage(guest, path, `cheer_${host.uid}`));
});

test.each([
  ["refused within the interval", new Date("2099-01-01"), assertFails],
  ["accepted after the interval", new Date(0), assertSucceeds],
])("a second cheer is %s", async (_, sentAt, assertOutcome) => {
  const { guest, path } = await createRoom();
  await seedDocuments({
    [`${path}/messages/cheer_${guest.uid}`]: { authorId: guest.uid, text: null, sentAt },
  });

  await assertOutcome(writeCheer(guest, path));
});
