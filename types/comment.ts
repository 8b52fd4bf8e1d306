import { z } from "zod";

import { idSchema } from "./common";
import { serverTimeSchema } from "./serverTime";
import { createTextSchema } from "./text";

export const MAX_COMMENT_LENGTH = 500;

/** posts/{postId}/comments/{id} */
export const commentSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  text: z.string(),
  /** Null until the server has accepted the comment. */
  createdAt: serverTimeSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentInputSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_COMMENT_LENGTH, tooShortMessage: "Write a few words first." }),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

const commentKeySchema = z.object({ postId: idSchema, commentId: idSchema });
export type CommentKey = z.infer<typeof commentKeySchema>;

export const deleteCommentContract = { name: "deleteComment", input: commentKeySchema, output: z.null() };
