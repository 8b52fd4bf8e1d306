import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { getYear } from "@/domain/period";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { getProfileQuery } from "@/hooks/useProfile";
import type { LocalDate } from "@/types/common";
import { EMPTY_USER_STATS } from "@/types/userStats";

/** `profile` is undefined while it loads, and null for a user who is blocked, suspended or deleted. */
export function useMusicianProfile(uid: string) {
  const query = useQuery({ ...getProfileQuery(useServices().api, uid), refetchOnMount: "always" });
  const isHidden = useHiddenUserIds().includes(uid);
  return { query, profile: isHidden ? null : query.data };
}

/** The daily totals cover this year and the last, so the reads do not grow with the user's history. */
export function useMusicianPractice(uid: string, today: LocalDate) {
  const { musicians } = useServices().api;
  const year = Number(getYear(today));
  return useQuery({
    queryKey: ["musicianPractice", uid, year],
    async queryFn() {
      const [stats, lastYearTotals, thisYearTotals] = await Promise.all([
        musicians.fetchStats(uid),
        musicians.fetchDailyTotals(uid, year - 1),
        musicians.fetchDailyTotals(uid, year),
      ]);
      return { stats: stats ?? EMPTY_USER_STATS, secondsByDate: { ...lastYearTotals, ...thisYearTotals } };
    },
  });
}

export function useCurrentPieces(uid: string) {
  const { discover } = useServices().api;
  return useQuery({ queryKey: ["currentPieces", uid], queryFn: () => discover.listCurrentPieces(uid) });
}
