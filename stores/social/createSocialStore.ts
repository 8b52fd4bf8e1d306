import { z } from "zod";

import type { StoreContext } from "@/stores/storeContext";
import { type BuddyList, buddyListSchema, EMPTY_BUDDY_LIST } from "@/types/buddy";
import { type SharedStreak, sharedStreakSchema } from "@/types/sharedStreak";
import { logRejection } from "@/utils/logRejection";

/** The user's buddies, requests and shared streaks, cached for offline use. `buddyList` is null until loaded. */
export async function createSocialStore({ services: { api }, uid, loadStore, keepSubscribed }: StoreContext) {
  const [buddyList, sharedStreaks] = await Promise.all([
    loadStore("cache/buddyList", buddyListSchema.nullable(), null),
    loadStore("cache/sharedStreaks", z.array(sharedStreakSchema), []),
  ]);

  keepSubscribed<BuddyList | null>((observer) => api.buddies.subscribeToBuddyList(uid, observer), {
    onValue: (value) =>
      logRejection(
        buddyList.update(() => value ?? EMPTY_BUDDY_LIST),
        "caching buddyList",
      ),
  });
  keepSubscribed<SharedStreak[]>((observer) => api.sharedStreaks.subscribeToSharedStreaks(uid, observer), {
    onValue: (value) =>
      logRejection(
        sharedStreaks.update(() => value),
        "caching sharedStreaks",
      ),
  });

  return { buddyList, sharedStreaks };
}
