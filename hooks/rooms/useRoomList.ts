import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router/react-navigation";

import { useServices } from "@/context/ServicesContext";
import { useIsReported } from "@/hooks/reports/useIsReported";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { useSkipEmptyPages } from "@/hooks/useSkipEmptyPages";
import type { RoomCursor, RoomFilter } from "@/types/room";

import { useRoomState } from "./useRoom";

const REFRESH_INTERVAL_MS = 30_000;

/** Refreshes while the tab is visible. The user's own room comes first, in its live state. */
export function useRoomList(filter: RoomFilter) {
  const { api } = useServices();
  const { room: ownRoom } = useRoomState();
  const hiddenUserIds = useHiddenUserIds();
  const isReported = useIsReported();
  const query = useInfiniteQuery({
    queryKey: ["rooms", filter],
    queryFn: ({ pageParam }: { pageParam: RoomCursor | null }) => api.rooms.listRooms(filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const isScanUnfinished = useSkipEmptyPages(query, (page) => page.rooms.length === 0);

  const otherRooms = (query.data?.pages ?? [])
    .flatMap((page) => page.rooms)
    .filter(({ id }) => id !== ownRoom?.id && !isReported({ type: "room", id }))
    .filter(({ participants }) => !participants.some(({ id }) => hiddenUserIds.includes(id)));

  return {
    query,
    rooms: ownRoom === null ? otherRooms : [ownRoom, ...otherRooms],
    isLoading: query.isPending || isScanUnfinished,
  };
}
