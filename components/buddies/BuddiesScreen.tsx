import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";

import { MusicianRow } from "@/components/musician/MusicianRow";
import { SharedStreakCard } from "@/components/sharedStreaks/SharedStreakCard";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { useBuddyProfiles, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";
import { type BuddyRow, useBuddyRows } from "@/hooks/buddies/useBuddyRows";
import { useIsOnline } from "@/hooks/useConnection";

import { IncomingRequestCard, SentRequestCard } from "./RequestCards";

/** A shorter list fits on about one screen. */
const MIN_SEARCHABLE_BUDDY_COUNT = 10;

function openDiscover() {
  router.push("/discover");
}

// The list recycles its rows, so a row with a pending action has a key that resets it for another user.
function renderRow(row: BuddyRow) {
  switch (row.type) {
    case "heading":
      return <Section title={row.title} />;
    case "incomingRequest":
      return <IncomingRequestCard key={row.key} profile={row.profile} />;
    case "sentRequest":
      return <SentRequestCard key={row.key} profile={row.profile} />;
    case "streak":
      return <SharedStreakCard key={row.key} streak={row.streak} partner={row.partner} />;
    case "buddy":
      return (
        <Card paddingVertical="xs">
          <MusicianRow profile={row.profile} />
        </Card>
      );
  }
}

export function BuddiesScreen() {
  const [searchText, setSearchText] = useState("");
  const rows = useBuddyRows(searchText);
  const isSearchable = useBuddyProfiles().length >= MIN_SEARCHABLE_BUDDY_COUNT || searchText !== "";
  const isLoaded = useIsBuddyListLoaded();
  const isOnline = useIsOnline();

  function renderEmptyState() {
    if (!isLoaded)
      return (
        <EmptyState
          icon={WifiOff}
          title="You’re offline"
          message="Your buddies appear once you’re connected."
        />
      );
    if (searchText !== "")
      return <EmptyState icon={SearchX} title="No buddies found" message="No buddy has that name." />;
    return (
      <EmptyState
        icon={Users}
        title="Practice, in good company"
        message="Buddies see when you practice, cheer your wins and can share a streak with you."
        action={{ label: "Discover musicians", onPress: openDiscover }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Buddies"
          action={<IconButton icon={UserPlus} label="Discover" onPress={openDiscover} />}
        />
      }
    >
      <ConnectionBanner message="You’re offline. Requests need a connection." />
      {isSearchable && <SearchField label="Search buddies" value={searchText} onChangeText={setSearchText} />}
      <List
        items={rows}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        emptyState={renderEmptyState()}
        isLoading={!isLoaded && isOnline}
        scrollAnchor="none"
      />
    </Screen>
  );
}
