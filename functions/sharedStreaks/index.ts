import { secondsInHour } from "date-fns/constants";
import { onDocumentUpdated, onDocumentWritten } from "firebase-functions/v2/firestore";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";
import type { RateLimit } from "@/functions/shared/rateLimit";
import {
  acceptSharedStreakContract,
  endSharedStreakContract,
  startSharedStreakContract,
} from "@/types/sharedStreak";

import { acceptSharedStreak, endSharedStreak, startSharedStreak } from "./changeSharedStreak";
import { refreshDueSharedStreaks, refreshUserSharedStreaks } from "./sharedStreakMaintenance";

const RATE_LIMIT: RateLimit = { maxCount: 60, windowSec: secondsInHour };
const SCHEDULE_FIELDS = ["timeZone", "reminderTime"];

export function createSharedStreakFunctions(dependencies: FunctionDependencies) {
  return {
    startSharedStreak: createCallable(dependencies, startSharedStreakContract, RATE_LIMIT, startSharedStreak),
    acceptSharedStreak: createCallable(
      dependencies,
      acceptSharedStreakContract,
      RATE_LIMIT,
      acceptSharedStreak,
    ),
    endSharedStreak: createCallable(dependencies, endSharedStreakContract, RATE_LIMIT, endSharedStreak),

    refreshSharedStreaksOnTotalsWrite: onDocumentWritten(
      { document: "userStats/{uid}/yearlyTotals/{year}", retry: true },
      ({ params }) => refreshUserSharedStreaks(dependencies, params.uid),
    ),

    refreshSharedStreaksOnSettingsChange: onDocumentUpdated(
      { document: "users/{uid}", retry: true },
      async ({ data, params }) => {
        if (SCHEDULE_FIELDS.every((field) => data?.before.get(field) === data?.after.get(field))) return;
        await refreshUserSharedStreaks(dependencies, params.uid);
      },
    ),
  };
}

export const SHARED_STREAK_JOBS: Job[] = [
  { name: "refreshDueSharedStreaks", schedule: "every 5 minutes", run: refreshDueSharedStreaks },
];
