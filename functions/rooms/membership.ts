import { type DocumentSnapshot, Timestamp } from "firebase-admin/firestore";

import {
  addParticipant,
  createEmptyRoom,
  getAccessRefusal,
  isRoomFull,
  removeParticipant,
} from "@/domain/rooms";
import { areBuddies } from "@/functions/buddies/buddyQueries";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { recordCommunityActivity } from "@/functions/stats/recordCommunityActivity";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import {
  participantSchema,
  type Room,
  type RoomInput,
  type RoomKey,
  roomMembershipSchema,
} from "@/types/room";
import { IDLE_STATUS } from "@/types/roomPresence";

import { changeRoom, fetchRoom, retryOnConflict, stageRoomChange } from "./roomDocuments";

interface Admission extends RoomKey {
  /** Created when no room has `roomId`. */
  newRoom?: Room;
  isRejoin?: boolean;
}

function parseJoinedRoomId(membership: DocumentSnapshot): string | null {
  return parseOptionalDocument(membership, roomMembershipSchema)?.roomId ?? null;
}

/** One batch takes the seat and frees the user's previous one. Its preconditions keep a user in one room. */
async function attemptAdmission(
  { firestore, clock }: FunctionDependencies,
  user: Account,
  { roomId, newRoom, isRejoin }: Admission,
): Promise<Room> {
  const [stored, membership, profile] = await Promise.all([
    fetchRoom(firestore, roomId),
    firestore.doc(`roomMemberships/${user.id}`).get(),
    firestore.doc(`profiles/${user.id}`).get(),
  ]);
  const room = stored?.room ?? newRoom;
  const participant = parseOptionalDocument(profile, participantSchema);
  const previousRoomId = parseJoinedRoomId(membership);
  if (room === undefined) throw new AppError("roomClosed", `user cannot enter roomId ${roomId}`);
  if (participant === null) throw new AppError("permissionDenied", `uid ${user.id} has no profile`);
  if (room.participantIds.includes(user.id)) return room;

  const isHostBuddy = room.visibility === "buddies" && (await areBuddies(firestore, user.id, room.hostId));
  const refusal = getAccessRefusal(room, user, isHostBuddy);
  if (refusal !== null) throw new AppError(refusal, `user cannot enter roomId ${roomId}`);
  if (isRejoin && previousRoomId !== roomId) throw new AppError("notFound", `user has left roomId ${roomId}`);
  if (isRoomFull(room)) throw new AppError("roomFull", `roomId ${roomId} is at capacity ${room.capacity}`);

  const now = clock.getNow();
  const batch = firestore.batch();
  const previous = previousRoomId === null ? null : await fetchRoom(firestore, previousRoomId);
  if (previous !== null && previousRoomId !== roomId) {
    stageRoomChange(firestore, batch, previous, removeParticipant(previous.room, user.id, now));
  }
  const nextRoom = addParticipant(room, participant, now);
  stageRoomChange(firestore, batch, stored, nextRoom);
  batch.set(firestore.doc(`rooms/${roomId}/presence/${user.id}`), {
    ...IDLE_STATUS,
    userId: user.id,
    joinedAt: now.getTime(),
    heartbeatAt: Timestamp.fromDate(now),
    sentAt: now.getTime(),
  });
  if (membership.exists) batch.update(membership.ref, { roomId }, { lastUpdateTime: membership.updateTime });
  else batch.create(membership.ref, { roomId });
  await batch.commit();
  return nextRoom;
}

async function admitUser(
  dependencies: FunctionDependencies,
  user: Account,
  admission: Admission,
): Promise<Room> {
  const room = await retryOnConflict(() => attemptAdmission(dependencies, user, admission));
  await recordCommunityActivity(dependencies, user.id, "roomsJoinedCount", room.id);
  return room;
}

export function createRoom(
  dependencies: FunctionDependencies,
  caller: Account,
  { roomId, ...input }: RoomKey & RoomInput,
): Promise<Room> {
  const newRoom = createEmptyRoom(roomId, input, caller.id, dependencies.clock.getNow());
  return admitUser(dependencies, caller, { roomId, newRoom });
}

export function joinRoom(
  dependencies: FunctionDependencies,
  caller: Account,
  { roomId }: RoomKey,
): Promise<Room> {
  return admitUser(dependencies, caller, { roomId });
}

export function rejoinRoom(
  dependencies: FunctionDependencies,
  caller: Account,
  { roomId }: RoomKey,
): Promise<Room> {
  return admitUser(dependencies, caller, { roomId, isRejoin: true });
}

/** Succeeds for a user who is not in the room, so the phone can repeat it. */
export async function leaveRoom(
  { firestore, clock }: FunctionDependencies,
  { id: uid }: Pick<Account, "id">,
  { roomId }: RoomKey,
): Promise<void> {
  // The membership goes first, or the user's other phone could rejoin between the two writes.
  await retryOnConflict(async () => {
    const membership = await firestore.doc(`roomMemberships/${uid}`).get();
    if (parseJoinedRoomId(membership) !== roomId) return;
    await membership.ref.delete({ lastUpdateTime: membership.updateTime });
  });
  await changeRoom(firestore, roomId, (room) => removeParticipant(room, uid, clock.getNow()));
}
