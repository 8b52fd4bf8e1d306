import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { applyWrites } from "@/domain/overlay";
import { useSettings } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import { CACHED_RECORDING_COUNT } from "@/stores/practiceLog/serverCache";
import { PAGE_SIZE } from "@/types/common";
import { type Recording, RECORDING_PAGE_SIZE } from "@/types/recording";
import { formatRecordingDetails } from "@/utils/formatRecording";
import { getUserMessage } from "@/utils/userMessages";

const OFFLINE_MESSAGE = "Older recordings need a connection.";
/** The first page overlaps the cache, so a new recording, which pushes the oldest one out, leaves no gap. */
const FIRST_CURSOR_INDEX = CACHED_RECORDING_COUNT - PAGE_SIZE;

/** The latest recordings, the newest first. They are available offline. */
export function useCachedRecordings(): Recording[] {
  return useStore(useStores().practiceLog.recordings);
}

/** The cached recordings followed by pages of older ones, and the `List` props that load those pages. */
export function useRecordings() {
  const { api } = useServices();
  const stores = useStores();
  const cachedRecordings = useCachedRecordings();
  const edits = useStore(stores.recordings.edits);
  const [firstCursor, setFirstCursor] = useState<Recording | null>(null);

  const query = useInfiniteQuery({
    queryKey: ["recordingPages", firstCursor?.id],
    queryFn: async ({ pageParam }) =>
      pageParam ? api.recordings.fetchRecordingPage(stores.uid, pageParam) : [],
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page[RECORDING_PAGE_SIZE - 1] ?? null,
    enabled: firstCursor !== null,
    staleTime: Infinity,
    gcTime: 0,
  });

  const recordings = useMemo(() => {
    const pagedRecordings = query.data?.pages.flat() ?? [];
    const olderIds = new Set(pagedRecordings.map(({ id }) => id));
    for (const { id } of cachedRecordings) olderIds.delete(id);
    return [...cachedRecordings, ...applyWrites(pagedRecordings, edits).filter(({ id }) => olderIds.has(id))];
  }, [query.data, cachedRecordings, edits]);

  function loadNextPage(): void {
    if (firstCursor === null) setFirstCursor(cachedRecordings[FIRST_CURSOR_INDEX] ?? null);
    else void (query.data ? query.fetchNextPage() : query.refetch());
  }

  const hasNextPage =
    firstCursor === null ? cachedRecordings.length >= CACHED_RECORDING_COUNT : query.hasNextPage;

  return {
    recordings,
    pagingProps: {
      isLoadingMore: query.isFetching,
      errorMessage: query.isPaused ? OFFLINE_MESSAGE : query.error && getUserMessage(query.error),
      onRetry: loadNextPage,
      onLoadMore: hasNextPage ? loadNextPage : undefined,
    },
  };
}

/** "Today · 4:12" */
export function useRecordingDetails(recording: Recording): string {
  return formatRecordingDetails(recording, useToday(), useSettings().timeZone);
}
