import { getBadgeMetrics, listEarnedBadges } from "@/domain/badges";
import { getPracticeSummary } from "@/domain/practiceTotals";
import type { Badge } from "@/types/badge";
import type { LocalDate } from "@/types/common";

import type { PracticeLog } from "./createPracticeLog";

/** The user's badges, including those that unsynced sessions earn and the server has yet to record. */
export function listCurrentBadges(practiceLog: PracticeLog, today: LocalDate): Badge[] {
  const stats = practiceLog.stats.getState();
  const summary = getPracticeSummary(practiceLog.totals.getState(), today);
  return listEarnedBadges(getBadgeMetrics(summary, stats), stats.badges);
}
