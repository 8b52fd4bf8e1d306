import { doc } from "firebase/firestore";

import type { SecondsByDate } from "@/types/common";
import { type Profile, profileSchema } from "@/types/profile";
import { type UserStats, userStatsSchema, yearlyTotalsSchema } from "@/types/userStats";

import { fetchVisibleDocument } from "./documents";
import type { FirebaseClients } from "./firebaseClients";

/** What a user can see of other users. */
export function createMusiciansApi({ firestore }: FirebaseClients) {
  return {
    /** Null for a user who is blocked, suspended or deleted. */
    fetchProfile: (uid: string): Promise<Profile | null> =>
      fetchVisibleDocument(doc(firestore, "profiles", uid), profileSchema),

    /** Also null for a user who has not practiced yet. */
    fetchStats: (uid: string): Promise<UserStats | null> =>
      fetchVisibleDocument(doc(firestore, "userStats", uid), userStatsSchema),

    async fetchDailyTotals(uid: string, year: number): Promise<SecondsByDate> {
      const reference = doc(firestore, "userStats", uid, "yearlyTotals", String(year));
      return (await fetchVisibleDocument(reference, yearlyTotalsSchema))?.secondsByDate ?? {};
    },
  };
}
