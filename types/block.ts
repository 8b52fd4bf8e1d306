import { z } from "zod";

import { createOtherUserContract } from "./buddy";
import { idSchema, instantSchema } from "./common";

export const MAX_BLOCK_COUNT = 500;

/** blocks/{blockerId}_{blockedId}. The server writes it, and only the blocker can read it. */
export const blockSchema = z.object({
  blockerId: idSchema,
  blockedId: idSchema,
  /** Copied with `handle` when the block is created, because the blocker can no longer read the profile. */
  displayName: z.string(),
  /** Null, with a generic `displayName`, when the blocked user had already blocked the blocker. */
  handle: z.string().nullable(),
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;

export const blockUserContract = createOtherUserContract("blockUser");
export const unblockUserContract = createOtherUserContract("unblockUser");
