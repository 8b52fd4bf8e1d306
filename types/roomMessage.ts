import { z } from "zod";

import { idSchema } from "./common";
import { serverTimeSchema } from "./serverTime";
import { createTextSchema } from "./text";

export const MAX_ROOM_MESSAGE_LENGTH = 280;
/** How many of the latest messages the chat strip and the opened chat listen to. */
export const CHAT_MESSAGE_COUNTS = { strip: 6, history: 100 };
/** The rules refuse a user's next cheer within this time. */
export const CHEER_INTERVAL_MS = 5000;

/** rooms/{roomId}/messages/{id}. A user has one cheer, with the id "cheer_{uid}", which each new cheer replaces. */
export const roomMessageSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  /** Null for a cheer. */
  text: z.string().nullable(),
  /** Null until the server has acknowledged the message. */
  sentAt: serverTimeSchema.nullable(),
});
export type RoomMessage = z.infer<typeof roomMessageSchema>;

export const roomMessageInputSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_ROOM_MESSAGE_LENGTH, tooShortMessage: "Write a message first." }),
});

export type OutgoingRoomMessage = { id: string; text: string };
