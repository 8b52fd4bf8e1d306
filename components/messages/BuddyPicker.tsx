import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { SearchField } from "@/components/ui/SearchField";
import { matchesSearchQuery } from "@/domain/text";
import { useBuddyProfiles, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";
import { useIsOnline } from "@/hooks/useConnection";
import type { Profile } from "@/types/profile";

import { OfflineState } from "./OfflineState";

/** A shorter list fits on about one screen. */
const MIN_SEARCHABLE_BUDDY_COUNT = 7;

/** The user's buddies, searchable by name. It fills a Screen that has `isScrollable={false}`. */
export function BuddyPicker({ renderBuddy }: { renderBuddy: (profile: Profile) => ReactElement }) {
  const [searchText, setSearchText] = useState("");
  const buddies = useBuddyProfiles();
  const isLoaded = useIsBuddyListLoaded();
  const isOnline = useIsOnline();
  const isSearching = searchText.trim() !== "";

  function renderEmptyState() {
    if (!isLoaded) return <OfflineState />;
    if (isSearching)
      return <EmptyState icon={SearchX} title="No buddies found" message="No buddy has that name." />;
    return (
      <EmptyState
        icon={Users}
        title="Messages are for buddies"
        message="Find a musician and send a request. Once they accept, you can write to each other."
        action={{ label: "Discover musicians", onPress: () => router.push("/discover") }}
      />
    );
  }

  return (
    <>
      {(buddies.length >= MIN_SEARCHABLE_BUDDY_COUNT || isSearching) && (
        <SearchField label="Search buddies" value={searchText} onChangeText={setSearchText} />
      )}
      <List
        items={buddies.filter(
          ({ displayName, handle }) =>
            !isSearching || matchesSearchQuery(`${displayName} ${handle}`, searchText),
        )}
        getKey={({ id }) => id}
        renderItem={renderBuddy}
        emptyState={renderEmptyState()}
        isLoading={!isLoaded && isOnline}
        scrollAnchor="none"
      />
    </>
  );
}
