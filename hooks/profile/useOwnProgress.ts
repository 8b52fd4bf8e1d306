import { useMemo } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { listBadgeProgress } from "@/domain/badgeProgress";
import { getDaySec, getFirstDate } from "@/domain/practiceTotals";
import { usePracticeSummary, usePracticeTotals, useSettings } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import type { LocalDate } from "@/types/common";

/** The own profile's figures. They include unsynced sessions, so they update offline too. */
export function useOwnProgress() {
  const today = useToday();
  const totals = usePracticeTotals();
  const summary = usePracticeSummary(today);
  const stats = useStore(useStores().practiceLog.stats);

  return {
    today,
    summary,
    firstDate: useMemo(() => getFirstDate(totals), [totals]),
    dailyGoalMin: useSettings().dailyGoalMin,
    getDaySec: (date: LocalDate) => getDaySec(totals, date),
    badges: listBadgeProgress(summary, stats),
  };
}
