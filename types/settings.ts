import { z } from "zod";

import { localTimeSchema } from "./common";

export const MIN_DAILY_GOAL_MIN = 5;
export const MAX_DAILY_GOAL_MIN = 240;

export const SPARK_TYPES = [
  "warmup",
  "technique",
  "repertoire",
  "sightreading",
  "theory",
  "challenge",
] as const;
export type SparkType = (typeof SPARK_TYPES)[number];

export const NOTIFICATION_KINDS = ["buddyStarted", "buddyRequest", "message", "sharedStreakAtRisk"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** users/{uid}. Only its owner can read it. */
export const settingsSchema = z.object({
  timeZone: z.string(),
  dailyGoalMin: z.int().min(MIN_DAILY_GOAL_MIN).max(MAX_DAILY_GOAL_MIN),
  /** Null turns the daily reminder off. */
  reminderTime: localTimeSchema.nullable(),
  notifications: z.record(z.enum(NOTIFICATION_KINDS), z.boolean()),
  /** Empty means every type. */
  sparkInterests: z.array(z.enum(SPARK_TYPES)),
  excludedSparkTypes: z.array(z.enum(SPARK_TYPES)),
  isDiscoverable: z.boolean(),
  /** Whether "practicing now" and completed sessions appear in buddies' feeds. */
  sharesActivity: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Omit<Settings, "timeZone"> = {
  dailyGoalMin: 20,
  reminderTime: null,
  notifications: { buddyStarted: true, buddyRequest: true, message: true, sharedStreakAtRisk: true },
  sparkInterests: [],
  excludedSparkTypes: [],
  isDiscoverable: true,
  sharesActivity: true,
};
