import { useCallback, useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { summarizeInbox, sumUnreadCounts } from "@/domain/threads";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { useWindowSubscription } from "@/hooks/useWindowSubscription";
import type { Observer } from "@/types/observer";
import type { InboxEntry } from "@/types/thread";

import { useMessageFilter } from "./useMessageFilter";

const THREAD_PAGE_SIZE = 30;

/** `summaries` is undefined until the first snapshot. */
export function useInbox() {
  const { api } = useServices();
  const { uid } = useStores();
  const hiddenUserIds = useHiddenUserIds();
  const isHiddenMessage = useMessageFilter();
  const { data, maxCount, ...subscription } = useWindowSubscription(
    useCallback(
      (count: number, observer: Observer<InboxEntry[]>) => api.threads.subscribeToInbox(uid, count, observer),
      [api, uid],
    ),
    THREAD_PAGE_SIZE,
  );
  const summaries = useMemo(
    () => data && summarizeInbox(data, { uid, hiddenUserIds, isHiddenMessage }),
    [data, hiddenUserIds, isHiddenMessage, uid],
  );

  return { ...subscription, summaries, hasMore: data?.length === maxCount };
}

/** Covers the first page of threads. Firestore serves it and the list's first page from the same listeners. */
export function useUnreadCount(): number {
  return sumUnreadCounts(useInbox().summaries ?? []);
}
