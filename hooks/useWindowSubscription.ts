import { useCallback, useState } from "react";

import type { Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";

import { useSubscription } from "./useSubscription";

/**
 * Follows the first `maxCount` results of a listener, where `loadMore` adds `pageSize` to `maxCount`. `data` keeps
 * the previous window until the larger one arrives. Memoize `subscribe`, and remount the caller for another source.
 */
export function useWindowSubscription<Value>(
  subscribe: (maxCount: number, observer: Observer<Value>) => Unsubscribe,
  pageSize: number,
) {
  const [maxCount, setMaxCount] = useState(pageSize);
  const [lastData, setLastData] = useState<Value>();
  const { data, error, retry } = useSubscription(
    useCallback((observer: Observer<Value>) => subscribe(maxCount, observer), [maxCount, subscribe]),
  );
  if (data !== undefined && data !== lastData) setLastData(data);

  return {
    data: data ?? lastData,
    error,
    retry,
    maxCount,
    isLoadingMore: data === undefined && lastData !== undefined && error === null,
    loadMore() {
      if (data !== undefined) setMaxCount(maxCount + pageSize);
    },
  };
}
