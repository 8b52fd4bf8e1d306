import type { Badge } from "@/types/badge";
import type { PracticeSummary, UserStats } from "@/types/userStats";

import { BADGES, getBadgeMetrics, listEarnedBadges } from "./badges";

export interface BadgeProgress extends Badge {
  /** The user's figure for `metric`. */
  value: number;
  /** From 0 to 1. */
  progress: number;
  isEarned: boolean;
  /** Null until the server has recorded the badge. */
  earnedAt: number | null;
}

/** Every badge: the earned ones first, then the others by progress. Of two equals, the smaller goal leads. */
export function listBadgeProgress(summary: PracticeSummary, stats: UserStats): BadgeProgress[] {
  const metrics = getBadgeMetrics(summary, stats);
  const earnedBadges = listEarnedBadges(metrics, stats.badges);
  return BADGES.map((badge) => {
    const isEarned = earnedBadges.includes(badge);
    const value = metrics[badge.metric];
    const progress = isEarned ? 1 : value / badge.threshold;
    return { ...badge, value, progress, isEarned, earnedAt: stats.badges[badge.code] ?? null };
  }).sort((first, second) => second.progress - first.progress || first.threshold - second.threshold);
}
