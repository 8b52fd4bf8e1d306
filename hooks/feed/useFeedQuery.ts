import { type InfiniteData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import type { Api } from "@/api/createApi";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useBuddyProfiles, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";
import { useOwnProfile } from "@/hooks/usePracticeLog";
import type { FeedPage, FeedPointer } from "@/types/feed";
import type { Profile } from "@/types/profile";

import { FEED_QUERY_KEY, REACTIONS_QUERY_KEY } from "./queryKeys";

const STALE_TIME_MS = 5 * millisecondsInMinute;

/** A list asks for more only when its rows change, so a page without a readable post must not end a load. */
async function fetchNonEmptyPage(
  api: Api,
  uid: string,
  authors: Profile[],
  cursor: FeedPointer | null,
): Promise<FeedPage> {
  const page = await api.feed.fetchPage(uid, authors, cursor);
  if (page.items.length > 0 || page.nextCursor === null) return page;
  const nextPage = await fetchNonEmptyPage(api, uid, authors, page.nextCursor);
  return { ...nextPage, newestCreatedAt: page.newestCreatedAt };
}

export function useFeedQuery() {
  const { api, device } = useServices();
  const { uid } = useStores();
  const queryClient = useQueryClient();
  const authors = [useOwnProfile(), ...useBuddyProfiles()];

  const query = useInfiniteQuery({
    queryKey: FEED_QUERY_KEY,
    queryFn: ({ pageParam }: { pageParam: FeedPointer | null }) =>
      fetchNonEmptyPage(api, uid, authors, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsBuddyListLoaded(),
    staleTime: STALE_TIME_MS,
  });

  /** Loads the first page again. Without dropping the later pages, TanStack Query would refetch each of them. */
  const refresh = useCallback(async () => {
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      FEED_QUERY_KEY,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: FEED_QUERY_KEY }),
      queryClient.invalidateQueries({ queryKey: REACTIONS_QUERY_KEY, stale: true }),
    ]);
  }, [queryClient]);

  // The tab stays mounted, so nothing else would drop the posts that were deleted or hidden since the last load.
  useFocusEffect(
    useCallback(() => {
      function refreshIfStale(): void {
        const cachedQuery = queryClient.getQueryCache().find({ queryKey: FEED_QUERY_KEY });
        if (cachedQuery?.state.data && cachedQuery.isStaleByTime(STALE_TIME_MS)) void refresh();
      }

      refreshIfStale();
      return device.appState.subscribe((isForeground) => isForeground && refreshIfStale());
    }, [device, queryClient, refresh]),
  );

  return { query, refresh };
}
