import { millisecondsInDay } from "date-fns/constants";
import { FieldValue, type Firestore, Timestamp } from "firebase-admin/firestore";

import { IDLE_TIMEOUT_MS, isStalePresence } from "@/domain/roomPresence";
import { EMPTY_ROOM_TIMEOUT_MS, isEmptyPastTimeout, markClosed, removeParticipant } from "@/domain/rooms";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import {
  deleteDocuments,
  forEachDocument,
  parseDocument,
  parseOptionalDocument,
} from "@/functions/shared/documents";
import type { Room } from "@/types/room";
import { roomPresenceSchema } from "@/types/roomPresence";

import { leaveRoom } from "./membership";
import { changeRoom } from "./roomDocuments";

const CLOSED_ROOM_RETENTION_MS = millisecondsInDay;

function deleteChat(firestore: Firestore, roomId: string): Promise<void> {
  return deleteDocuments(firestore.collection(`rooms/${roomId}/messages`));
}

/** The chat goes first, so a failure leaves the room for the next attempt to find. */
async function deleteRoom(firestore: Firestore, roomId: string): Promise<void> {
  await deleteChat(firestore, roomId);
  await firestore.doc(`rooms/${roomId}`).delete();
}

/** Closes the room and deletes its chat. `shouldClose` is evaluated atomically with the write. */
export async function closeRoom(
  { firestore, clock }: FunctionDependencies,
  roomId: string,
  shouldClose: (room: Room) => boolean = () => true,
): Promise<void> {
  const nextRoom = await changeRoom(firestore, roomId, (room) =>
    shouldClose(room) ? markClosed(room, clock.getNow()) : room,
  );
  if (nextRoom?.state === "closed") await deleteChat(firestore, roomId);
}

export async function deleteRoomMessage(
  { firestore }: FunctionDependencies,
  roomId: string,
  messageId: string,
): Promise<void> {
  await firestore.doc(`rooms/${roomId}/messages/${messageId}`).delete();
}

/** It keeps the user's roomMemberships document, which lets the phone rejoin. */
export async function removeParticipantIfStale(
  { firestore }: FunctionDependencies,
  roomId: string,
  uid: string,
  now: Date,
): Promise<void> {
  await changeRoom(firestore, roomId, async (room) => {
    const snapshot = await firestore.doc(`rooms/${roomId}/presence/${uid}`).get();
    const presence = parseOptionalDocument(snapshot, roomPresenceSchema);
    return presence !== null && isStalePresence(presence, now) ? removeParticipant(room, uid, now) : room;
  });
}

export function removeStalePresence(dependencies: FunctionDependencies, now: Date): Promise<void> {
  const candidates = dependencies.firestore
    .collectionGroup("presence")
    .where("heartbeatAt", "<=", Timestamp.fromMillis(now.getTime() - IDLE_TIMEOUT_MS))
    .orderBy("heartbeatAt");
  return forEachDocument(candidates, async (snapshot) => {
    const roomId = snapshot.ref.parent.parent?.id;
    if (roomId === undefined || !isStalePresence(parseDocument(snapshot, roomPresenceSchema), now)) return;
    await removeParticipantIfStale(dependencies, roomId, snapshot.id, now);
  });
}

function queryRoomsUntil(firestore: Firestore, field: "emptySince" | "closedAt", instant: number) {
  return firestore.collection("rooms").where(field, "<=", instant).orderBy(field);
}

export function closeEmptyRooms(dependencies: FunctionDependencies, now: Date): Promise<void> {
  const dueRooms = queryRoomsUntil(
    dependencies.firestore,
    "emptySince",
    now.getTime() - EMPTY_ROOM_TIMEOUT_MS,
  );
  return forEachDocument(dueRooms, ({ id }) =>
    closeRoom(dependencies, id, (room) => isEmptyPastTimeout(room, now)),
  );
}

export function deleteClosedRooms({ firestore }: FunctionDependencies, now: Date): Promise<void> {
  const dueRooms = queryRoomsUntil(firestore, "closedAt", now.getTime() - CLOSED_ROOM_RETENTION_MS);
  return forEachDocument(dueRooms, ({ id }) => deleteRoom(firestore, id));
}

/** Takes the user out of their room, which hands over the host role, and closes the rooms that nobody took over. */
export async function withdrawFromRooms(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const rooms = dependencies.firestore.collection("rooms");
  await forEachDocument(rooms.where("participantIds", "array-contains", uid), ({ id }) =>
    leaveRoom(dependencies, { id: uid }, { roomId: id }),
  );
  await forEachDocument(rooms.where("hostId", "==", uid), ({ id }) =>
    closeRoom(dependencies, id, (room) => room.hostId === uid),
  );
}

/** Deletes every trace of a deleted account from the rooms. */
export async function purgeRooms(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const { firestore } = dependencies;
  const rooms = firestore.collection("rooms");
  await withdrawFromRooms(dependencies, uid);
  await forEachDocument(rooms.where("hostId", "==", uid), ({ id }) => deleteRoom(firestore, id));
  await forEachDocument(rooms.where("removedUserIds", "array-contains", uid), ({ ref }) =>
    ref.update({ removedUserIds: FieldValue.arrayRemove(uid) }),
  );
  await deleteDocuments(firestore.collectionGroup("messages").where("authorId", "==", uid));
  await firestore.doc(`roomMemberships/${uid}`).delete();
}
