import { z } from "zod";

import { instantSchema, localDateSchema, secondsByDateSchema } from "./common";

const streakSchema = z.object({
  current: z.int(),
  longest: z.int(),
  lastPracticeDate: localDateSchema.nullable(),
});
export type Streak = z.infer<typeof streakSchema>;

export const practiceSummarySchema = z.object({
  streak: streakSchema,
  totalDurationSec: z.int(),
  practicedDayCount: z.int(),
  bestDaySec: z.int(),
});
export type PracticeSummary = z.infer<typeof practiceSummarySchema>;

const communityCountsSchema = z.object({ winCount: z.int(), roomsJoinedCount: z.int() });
export type CommunityCounts = z.infer<typeof communityCountsSchema>;

/** userStats/{uid}. The server writes it. */
export const userStatsSchema = z.object({
  ...practiceSummarySchema.shape,
  ...communityCountsSchema.shape,
  /** The instant at which each badge was earned, by badge code. */
  badges: z.record(z.string(), instantSchema),
});
export type UserStats = z.infer<typeof userStatsSchema>;

export const EMPTY_USER_STATS: UserStats = {
  streak: { current: 0, longest: 0, lastPracticeDate: null },
  totalDurationSec: 0,
  practicedDayCount: 0,
  bestDaySec: 0,
  winCount: 0,
  roomsJoinedCount: 0,
  badges: {},
};

/** userStats/{uid}/yearlyTotals/{year}. The server writes it. */
export const yearlyTotalsSchema = z.object({ secondsByDate: secondsByDateSchema });
