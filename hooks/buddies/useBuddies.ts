import { useMemo } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { listBuddyEntries } from "@/domain/buddies";
import { type BuddyList, type BuddyRelation, EMPTY_BUDDY_LIST } from "@/types/buddy";
import type { Profile } from "@/types/profile";

// Hermes constructs a native collator on each call of localeCompare.
const nameCollator = new Intl.Collator();

function useBuddyList(): BuddyList {
  return useStore(useStores().social.buddyList) ?? EMPTY_BUDDY_LIST;
}

/** Until this is true, the hooks below report no buddies and no requests. */
export function useIsBuddyListLoaded(): boolean {
  return useStore(useStores().social.buddyList, (buddyList) => buddyList !== null);
}

/** Sorted by display name. */
export function useBuddyProfiles(): Profile[] {
  const buddyList = useBuddyList();
  return useMemo(
    () =>
      listBuddyEntries(buddyList, "buddy")
        .map(({ profile }) => profile)
        .sort((first, second) => nameCollator.compare(first.displayName, second.displayName)),
    [buddyList],
  );
}

export function useBuddyIds(): string[] {
  const profiles = useBuddyProfiles();
  return useMemo(() => profiles.map(({ id }) => id), [profiles]);
}

/** The users on the other side of the open requests, the newest request first. */
export function useRequestProfiles(relation: Exclude<BuddyRelation, "buddy">): Profile[] {
  const buddyList = useBuddyList();
  return useMemo(
    () =>
      listBuddyEntries(buddyList, relation)
        .sort((first, second) => second.createdAt - first.createdAt)
        .map(({ profile }) => profile),
    [buddyList, relation],
  );
}

/** Null when there is neither a link nor a request with the user `uid`. */
export function useBuddyRelation(uid: string): BuddyRelation | null {
  return useStore(useStores().social.buddyList, (buddyList) => buddyList?.entries[uid]?.relation ?? null);
}
