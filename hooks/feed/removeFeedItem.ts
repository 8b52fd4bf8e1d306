import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { FeedPage } from "@/types/feed";

import { FEED_QUERY_KEY } from "./queryKeys";

/** Removes the post from the loaded pages, without making them count as fresh. */
export function removeFeedItem(queryClient: QueryClient, postId: string): void {
  queryClient.setQueryData<InfiniteData<FeedPage>>(
    FEED_QUERY_KEY,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== postId) })),
      },
    { updatedAt: queryClient.getQueryState(FEED_QUERY_KEY)?.dataUpdatedAt },
  );
}
