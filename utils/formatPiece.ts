import type { PieceWithStats } from "@/types/piece";

import { formatDuration } from "./formatDuration";
import { joinDetails, PIECE_STATUS_LABELS } from "./labels";

/** "Bach · Polishing · 6 h 20 min" */
export function formatPieceDetails({ composer, status, totalDurationSec }: PieceWithStats): string {
  return joinDetails(
    composer,
    PIECE_STATUS_LABELS[status],
    totalDurationSec > 0 && formatDuration(totalDurationSec),
  );
}
