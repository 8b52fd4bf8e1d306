import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { getBadgeMetrics, listEarnedBadges } from "@/domain/badges";
import { usePracticeSummary } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import type { Badge } from "@/types/badge";

/** The badges earned since Start. They are evaluated on the phone, so they appear offline too. */
export function useNewBadges(): Badge[] {
  const { practiceLog, timer } = useStores();
  const initialBadgeCodes = useStore(timer, (state) => state.series.initialBadgeCodes);
  const stats = useStore(practiceLog.stats);
  const metrics = getBadgeMetrics(usePracticeSummary(useToday()), stats);
  return listEarnedBadges(metrics, stats.badges).filter((badge) => !initialBadgeCodes.includes(badge.code));
}
