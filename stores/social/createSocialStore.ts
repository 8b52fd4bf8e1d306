import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import { type BuddyList, EMPTY_BUDDY_LIST } from "@/types/buddy";

/** The user's buddies and requests. `buddyList` is null until its first server snapshot. */
export async function createSocialStore({ services: { api }, uid, keepSubscribed }: StoreContext) {
  const store = createStore<BuddyList | null>(() => null);
  keepSubscribed<BuddyList | null>((observer) => api.buddies.subscribeToBuddyList(uid, observer), {
    onValue: (value) => store.setState(value ?? EMPTY_BUDDY_LIST, true),
  });
  const buddyList: ReadonlyStore<BuddyList | null> = store;
  return { buddyList };
}
