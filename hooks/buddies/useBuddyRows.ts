import { matchesSearchQuery } from "@/domain/text";
import {
  isIncomingInvitation,
  type PartnerStreak,
  useSharedStreaks,
} from "@/hooks/sharedStreaks/useSharedStreaks";
import type { Profile } from "@/types/profile";

import { useBuddyProfiles, useRequestProfiles } from "./useBuddies";

type ProfileRowType = "incomingRequest" | "sentRequest" | "buddy";

export type BuddyRow = { key: string } & (
  | { type: "heading"; title: string }
  | { type: ProfileRowType; profile: Profile }
  | ({ type: "streak" } & PartnerStreak)
);

function toProfileRows(type: ProfileRowType, profiles: Profile[]): BuddyRow[] {
  return profiles.map((profile) => ({ type, key: `${type}:${profile.id}`, profile }));
}

function toStreakRows(streaks: PartnerStreak[]): BuddyRow[] {
  return streaks.map((item) => ({ type: "streak", key: `streak:${item.partner.id}`, ...item }));
}

function addHeading(title: string, rows: BuddyRow[]): BuddyRow[] {
  return rows.length === 0 ? [] : [{ type: "heading", key: title, title }, ...rows];
}

/** The rows of the Buddies screen. With `searchText`, only the buddies that match it. */
export function useBuddyRows(searchText: string): BuddyRow[] {
  const buddies = useBuddyProfiles();
  const incomingRequests = useRequestProfiles("incomingRequest");
  const sentRequests = useRequestProfiles("sentRequest");
  const streaks = useSharedStreaks();

  if (searchText.trim() !== "") {
    return toProfileRows(
      "buddy",
      buddies.filter(({ displayName, handle }) => matchesSearchQuery(`${displayName} ${handle}`, searchText)),
    );
  }
  return [
    ...addHeading("Waiting for you", [
      ...toProfileRows("incomingRequest", incomingRequests),
      ...toStreakRows(streaks.filter(isIncomingInvitation)),
    ]),
    ...addHeading("Shared streaks", toStreakRows(streaks.filter((item) => !isIncomingInvitation(item)))),
    ...addHeading("Sent requests", toProfileRows("sentRequest", sentRequests)),
    ...addHeading("Your buddies", toProfileRows("buddy", buddies)),
  ];
}
