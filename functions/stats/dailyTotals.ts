import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getYear } from "@/domain/period";
import { filterDates } from "@/domain/practiceSummary";
import { parseDocument } from "@/functions/shared/documents";
import type { LocalDate, SecondsByDate } from "@/types/common";
import { yearlyTotalsSchema } from "@/types/userStats";

import { fetchTotalDurationSec } from "./sumDuration";

export interface DailyTotalsUpdate {
  /** The user's whole history, without the dates that have no session. */
  secondsByDate: SecondsByDate;
  changedYears: string[];
}

/** The stored daily totals, with `dates` summed again from the sessions. */
export async function recomputeDailyTotals(
  firestore: Firestore,
  uid: string,
  dates: LocalDate[],
  transaction: Transaction,
): Promise<DailyTotalsUpdate> {
  const sessions = firestore.collection(`users/${uid}/sessions`);
  const { docs } = await transaction.get(firestore.collection(`userStats/${uid}/yearlyTotals`));
  const secondsByDate = Object.fromEntries(
    docs.flatMap((snapshot) => Object.entries(parseDocument(snapshot, yearlyTotalsSchema).secondsByDate)),
  );
  const changedYears = new Set<string>();
  for (const date of new Set(dates)) {
    const totalSec = await fetchTotalDurationSec(sessions.where("localDate", "==", date), transaction);
    if (totalSec !== (secondsByDate[date] ?? 0)) changedYears.add(getYear(date));
    if (totalSec === 0) delete secondsByDate[date];
    else secondsByDate[date] = totalSec;
  }
  return { secondsByDate, changedYears: [...changedYears] };
}

export function writeDailyTotals(
  firestore: Firestore,
  uid: string,
  { secondsByDate, changedYears }: DailyTotalsUpdate,
  transaction: Transaction,
): void {
  for (const year of changedYears) {
    transaction.set(firestore.doc(`userStats/${uid}/yearlyTotals/${year}`), {
      secondsByDate: filterDates(secondsByDate, (date) => getYear(date) === year),
    });
  }
}
