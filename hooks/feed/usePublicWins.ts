import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useIsReported } from "@/hooks/reports/useIsReported";

import { PUBLIC_WINS_QUERY_KEY } from "./queryKeys";

const INITIAL_WIN_COUNT = 3;
const ADDITIONAL_WIN_COUNT = 10;

export function usePublicWins(authorId: string) {
  const { api } = useServices();
  const isReported = useIsReported();
  const [shownCount, setShownCount] = useState(INITIAL_WIN_COUNT);
  const query = useQuery({
    queryKey: [...PUBLIC_WINS_QUERY_KEY, authorId, shownCount],
    // One more than is shown tells whether there are more.
    queryFn: () => api.posts.fetchPublicWins(authorId, shownCount + 1),
    placeholderData: keepPreviousData,
  });
  const loadedWins = query.data ?? [];

  return {
    wins: loadedWins.slice(0, shownCount).filter(({ id }) => !isReported({ type: "post", id })),
    error: query.error,
    retry: () => void query.refetch(),
    showMore: loadedWins.length > shownCount ? () => setShownCount(shownCount + ADDITIONAL_WIN_COUNT) : null,
  };
}
