import { isDeepStrictEqual } from "node:util";

import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getBadgeMetrics, listEarnedBadges } from "@/domain/badges";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { EMPTY_USER_STATS, type UserStats, userStatsSchema } from "@/types/userStats";

export async function fetchUserStats(
  firestore: Firestore,
  uid: string,
  transaction: Transaction,
): Promise<UserStats> {
  const snapshot = await transaction.get(firestore.doc(`userStats/${uid}`));
  return parseOptionalDocument(snapshot, userStatsSchema) ?? EMPTY_USER_STATS;
}

/** Applies `changes` to `storedStats` and awards the badges that the result reaches. */
export function writeUserStats(
  { firestore, clock }: FunctionDependencies,
  uid: string,
  transaction: Transaction,
  storedStats: UserStats,
  changes: Partial<Omit<UserStats, "badges">>,
): void {
  const stats = { ...storedStats, ...changes };
  const now = clock.getNow().getTime();
  const earnedBadges = listEarnedBadges(getBadgeMetrics(stats, stats), stats.badges);
  stats.badges = { ...Object.fromEntries(earnedBadges.map(({ code }) => [code, now])), ...stats.badges };
  if (!isDeepStrictEqual(stats, storedStats)) transaction.set(firestore.doc(`userStats/${uid}`), stats);
}
