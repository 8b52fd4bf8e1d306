import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { profileSchema } from "./profile";
import { createOptionalTextSchema, createTextSchema } from "./text";

export const MAX_ROOM_NAME_LENGTH = 40;
export const MAX_ROOM_TOPIC_LENGTH = 80;
export const MIN_ROOM_CAPACITY = 2;
export const MAX_ROOM_CAPACITY = 20;

const visibilitySchema = z.enum(["public", "buddies"]);

/** A copy of the profile at the time of the join, so that listing a room costs one read. */
export const participantSchema = profileSchema.pick({
  id: true,
  displayName: true,
  avatarFileId: true,
  instruments: true,
});
export type Participant = z.infer<typeof participantSchema>;

/** rooms/{id}. The server writes it, and its participants can read it. */
export const roomSchema = z.object({
  id: idSchema,
  /** In an empty or closed room, the last host. */
  hostId: idSchema,
  name: z.string(),
  topic: z.string().nullable(),
  capacity: z.int(),
  visibility: visibilitySchema,
  state: z.enum(["open", "closed"]),
  createdAt: instantSchema,
  /** The earliest first. */
  participants: z.array(participantSchema),
  /** The ids of `participants`, for rules and queries. */
  participantIds: z.array(idSchema),
  removedUserIds: z.array(idSchema),
  /** Null unless the room is open and has no participants. */
  emptySince: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
});
export type Room = z.infer<typeof roomSchema>;

/** roomMemberships/{uid}: the room that the user last joined and has not chosen to leave. No client can read it. */
export const roomMembershipSchema = z.object({ roomId: idSchema });

const roomSummarySchema = roomSchema.pick({
  id: true,
  name: true,
  topic: true,
  capacity: true,
  visibility: true,
  participants: true,
});
export type RoomSummary = z.infer<typeof roomSummarySchema>;

const roomReferenceSchema = roomSchema.pick({ id: true, name: true });
export type RoomReference = z.infer<typeof roomReferenceSchema>;

/** What the phone keeps across a restart. */
export const storedRoomStateSchema = z.object({
  joinedRoom: roomReferenceSchema.nullable(),
  /** A room that the user has left, until the server has confirmed it. */
  pendingLeaveRoomId: idSchema.nullable(),
});

const roomDetailsSchema = z.object({
  name: createTextSchema({ min: 3, max: MAX_ROOM_NAME_LENGTH }),
  topic: createOptionalTextSchema(MAX_ROOM_TOPIC_LENGTH),
});
export type RoomDetails = z.infer<typeof roomDetailsSchema>;

export const roomInputSchema = roomDetailsSchema.extend({
  capacity: z.int().min(MIN_ROOM_CAPACITY).max(MAX_ROOM_CAPACITY),
  visibility: visibilitySchema,
});
export type RoomInput = z.infer<typeof roomInputSchema>;

/** "buddies" lists the rooms that a buddy is in. */
const roomFilterSchema = z.enum(["all", "buddies"]);
export type RoomFilter = z.infer<typeof roomFilterSchema>;

const roomCursorSchema = roomSchema.pick({ createdAt: true, id: true });
export type RoomCursor = z.infer<typeof roomCursorSchema>;

export const listRoomsContract = {
  name: "listRooms",
  input: z.object({ filter: roomFilterSchema, cursor: roomCursorSchema.nullable() }),
  /** A page can be empty and still have a `nextCursor`. */
  output: z.object({ rooms: z.array(roomSummarySchema), nextCursor: roomCursorSchema.nullable() }),
};

const roomKeySchema = z.object({ roomId: idSchema });
export type RoomKey = z.infer<typeof roomKeySchema>;

/** The phone generates `roomId`, so a repeated call creates one room. */
export const createRoomContract = {
  name: "createRoom",
  input: roomInputSchema.extend(roomKeySchema.shape),
  output: roomReferenceSchema,
};

export const joinRoomContract = { name: "joinRoom", input: roomKeySchema, output: roomReferenceSchema };

/** Like joinRoom, but refused once the user has left the room or joined another, as on a second phone. */
export const rejoinRoomContract = { ...joinRoomContract, name: "rejoinRoom" };

export const leaveRoomContract = { name: "leaveRoom", input: roomKeySchema, output: z.null() };

export const closeRoomContract = { name: "closeRoom", input: roomKeySchema, output: z.null() };

export const renameRoomContract = {
  name: "renameRoom",
  input: roomDetailsSchema.extend(roomKeySchema.shape),
  output: z.null(),
};

export const removeRoomParticipantContract = {
  name: "removeRoomParticipant",
  input: roomKeySchema.extend({ userId: idSchema }),
  output: z.null(),
};
