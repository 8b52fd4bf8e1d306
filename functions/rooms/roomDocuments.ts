import { type Firestore, GrpcStatus, type Timestamp, type WriteBatch } from "firebase-admin/firestore";
import { z } from "zod";

import { parseOptionalDocument } from "@/functions/shared/documents";
import { type Room, roomSchema } from "@/types/room";

// Each round of conflicting writes has a winner, so this covers a whole room that joins at once.
const MAX_ATTEMPT_COUNT = 30;

const conflictSchema = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ]),
});

export interface StoredRoom {
  room: Room;
  updateTime: Timestamp;
}

/**
 * Repeats `attempt` while a precondition of its batch fails. Transactions lock the room instead, which made ten
 * simultaneous joins take 3.5 to 7 s on the emulator, against 0.2 s with preconditions.
 */
export async function retryOnConflict<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attempt();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !conflictSchema.safeParse(error).success) throw error;
    }
  }
}

export async function fetchRoom(firestore: Firestore, roomId: string): Promise<StoredRoom | null> {
  const snapshot = await firestore.doc(`rooms/${roomId}`).get();
  const room = parseOptionalDocument(snapshot, roomSchema);
  return room && snapshot.updateTime ? { room, updateTime: snapshot.updateTime } : null;
}

/** Adds to `batch` the change from `stored` to `room`, and the deletion of each departed user's presence. */
export function stageRoomChange(
  firestore: Firestore,
  batch: WriteBatch,
  stored: StoredRoom | null,
  room: Room,
): void {
  if (room === stored?.room) return;
  const { id, ...fields } = room;
  const reference = firestore.doc(`rooms/${id}`);
  if (stored === null) {
    batch.create(reference, fields);
    return;
  }
  batch.update(reference, fields, { lastUpdateTime: stored.updateTime });
  for (const uid of stored.room.participantIds) {
    if (!room.participantIds.includes(uid)) batch.delete(reference.collection("presence").doc(uid));
  }
}

/** Applies `getNextRoom` atomically and returns its result. Null for a room that does not exist. */
export function changeRoom(
  firestore: Firestore,
  roomId: string,
  getNextRoom: (room: Room) => Room | Promise<Room>,
): Promise<Room | null> {
  return retryOnConflict(async () => {
    const stored = await fetchRoom(firestore, roomId);
    if (stored === null) return null;
    const room = await getNextRoom(stored.room);
    const batch = firestore.batch();
    stageRoomChange(firestore, batch, stored, room);
    await batch.commit();
    return room;
  });
}
