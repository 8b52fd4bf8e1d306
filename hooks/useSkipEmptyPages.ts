import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

/**
 * Fetches the next page while the last one is empty, and returns true meanwhile. An empty page adds no rows, so the
 * list would never reach a new end and ask for the next one.
 */
export function useSkipEmptyPages<Page>(
  { data, hasNextPage, isError, fetchNextPage }: UseInfiniteQueryResult<InfiniteData<Page>>,
  isEmptyPage: (page: Page) => boolean,
): boolean {
  const lastPage = data?.pages.at(-1);
  const isSkipping = hasNextPage && !isError && lastPage !== undefined && isEmptyPage(lastPage);

  useEffect(() => {
    if (isSkipping) void fetchNextPage({ cancelRefetch: false });
  }, [isSkipping, data, fetchNextPage]);

  return isSkipping;
}
