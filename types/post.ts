import { z } from "zod";

import { idSchema, instantSchema, localDateSchema } from "./common";
import { recordingSchema } from "./recording";
import { serverTimeSchema } from "./serverTime";
import { createTextSchema } from "./text";

export const MAX_WIN_LENGTH = 280;

const visibilitySchema = z.enum(["buddies", "public"]);
export type PostVisibility = z.infer<typeof visibilitySchema>;

const postFields = {
  id: idSchema,
  authorId: idSchema,
  createdAt: serverTimeSchema,
  visibility: visibilitySchema,
  /** Reports hide a post from everyone but its author, pending review. */
  hidden: z.boolean(),
};

export const recordingPreviewSchema = recordingSchema.pick({ kind: true, durationSec: true, levels: true });

export const winSchema = z.object({
  ...postFields,
  kind: z.literal("win"),
  text: z.string(),
  recordingId: idSchema.nullable(),
  /** The server's copy from the recording. Null until its file is uploaded, and after it is deleted. */
  recordingPreview: recordingPreviewSchema.nullable(),
});
export type Win = z.infer<typeof winSchema>;

const sessionCardEntrySchema = z.object({
  /** Null for the time without a piece, together with that of the pieces that are not shown to others. */
  pieceTitle: z.string().nullable(),
  durationSec: z.int(),
});
export type SessionCardEntry = z.infer<typeof sessionCardEntrySchema>;

/** One author's sessions of one date. */
export const sessionCardSchema = z.object({
  ...postFields,
  kind: z.literal("session"),
  localDate: localDateSchema,
  /** Empty while the date has no sessions or `sharesActivity` is off. Nobody can read an empty card. */
  entries: z.array(sessionCardEntrySchema),
});

/** posts/{id}, where `id` starts with the author's uid. */
export const postSchema = z.discriminatedUnion("kind", [winSchema, sessionCardSchema]);
export type Post = z.infer<typeof postSchema>;

/** Replaces a deleted post until its comments, cheers and pointers are purged, so that its id is not reused. */
const tombstoneSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  kind: z.literal("deleted"),
  deletedAt: instantSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const storedPostSchema = z.discriminatedUnion("kind", [winSchema, sessionCardSchema, tombstoneSchema]);

export const winInputSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_WIN_LENGTH, tooShortMessage: "Write a few words first." }),
  visibility: visibilitySchema,
  recordingId: idSchema.nullable(),
});
export type WinInput = z.infer<typeof winInputSchema>;

/** What one user may know of a post's cheers and comments. */
export type PostReactions =
  { viewer: "author"; cheerCount: number; commentCount: number } | { viewer: "reader"; isCheered: boolean };

const postInputSchema = z.object({ postId: idSchema });
export type PostInput = z.infer<typeof postInputSchema>;

export const deletePostContract = { name: "deletePost", input: postInputSchema, output: z.null() };

export const getPostRecordingUrlContract = {
  name: "getPostRecordingUrl",
  input: postInputSchema,
  output: z.object({ url: z.string() }),
};
