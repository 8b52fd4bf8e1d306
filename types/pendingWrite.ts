import { z } from "zod";

import { idSchema } from "./common";
import { pieceSchema } from "./piece";
import { recordingSchema } from "./recording";
import { sessionSchema } from "./session";
import { settingsSchema } from "./settings";

/**
 * A change to one of the user's own documents. It holds the whole `record`, or null for a deletion, so
 * replaying it is idempotent. The `id` of a settings write is the uid.
 */
export const pendingWriteSchema = z.discriminatedUnion("collection", [
  z.object({ collection: z.literal("sessions"), id: idSchema, record: sessionSchema.nullable() }),
  z.object({ collection: z.literal("pieces"), id: idSchema, record: pieceSchema.nullable() }),
  z.object({ collection: z.literal("recordings"), id: idSchema, record: recordingSchema.nullable() }),
  z.object({ collection: z.literal("settings"), id: idSchema, record: settingsSchema }),
]);
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
