import { z } from "zod";

import { idSchema, instantSchema } from "./common";

/** users/{uid}/recordings/{id} */
export const recordingSchema = z.object({
  id: idSchema,
  kind: z.enum(["audio", "video"]),
  fileId: z.string(),
  durationSec: z.number(),
  title: z.string(),
  pieceId: idSchema.nullable(),
  sessionId: idSchema.nullable(),
  createdAt: instantSchema,
  /** The waveform: peak levels from 0 to 100 at even intervals. Empty for a video. */
  levels: z.array(z.int()),
  isUploaded: z.boolean(),
});
export type Recording = z.infer<typeof recordingSchema>;
