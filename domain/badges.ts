import { secondsInHour } from "date-fns/constants";

import type { Badge, BadgeMetrics } from "@/types/badge";
import type { CommunityCounts, PracticeSummary } from "@/types/userStats";

// Each code is stored in userStats.badges and must never change.
// prettier-ignore
export const BADGES: readonly Badge[] = [
  { code: "firstSession", name: "First session", rule: "Practice for a minute or more.", metric: "practicedDayCount", threshold: 1 },
  { code: "streak3", name: "3-day streak", rule: "Practice 3 days in a row.", metric: "longestStreak", threshold: 3 },
  { code: "streak7", name: "7-day streak", rule: "Practice 7 days in a row.", metric: "longestStreak", threshold: 7 },
  { code: "streak30", name: "30-day streak", rule: "Practice 30 days in a row.", metric: "longestStreak", threshold: 30 },
  { code: "streak100", name: "100-day streak", rule: "Practice 100 days in a row.", metric: "longestStreak", threshold: 100 },
  { code: "streak365", name: "365-day streak", rule: "Practice every day for a year.", metric: "longestStreak", threshold: 365 },
  { code: "hours10", name: "10 hours", rule: "Practice for 10 hours in all.", metric: "totalHours", threshold: 10 },
  { code: "hours50", name: "50 hours", rule: "Practice for 50 hours in all.", metric: "totalHours", threshold: 50 },
  { code: "hours100", name: "100 hours", rule: "Practice for 100 hours in all.", metric: "totalHours", threshold: 100 },
  { code: "hours1000", name: "1,000 hours", rule: "Practice for 1,000 hours in all.", metric: "totalHours", threshold: 1000 },
  { code: "days20", name: "20 days", rule: "Practice on 20 days, in a row or not.", metric: "practicedDayCount", threshold: 20 },
  { code: "days200", name: "200 days", rule: "Practice on 200 days, in a row or not.", metric: "practicedDayCount", threshold: 200 },
  { code: "fullHour", name: "A full hour", rule: "Practice for 60 minutes in one day.", metric: "bestDayMinutes", threshold: 60 },
  { code: "firstWin", name: "First win", rule: "Share a small win.", metric: "winCount", threshold: 1 },
  { code: "firstRoom", name: "First room", rule: "Join a practice room.", metric: "roomsJoinedCount", threshold: 1 },
  { code: "rooms5", name: "5 rooms", rule: "Join 5 different practice rooms.", metric: "roomsJoinedCount", threshold: 5 },
];

export function getBadgeMetrics(summary: PracticeSummary, counts: CommunityCounts): BadgeMetrics {
  return {
    practicedDayCount: summary.practicedDayCount,
    longestStreak: summary.streak.longest,
    totalHours: Math.floor(summary.totalDurationSec / secondsInHour),
    bestDayMinutes: Math.floor(summary.bestDaySec / 60),
    winCount: counts.winCount,
    roomsJoinedCount: counts.roomsJoinedCount,
  };
}

/** The badges that `metrics` reach, plus those in `earnedAtByCode`: a recorded badge is never taken back. */
export function listEarnedBadges(metrics: BadgeMetrics, earnedAtByCode: Record<string, number>): Badge[] {
  return BADGES.filter((badge) => badge.code in earnedAtByCode || metrics[badge.metric] >= badge.threshold);
}
