export interface BadgeMetrics {
  practicedDayCount: number;
  longestStreak: number;
  totalHours: number;
  bestDayMinutes: number;
  winCount: number;
  roomsJoinedCount: number;
}

export interface Badge {
  code: string;
  name: string;
  /** How to earn the badge, as shown to the user. */
  rule: string;
  metric: keyof BadgeMetrics;
  threshold: number;
}
