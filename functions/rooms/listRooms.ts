import { FieldPath, type Firestore, type Query } from "firebase-admin/firestore";

import { getAccessRefusal } from "@/domain/rooms";
import { listBuddyIds } from "@/functions/buddies/buddyQueries";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { fetchDocumentsByValues, parseDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { PAGE_SIZE } from "@/types/common";
import { type Room, type RoomCursor, type RoomFilter, roomSchema } from "@/types/room";

interface RoomPage {
  rooms: Room[];
  nextCursor: RoomCursor | null;
}

async function fetchRooms(query: Query): Promise<Room[]> {
  return (await query.get()).docs.map((snapshot) => parseDocument(snapshot, roomSchema));
}

async function fetchOpenRooms(firestore: Firestore, cursor: RoomCursor | null): Promise<RoomPage> {
  const query = firestore
    .collection("rooms")
    .where("state", "==", "open")
    .orderBy("createdAt", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(PAGE_SIZE);
  const rooms = await fetchRooms(cursor === null ? query : query.startAfter(cursor.createdAt, cursor.id));
  return { rooms, nextCursor: rooms[PAGE_SIZE - 1] ?? null };
}

/** A user is in one room at a time, so the result has at most one room for each of `userIds`. */
async function fetchOccupiedRooms(firestore: Firestore, userIds: string[]): Promise<RoomPage> {
  const matches = await fetchDocumentsByValues(
    userIds,
    (userIdGroup) => firestore.collection("rooms").where("participantIds", "array-contains-any", userIdGroup),
    roomSchema,
  );
  const roomsById = new Map(matches.map((room) => [room.id, room]));
  const rooms = [...roomsById.values()].sort((first, second) => second.createdAt - first.createdAt);
  return { rooms, nextCursor: null };
}

/** The newest first. Rules cannot filter a query, so blocks and visibility are applied here. */
export async function listRooms(
  { firestore }: FunctionDependencies,
  caller: Account,
  { filter, cursor }: { filter: RoomFilter; cursor: RoomCursor | null },
): Promise<RoomPage> {
  const buddyIds = await listBuddyIds(firestore, caller.id);
  const page = await (filter === "buddies"
    ? fetchOccupiedRooms(firestore, buddyIds)
    : fetchOpenRooms(firestore, cursor));
  const rooms = page.rooms.filter(
    (room) => getAccessRefusal(room, caller, buddyIds.includes(room.hostId)) === null,
  );
  return { ...page, rooms };
}
