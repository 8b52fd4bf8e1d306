import type { Firestore } from "firebase-admin/firestore";

import { getAccessRefusal } from "@/domain/rooms";
import { areBuddies } from "@/functions/buddies/buddyQueries";
import type { ResolvedTarget } from "@/functions/reports/resolvedTarget";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { roomMessageSchema } from "@/types/roomMessage";

import { fetchRoom } from "./roomDocuments";

export async function resolveRoom(
  firestore: Firestore,
  reporter: Account,
  roomId: string,
): Promise<ResolvedTarget> {
  const room = (await fetchRoom(firestore, roomId))?.room;
  if (room === undefined) return null;
  const refusal = getAccessRefusal(room, reporter, await areBuddies(firestore, reporter.id, room.hostId));
  // A host must not escape a report by removing the reporter first.
  if (refusal !== null && refusal !== "removedFromRoom") return null;
  return { authorId: room.hostId, content: room.topic === null ? room.name : `${room.name}\n${room.topic}` };
}

export async function resolveRoomMessage(
  firestore: Firestore,
  reporter: Account,
  roomId: string,
  messageId: string,
): Promise<ResolvedTarget> {
  if (!(await fetchRoom(firestore, roomId))?.room.participantIds.includes(reporter.id)) return null;
  const snapshot = await firestore.doc(`rooms/${roomId}/messages/${messageId}`).get();
  const message = parseOptionalDocument(snapshot, roomMessageSchema);
  return message?.text ? { authorId: message.authorId, content: message.text } : null;
}
