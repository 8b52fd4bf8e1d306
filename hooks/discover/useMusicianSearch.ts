import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { normalizeSearchText } from "@/domain/text";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useSkipEmptyPages } from "@/hooks/useSkipEmptyPages";
import { MAX_SEARCH_TEXT_LENGTH, type SearchCursor, type SearchFilters } from "@/types/discover";

const DEBOUNCE_MS = 300;

/** The previous results stay on screen while those of changed `filters` load. */
export function useMusicianSearch({ text: typedText, instrument, level }: SearchFilters) {
  const { api } = useServices();
  const hiddenUserIds = useHiddenUserIds();
  // Normalization can lengthen a text, as from "ß" to "ss".
  const text = useDebouncedValue(
    normalizeSearchText(typedText).slice(0, MAX_SEARCH_TEXT_LENGTH),
    DEBOUNCE_MS,
  );
  const query = useInfiniteQuery({
    queryKey: ["musicianSearch", text, instrument, level],
    queryFn: ({ pageParam }: { pageParam: SearchCursor | null }) =>
      api.discover.searchMusicians({ text, instrument, level }, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  const isScanUnfinished = useSkipEmptyPages(query, (page) => page.musicians.length === 0);

  // A musician whose position changed between two requests can be on both pages.
  const musiciansById = new Map(
    query.data?.pages.flatMap((page) => page.musicians).map((musician) => [musician.profile.id, musician]),
  );
  const musicians = [...musiciansById.values()].filter(({ profile }) => !hiddenUserIds.includes(profile.id));

  return {
    query,
    text,
    musicians,
    isLoading: query.isPending || query.isPlaceholderData || isScanUnfinished,
  };
}
