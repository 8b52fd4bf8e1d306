import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useSubscription } from "@/hooks/useSubscription";
import type { FeedPage, FeedPointer } from "@/types/feed";
import type { Observer } from "@/types/observer";

/** The feed's newest pointer if it arrived after `firstPage` was loaded, and otherwise null. */
export function useNewPointer(firstPage: FeedPage | undefined): FeedPointer | null {
  const { api } = useServices();
  const { uid } = useStores();
  const { data } = useSubscription(
    useCallback(
      (observer: Observer<FeedPointer[]>) => api.feed.subscribeToNewestPointer(uid, observer),
      [api, uid],
    ),
  );
  const pointer = data?.[0];
  return pointer && firstPage && pointer.createdAt > firstPage.newestCreatedAt ? pointer : null;
}
