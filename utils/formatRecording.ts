import { toLocalDate } from "@/domain/calendar";
import type { LocalDate } from "@/types/common";
import type { Recording, UploadStatus } from "@/types/recording";

import { formatRelativeDate } from "./formatDate";
import { formatClock } from "./formatDuration";
import { joinDetails } from "./labels";

export const UPLOAD_STATUS_LABELS: Record<UploadStatus, string> = {
  uploaded: "Uploaded",
  uploading: "Uploading",
  queued: "Waiting to upload",
  waitingForWifi: "Waiting for Wi-Fi",
  retrying: "Upload will retry",
  unavailable: "Still on another device",
};

/** "4:12" */
export function formatPlayTime(durationSec: number): string {
  return formatClock(durationSec).replace(/^0/, "");
}

/** "Today · 4:12" or "Jan 14 · 0:48 · Video" */
export function formatRecordingDetails(recording: Recording, today: LocalDate, timeZone: string): string {
  return joinDetails(
    formatRelativeDate(toLocalDate(new Date(recording.createdAt), timeZone), today),
    formatPlayTime(recording.durationSec),
    recording.kind === "video" && "Video",
  );
}
