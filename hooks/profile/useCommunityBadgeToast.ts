import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { BADGES } from "@/domain/badges";

/** The session summary announces the other badges. */
const COMMUNITY_BADGES = BADGES.filter(
  ({ metric }) => metric === "winCount" || metric === "roomsJoinedCount",
);

/** The first snapshot after a sign-in holds every badge, so an older one is not news. */
const MAX_BADGE_AGE_MS = 10 * millisecondsInMinute;

/** Shows a toast when the server records a badge for a win or a room. */
export function useCommunityBadgeToast(): void {
  const { clock } = useServices();
  const { stats } = useStores().practiceLog;
  const showToast = useToast();

  useEffect(
    () =>
      stats.subscribe(({ badges }, previous) => {
        const minEarnedAt = clock.getNow().getTime() - MAX_BADGE_AGE_MS;
        const newBadge = COMMUNITY_BADGES.find(
          ({ code }) => !(code in previous.badges) && (badges[code] ?? 0) >= minEarnedAt,
        );
        if (newBadge) showToast(`New badge: ${newBadge.name}`, { variant: "success" });
      }),
    [clock, stats, showToast],
  );
}
