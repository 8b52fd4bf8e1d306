import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { useBuddyIds, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";

/** The last known answer while the buddy list has not loaded, and null without one. */
export function useHasBuddies(): boolean | null {
  const { feed } = useStores();
  const cachedValue = useStore(feed.cache, (cache) => cache.hasBuddies);
  const buddyCount = useBuddyIds().length;
  const hasBuddies = useIsBuddyListLoaded() ? buddyCount > 0 : cachedValue;

  useEffect(() => {
    if (hasBuddies !== cachedValue) feed.updateCache({ hasBuddies });
  }, [cachedValue, feed, hasBuddies]);

  return hasBuddies;
}
