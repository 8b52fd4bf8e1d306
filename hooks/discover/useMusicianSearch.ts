import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { normalizeSearchText } from "@/domain/text";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { MAX_SEARCH_TEXT_LENGTH, type SearchCursor, type SearchFilters } from "@/types/discover";

const DEBOUNCE_MS = 300;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}

/** The previous results stay on screen while those of changed `filters` load. */
export function useMusicianSearch({ text: typedText, instrument, level }: SearchFilters) {
  const { api } = useServices();
  const hiddenUserIds = useHiddenUserIds();
  // Normalization can lengthen a text, as from "ß" to "ss".
  const text = useDebouncedText(normalizeSearchText(typedText).slice(0, MAX_SEARCH_TEXT_LENGTH));
  const query = useInfiniteQuery({
    queryKey: ["musicianSearch", text, instrument, level],
    queryFn: ({ pageParam }: { pageParam: SearchCursor | null }) =>
      api.discover.searchMusicians({ text, instrument, level }, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  // An empty page adds no rows, so the list would never reach a new end and ask for the next one.
  const { data, fetchNextPage } = query;
  const isScanUnfinished = query.hasNextPage && !query.isError && data?.pages.at(-1)?.musicians.length === 0;
  useEffect(() => {
    if (isScanUnfinished) void fetchNextPage({ cancelRefetch: false });
  }, [isScanUnfinished, data, fetchNextPage]);

  // A musician whose position changed between two requests can be on both pages.
  const musiciansById = new Map(
    data?.pages.flatMap((page) => page.musicians).map((musician) => [musician.profile.id, musician]),
  );
  const musicians = [...musiciansById.values()].filter(({ profile }) => !hiddenUserIds.includes(profile.id));

  return {
    query,
    text,
    musicians,
    isLoading: query.isPending || query.isPlaceholderData || isScanUnfinished,
  };
}
