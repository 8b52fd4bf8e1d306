import type { LocalDate } from "@/types/common";
import type { PendingWrite } from "@/types/pendingWrite";

import { formatRelativeDate } from "./formatDate";
import { formatDuration } from "./formatDuration";
import { joinDetails } from "./labels";

const RECORD_NOUNS = { sessions: "session", pieces: "piece", recordings: "recording", settings: "settings" };

/** The content of a queued write, in the user's words. */
export function describeWrite(write: PendingWrite, today: LocalDate): { title: string; details: string } {
  if (write.record === null) return { title: `Deleting a ${RECORD_NOUNS[write.collection]}`, details: "" };
  switch (write.collection) {
    case "sessions": {
      const { durationSec, localDate, goal, note } = write.record;
      return {
        title: joinDetails(
          `${formatDuration(durationSec)} of practice`,
          formatRelativeDate(localDate, today),
        ),
        details: joinDetails(goal, note),
      };
    }
    case "pieces":
      return { title: write.record.title, details: joinDetails("Piece", write.record.composer) };
    case "recordings":
      return { title: write.record.title, details: "Recording" };
    case "settings":
      return { title: "A change to your settings", details: "" };
  }
}
