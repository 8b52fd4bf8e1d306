import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { postSchema } from "./post";
import { profileSchema } from "./profile";

/** How long an item stays in other users' feeds, and how long a session card exists. */
export const FEED_RETENTION_DAYS = 60;

/** users/{uid}/feed/{id}. The server writes it, and a TTL policy on its `expiresAt` deletes it. */
export const feedPointerSchema = z.object({
  /** The post's id for the kind "post". */
  id: idSchema,
  kind: z.enum(["post", "newBuddy"]),
  /** The post's author, or the new buddy. */
  authorId: idSchema,
  createdAt: instantSchema,
});
export type FeedPointer = z.infer<typeof feedPointerSchema>;

const feedItemFields = { id: idSchema, createdAt: instantSchema, author: profileSchema };

export const feedItemSchema = z.discriminatedUnion("kind", [
  z.object({ ...feedItemFields, kind: z.literal("post"), post: postSchema }),
  z.object({ ...feedItemFields, kind: z.literal("newBuddy") }),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;

export interface FeedPage {
  items: FeedItem[];
  /** The `createdAt` of the page's first pointer, whether or not its post is readable. 0 without pointers. */
  newestCreatedAt: number;
  /** The page's last pointer. Null on the last page. */
  nextCursor: FeedPointer | null;
}
