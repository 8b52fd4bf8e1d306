import { z } from "zod";

import { idSchema } from "./common";
import { serverTimeSchema } from "./serverTime";
import { createTextSchema } from "./text";

export const MAX_MESSAGE_LENGTH = 2000;

/** threads/{threadId}/messages/{id} */
export const messageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  text: z.string(),
  sentAt: serverTimeSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageInputSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_MESSAGE_LENGTH, tooShortMessage: "Write a few words first." }),
});

/** A message that the server has not acknowledged. Every attempt to send it uses the same `id`. */
export const unsentMessageSchema = z.object({ id: idSchema, threadId: idSchema, text: z.string() });
export type UnsentMessage = z.infer<typeof unsentMessageSchema>;

export type OutboxEntry = UnsentMessage & { status: "sending" | "failed" };
