import { z } from "zod";

import { idSchema, instantSchema, localDateSchema } from "./common";

/** accounts/{id}, where `id` is the uid. The server writes it, and its owner can read it while it is active. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  status: z.enum(["active", "suspended", "deleted"]),
  role: z.enum(["musician", "moderator"]),
  createdAt: instantSchema,
  /** The number of Spark swaps on `lastSwapDate`. */
  swapsUsedToday: z.int(),
  lastSwapDate: localDateSchema.nullable(),
  /** When the Spark job is next due for this user. Null until onboarding has stored a time zone. */
  nextSparkAt: instantSchema.nullable(),
  /** The users on the other side of a block, in either direction. */
  hiddenUserIds: z.array(idSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const NEW_ACCOUNT_FIELDS: Omit<Account, "id" | "email" | "createdAt"> = {
  status: "active",
  role: "musician",
  swapsUsedToday: 0,
  lastSwapDate: null,
  nextSparkAt: null,
  hiddenUserIds: [],
};
