import { ACCOUNT_DATA_JOBS } from "./accountData";
import { BUDDY_JOBS } from "./buddies";
import { FEED_JOBS } from "./feed";
import { ROOM_JOBS } from "./rooms";
import { SHARED_STREAK_JOBS } from "./sharedStreaks";
import { SPARK_JOBS } from "./sparks";
import type { Job } from "./shared/job";

export const JOBS: Job[] = [
  ...ACCOUNT_DATA_JOBS,
  ...BUDDY_JOBS,
  ...FEED_JOBS,
  ...ROOM_JOBS,
  ...SHARED_STREAK_JOBS,
  ...SPARK_JOBS,
];
