import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { listHistoryRows, sortSessions } from "@/domain/history";
import { applyWrites } from "@/domain/overlay";
import { useRecentSessions } from "@/hooks/usePracticeLog";
import { PAGE_SIZE } from "@/types/common";
import type { Session } from "@/types/session";
import { getUserMessage } from "@/utils/userMessages";

import { useEarlierHistory } from "./useEarlierHistory";
import { useSessionWrites } from "./useSessionWrites";

const OFFLINE_MESSAGE = "Sessions from more than 90 days ago need a connection.";

function getNextCursor(page: Session[]): Session | null {
  return page[PAGE_SIZE - 1] ?? null;
}

/** The cached sessions, followed by pages of older ones. A null `pieceId` lists every session. */
export function useSessionHistory(pieceId: string | null) {
  const { api } = useServices();
  const { uid } = useStores();
  const { beforeDate, hasEarlierSessions } = useEarlierHistory();
  const recentSessions = useRecentSessions();
  const writes = useSessionWrites();

  const query = useInfiniteQuery({
    queryKey: ["sessionPages", pieceId, beforeDate],
    queryFn: ({ pageParam }: { pageParam: Session | null }) =>
      api.history.fetchSessionPage(uid, { beforeDate, pieceId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    enabled: hasEarlierSessions,
    // The pages are current only together with `writes`, so they last exactly as long as the screen.
    staleTime: Infinity,
    gcTime: 0,
  });

  const rows = useMemo(() => {
    const earlierSessions = applyWrites(query.data?.pages.flat() ?? [], writes).filter(
      (session) => session.localDate < beforeDate,
    );
    const sessions = [...recentSessions, ...earlierSessions];
    return listHistoryRows(
      sortSessions(sessions.filter((session) => pieceId === null || session.pieceId === pieceId)),
    );
  }, [query.data, writes, beforeDate, recentSessions, pieceId]);

  const loadNextPage = () => void (query.data ? query.fetchNextPage() : query.refetch());

  return {
    items: rows,
    isLoading: query.isLoading && rows.length === 0,
    isLoadingMore: query.isFetching,
    errorMessage: query.isPaused ? OFFLINE_MESSAGE : query.error && getUserMessage(query.error),
    onRetry: loadNextPage,
    onLoadMore: query.hasNextPage ? loadNextPage : undefined,
  };
}
