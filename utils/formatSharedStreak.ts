import type { SharedStreak } from "@/types/sharedStreak";

interface StreakDay {
  partnerName: string;
  hasPracticed: boolean;
  hasPartnerPracticed: boolean;
}

/** The line under a shared streak's title. It names who has practiced, and never who has not. */
export function formatStreakStatus(
  status: SharedStreak["status"],
  { partnerName, hasPracticed, hasPartnerPracticed }: StreakDay,
): string {
  if (status === "pending") return "Invitation sent";
  if (status === "broken") return "Start again together";
  if (hasPracticed && hasPartnerPracticed) return "You both practiced today";
  if (hasPartnerPracticed) return `${partnerName} practiced today`;
  return hasPracticed ? "You practiced today" : "A minute each keeps it going";
}
