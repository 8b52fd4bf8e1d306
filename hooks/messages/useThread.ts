import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { isHiddenThread } from "@/domain/threads";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { useSubscription } from "@/hooks/useSubscription";
import type { Observer } from "@/types/observer";
import type { ReadReceipt, Thread } from "@/types/thread";

/** `thread` is undefined while it loads, and null when it is deleted, closed by a block or not the user's. */
export function useThread(threadId: string) {
  const { api } = useServices();
  const hiddenUserIds = useHiddenUserIds();
  const { data, error, retry } = useSubscription(
    useCallback(
      (observer: Observer<Thread | null>) => api.threads.subscribeToThread(threadId, observer),
      [api, threadId],
    ),
  );
  const isUnavailable = error?.reason === "permissionDenied" || (data && isHiddenThread(data, hiddenUserIds));

  return { thread: isUnavailable ? null : data, error, retry };
}

/** Undefined while it loads. */
export function useReadReceipt(threadId: string): ReadReceipt | undefined {
  const { api } = useServices();
  const { uid } = useStores();
  return useSubscription(
    useCallback(
      (observer: Observer<ReadReceipt>) => api.threads.subscribeToReceipt(uid, threadId, observer),
      [api, threadId, uid],
    ),
  ).data;
}
