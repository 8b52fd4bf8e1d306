import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { createTextSchema } from "./text";

export const recordingKindSchema = z.enum(["audio", "video"]);
export type RecordingKind = z.infer<typeof recordingKindSchema>;

export const MIN_RECORDING_SEC = 1;
export const MAX_RECORDING_SEC: Record<RecordingKind, number> = { audio: 20 * 60, video: 5 * 60 };
export const RECORDING_BIT_RATES: Record<RecordingKind, number> = { audio: 192_000, video: 2_000_000 };
export const MAX_RECORDING_BYTES = 200_000_000;
export const MAX_RECORDING_TITLE_LENGTH = 60;
export const MAX_LEVEL = 100;
export const MAX_LEVEL_COUNT = 80;
export const RECORDING_PAGE_SIZE = 50;

/** users/{uid}/recordings/{id} */
export const recordingSchema = z.object({
  id: idSchema,
  kind: recordingKindSchema,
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

export const recordingTitleSchema = createTextSchema({
  min: 1,
  max: MAX_RECORDING_TITLE_LENGTH,
  tooShortMessage: "Give it a name.",
});

/** What a new recording belongs to. */
export type RecordingLinks = Pick<Recording, "pieceId" | "sessionId">;

/** A file that this phone recorded. Its `id` is both the `id` and the `fileId` of its recording. */
export const localFileSchema = z.object({
  id: idSchema,
  kind: recordingKindSchema,
  /** Never an absolute path, because iOS moves the document directory when it updates the app. */
  fileName: z.string(),
  contentType: z.string(),
  /** "deleted" remains until the server is known to hold no copy. */
  status: z.enum(["pending", "uploaded", "deleted"]),
});
export type LocalFile = z.infer<typeof localFileSchema>;

export type UploadStatus =
  | "uploaded"
  | "uploading"
  | "queued"
  | "waitingForWifi"
  | "retrying"
  /** The file is neither on the server nor on this phone, so another device holds it. */
  | "unavailable";

export function getRecordingFilePath(uid: string, fileId: string): string {
  return `recordings/${uid}/${fileId}`;
}
