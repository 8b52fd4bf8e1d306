import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useRef, useState } from "react";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { StackHeader } from "@/components/ui/StackHeader";
import { controlSizes } from "@/constants/designTokens";
import { useMusicianSearch } from "@/hooks/discover/useMusicianSearch";
import { useIsOnline } from "@/hooks/useConnection";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { EMPTY_SEARCH_FILTERS, type ListedMusician, type SearchFilters } from "@/types/discover";
import { getUserMessage } from "@/utils/userMessages";

import { MusicianCard } from "./MusicianCard";
import { SearchFilterBar } from "./SearchFilterBar";

export function DiscoverScreen() {
  const [filters, setFilters] = useState(EMPTY_SEARCH_FILTERS);
  const { query, text, musicians, isLoading } = useMusicianSearch(filters);
  const listRef = useRef<FlashListRef<ListedMusician>>(null);
  const isOnline = useIsOnline();
  const { isRefreshing, startRefresh } = usePullToRefresh(query.refetch);
  // Offline, the results of the previous filters would stay for good and look like matches.
  const shownMusicians = query.isPlaceholderData && !isOnline ? [] : musicians;

  function changeFilters(nextFilters: SearchFilters) {
    setFilters(nextFilters);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmptyState() {
    if (!isOnline) {
      return <EmptyState icon={WifiOff} title="You’re offline" message="Discover needs a connection." />;
    }
    if (text === "" && filters.instrument === null && filters.level === null) {
      return <EmptyState icon={Users} title="You’re early" message="Musicians appear here as they join." />;
    }
    return (
      <EmptyState
        icon={SearchX}
        title="No musicians found"
        message="Try a composer, a shorter title or fewer filters."
        action={{ label: "Show everyone", onPress: () => setFilters(EMPTY_SEARCH_FILTERS) }}
      />
    );
  }

  return (
    <Screen header={<StackHeader title="Discover" />} isScrollable={false}>
      <SearchFilterBar filters={filters} onChange={changeFilters} />
      {shownMusicians.length > 0 && (
        <ConnectionBanner message="You’re offline. Searching needs a connection." />
      )}
      <List
        ref={listRef}
        scrollAnchor="none"
        items={shownMusicians}
        getKey={({ profile }) => profile.id}
        renderItem={(musician) => <MusicianCard musician={musician} searchText={text} />}
        emptyState={renderEmptyState()}
        isLoading={isOnline && isLoading}
        skeleton={<SkeletonRows bodyHeight={controlSizes.pill} />}
        errorMessage={isOnline && query.isError ? getUserMessage(query.error) : null}
        onRetry={() => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
        onRefresh={isOnline ? startRefresh : undefined}
        isRefreshing={isRefreshing}
        onLoadMore={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
        isLoadingMore={query.isFetchingNextPage}
      />
    </Screen>
  );
}
