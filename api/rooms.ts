import {
  collection,
  doc,
  limitToLast,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";

import type { Observer } from "@/types/observer";
import {
  closeRoomContract,
  createRoomContract,
  joinRoomContract,
  leaveRoomContract,
  listRoomsContract,
  rejoinRoomContract,
  removeRoomParticipantContract,
  renameRoomContract,
  type Room,
  type RoomCursor,
  type RoomDetails,
  type RoomFilter,
  type RoomInput,
  roomSchema,
} from "@/types/room";
import {
  type OutgoingRoomMessage,
  type RoomMessage,
  roomMessageInputSchema,
  roomMessageSchema,
} from "@/types/roomMessage";
import { type PracticeStatus, type RoomPresence, roomPresenceSchema } from "@/types/roomPresence";
import { serverTimeSchema } from "@/types/serverTime";

import { callFunction } from "./callFunction";
import { createDocumentOnce } from "./createDocumentOnce";
import { subscribeToDocument, subscribeToQuery } from "./documents";
import { awaitRequest } from "./errors";
import { type FirebaseClients, getCurrentUid } from "./firebaseClients";

const localPresenceSchema = roomPresenceSchema.extend({ heartbeatAt: serverTimeSchema.nullable() });

function isAcknowledged(presence: { heartbeatAt: number | null }): presence is RoomPresence {
  return presence.heartbeatAt !== null;
}

export function createRoomsApi(firebase: FirebaseClients) {
  const { firestore } = firebase;

  return {
    listRooms: (filter: RoomFilter, cursor: RoomCursor | null) =>
      callFunction(firebase, listRoomsContract, { filter, cursor }),
    createRoom: (roomId: string, input: RoomInput) =>
      callFunction(firebase, createRoomContract, { ...input, roomId }),
    joinRoom: (roomId: string) => callFunction(firebase, joinRoomContract, { roomId }),
    rejoinRoom: (roomId: string) => callFunction(firebase, rejoinRoomContract, { roomId }),
    leaveRoom: (roomId: string) => callFunction(firebase, leaveRoomContract, { roomId }),
    renameRoom: (roomId: string, details: RoomDetails) =>
      callFunction(firebase, renameRoomContract, { ...details, roomId }),
    closeRoom: (roomId: string) => callFunction(firebase, closeRoomContract, { roomId }),
    removeParticipant: (roomId: string, userId: string) =>
      callFunction(firebase, removeRoomParticipantContract, { roomId, userId }),

    /** Ends with "permissionDenied" once the user is no longer a participant. */
    subscribeToRoom: (roomId: string, observer: Observer<Room | null>) =>
      subscribeToDocument(doc(firestore, "rooms", roomId), roomSchema, observer),

    /** It skips the snapshots in which the user's own heartbeat has no server time yet. */
    subscribeToPresence: (roomId: string, observer: Observer<RoomPresence[]>) =>
      subscribeToQuery(collection(firestore, "rooms", roomId, "presence"), localPresenceSchema, {
        ...observer,
        onValue(presences) {
          const acknowledged = presences.flatMap((presence) => (isAcknowledged(presence) ? [presence] : []));
          if (acknowledged.length === presences.length) observer.onValue(acknowledged);
        },
      }),

    /** Also the heartbeat. `now` is the phone's clock, from which viewers compute its offset. */
    updatePresence: async (roomId: string, status: PracticeStatus, now: Date): Promise<void> =>
      awaitRequest(
        updateDoc(doc(firestore, "rooms", roomId, "presence", getCurrentUid(firebase)), {
          ...status,
          sentAt: now.getTime(),
          heartbeatAt: serverTimestamp(),
        }),
      ),

    /** The latest `maxCount` messages and cheers in server order, the oldest first. A pending one comes last. */
    subscribeToMessages: (roomId: string, maxCount: number, observer: Observer<RoomMessage[]>) =>
      subscribeToQuery(
        query(collection(firestore, "rooms", roomId, "messages"), orderBy("sentAt"), limitToLast(maxCount)),
        roomMessageSchema,
        observer,
      ),

    /** Repeating the call with the same `id` creates one message. */
    sendMessage: async (roomId: string, { id, text }: OutgoingRoomMessage): Promise<void> =>
      createDocumentOnce(doc(firestore, "rooms", roomId, "messages", id), {
        ...roomMessageInputSchema.parse({ text }),
        authorId: getCurrentUid(firebase),
        sentAt: serverTimestamp(),
      }),

    async sendCheer(roomId: string): Promise<void> {
      const authorId = getCurrentUid(firebase);
      const reference = doc(firestore, "rooms", roomId, "messages", `cheer_${authorId}`);
      await awaitRequest(setDoc(reference, { authorId, text: null, sentAt: serverTimestamp() }));
    },
  };
}
