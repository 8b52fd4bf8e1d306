import type { Recording } from "@/types/recording";

let recordingCount = 0;

/** An uploaded audio recording of one minute, from the morning of TEST_TODAY. */
export function createRecording(fields: Partial<Recording> = {}): Recording {
  recordingCount += 1;
  const id = fields.id ?? `recording-${recordingCount}`;
  return {
    id,
    kind: "audio",
    fileId: id,
    durationSec: 60,
    title: "First read",
    pieceId: null,
    sessionId: null,
    createdAt: Date.parse("2027-03-10T09:00Z"),
    levels: [10, 60, 30],
    isUploaded: true,
    ...fields,
  };
}
