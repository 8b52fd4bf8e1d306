import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { listFeedRows, listPageItems } from "@/domain/feed";
import { useBuddyIds, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";
import { useIsReported } from "@/hooks/reports/useIsReported";
import { useIsOnline } from "@/hooks/useConnection";
import { useSettings } from "@/hooks/usePracticeLog";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { PAGE_SIZE } from "@/types/common";
import type { FeedItem, FeedPage } from "@/types/feed";
import { getUserMessage } from "@/utils/userMessages";

import { useFeedQuery } from "./useFeedQuery";
import { useNewPointer } from "./useNewPointer";

/** The loaded items, or else the cached ones. A removal, a block and a report apply without another load. */
function useVisibleItems(pages: FeedPage[] | undefined): FeedItem[] {
  const { uid, feed } = useStores();
  const cachedItems = useStore(feed.cache, (cache) => cache.items);
  const buddyIds = useBuddyIds();
  const isBuddyListLoaded = useIsBuddyListLoaded();
  const isReported = useIsReported();
  const loadedItems = useMemo(() => pages && listPageItems(pages), [pages]);
  const items = loadedItems ?? cachedItems;

  const visibleItems = useMemo(
    () =>
      items.filter(
        ({ id, author }) =>
          (!isBuddyListLoaded || author.id === uid || buddyIds.includes(author.id)) &&
          !isReported({ type: "post", id }),
      ),
    [buddyIds, isBuddyListLoaded, isReported, items, uid],
  );

  useEffect(() => {
    if (loadedItems) feed.updateCache({ items: visibleItems.slice(0, PAGE_SIZE) });
  }, [feed, loadedItems, visibleItems]);

  return visibleItems;
}

export function useFeedScreen() {
  const { uid } = useStores();
  const { timeZone } = useSettings();
  const isOnline = useIsOnline();
  const { query, refresh } = useFeedQuery();
  const items = useVisibleItems(query.data?.pages);
  const newPointer = useNewPointer(query.data?.pages[0]);
  const { isRefreshing, startRefresh } = usePullToRefresh(refresh);

  // Other users' posts wait behind the pill, so that the list does not move while it is being read.
  const autoLoadedAt =
    newPointer && (newPointer.authorId === uid || items.length === 0) ? newPointer.createdAt : null;
  useEffect(() => {
    if (autoLoadedAt !== null) void refresh();
  }, [autoLoadedAt, refresh]);

  return {
    rows: useMemo(() => listFeedRows(items, timeZone), [items, timeZone]),
    isLoading: query.isPending && isOnline,
    errorMessage: query.isError && isOnline ? getUserMessage(query.error) : null,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : refresh()),
    hasNewPosts: isOnline && newPointer !== null && autoLoadedAt === null && !query.isFetching,
    isRefreshing: isRefreshing && isOnline,
    refresh: startRefresh,
    isLoadingMore: query.isFetchingNextPage,
    loadMore:
      query.hasNextPage && !query.isFetching && isOnline ? () => void query.fetchNextPage() : undefined,
  };
}
