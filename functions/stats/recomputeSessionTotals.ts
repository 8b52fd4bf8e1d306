import { toLocalDate } from "@/domain/calendar";
import { summarizePractice } from "@/domain/practiceSummary";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { FALLBACK_TIME_ZONE, fetchSettings } from "@/functions/shared/users";
import type { Session } from "@/types/session";

import { recomputeDailyTotals, writeDailyTotals } from "./dailyTotals";
import { recomputePieceStats, writePieceStats } from "./pieceStats";
import { fetchUserStats, writeUserStats } from "./userStats";

/** `before` is null for a new session, and `after` for a deleted one. */
export interface SessionChange {
  before: Session | null;
  after: Session | null;
}

const TOTALS_INPUT_FIELDS = ["localDate", "durationSec", "pieceId", "startedAt"] as const;

/**
 * Brings the daily totals, piece totals, streak and badges up to date after a session write. The change only
 * selects what to sum again from the stored sessions, so a duplicate or late event gives the same result.
 */
export async function recomputeSessionTotals(
  dependencies: FunctionDependencies,
  uid: string,
  { before, after }: SessionChange,
): Promise<void> {
  if (TOTALS_INPUT_FIELDS.every((field) => before?.[field] === after?.[field])) return;

  const { firestore, clock } = dependencies;
  const versions = [before, after].filter((session) => session !== null);
  const dates = versions.map((session) => session.localDate);
  const pieceIds = [...new Set(versions.flatMap((session) => session.pieceId ?? []))];

  await firestore.runTransaction(async (transaction) => {
    if (isDeletedAccount(await fetchAccount(firestore, uid, transaction))) return;
    const [storedStats, settings, dailyTotals, pieceStats] = await Promise.all([
      fetchUserStats(firestore, uid, transaction),
      fetchSettings(firestore, uid, transaction),
      recomputeDailyTotals(firestore, uid, dates, transaction),
      Promise.all(
        pieceIds.map((pieceId) => recomputePieceStats(firestore, uid, { pieceId, dates }, transaction)),
      ),
    ]);

    const timeZone = settings?.timeZone ?? FALLBACK_TIME_ZONE;
    const summary = summarizePractice(dailyTotals.secondsByDate, toLocalDate(clock.getNow(), timeZone));
    writeDailyTotals(firestore, uid, dailyTotals, transaction);
    for (const stats of pieceStats) writePieceStats(firestore, uid, stats, transaction);
    writeUserStats(dependencies, uid, transaction, storedStats, summary);
  });
}
