import type { Firestore, Transaction } from "firebase-admin/firestore";

import { addDaysToDate, toLocalDate } from "@/domain/calendar";
import { getYear } from "@/domain/period";
import { FALLBACK_TIME_ZONE, fetchSettings } from "@/functions/shared/users";
import type { SharedStreak } from "@/types/sharedStreak";
import type { StreakMember } from "@/domain/sharedStreak";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { LocalDate } from "@/types/common";
import { yearlyTotalsSchema } from "@/types/userStats";

function listYears(startDate: LocalDate, endDate: LocalDate): number[] {
  const startYear = Number(getYear(startDate));
  return Array.from({ length: Number(getYear(endDate)) - startYear + 1 }, (_, index) => startYear + index);
}

async function fetchStreakMember(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  years: number[],
): Promise<StreakMember> {
  const [settings, yearSnapshots] = await Promise.all([
    fetchSettings(firestore, uid, transaction),
    transaction.getAll(...years.map((year) => firestore.doc(`userStats/${uid}/yearlyTotals/${year}`))),
  ]);
  return {
    uid,
    timeZone: settings?.timeZone ?? FALLBACK_TIME_ZONE,
    reminderTime: settings?.reminderTime ?? null,
    secondsByDate: Object.fromEntries(
      yearSnapshots.flatMap((snapshot) =>
        Object.entries(parseOptionalDocument(snapshot, yearlyTotalsSchema)?.secondsByDate ?? {}),
      ),
    ),
  };
}

/** Both users, with their daily totals for the years that `streak` spans. */
export function fetchStreakMembers(
  firestore: Firestore,
  transaction: Transaction,
  streak: SharedStreak,
  now: Date,
): Promise<StreakMember[]> {
  // A local date is at most one day from the UTC date.
  const utcDate = toLocalDate(now, "UTC");
  const years = listYears(addDaysToDate(streak.startDate ?? utcDate, -1), addDaysToDate(utcDate, 1));
  return Promise.all(streak.userIds.map((uid) => fetchStreakMember(firestore, transaction, uid, years)));
}
