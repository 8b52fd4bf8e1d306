import type { BadgeProgress } from "@/domain/badgeProgress";
import type { Badge } from "@/types/badge";

import { formatCount, formatQuantity } from "./formatDuration";

const UNITS_BY_METRIC: Record<Badge["metric"], string> = {
  practicedDayCount: "day",
  longestStreak: "day",
  totalHours: "hour",
  bestDayMinutes: "minute",
  winCount: "win",
  roomsJoinedCount: "room",
};

/** "71 of 100 hours" */
export function formatBadgeProgress({ value, threshold, metric }: BadgeProgress): string {
  return `${formatCount(value)} of ${formatQuantity(threshold, UNITS_BY_METRIC[metric])}`;
}
