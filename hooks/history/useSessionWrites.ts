import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import type { PendingWrite } from "@/types/pendingWrite";

/**
 * The session writes that a one-time server read may lack, the oldest first: those acknowledged since the
 * caller mounted, and those still queued. No listener covers the sessions that are older than the cache.
 */
export function useSessionWrites() {
  const { syncQueue } = useStores().practiceLog;
  const pendingWrites = useStore(syncQueue, (state) => state.pendingWrites);
  const [dequeuedWrites, setDequeuedWrites] = useState<PendingWrite[]>([]);

  useEffect(
    () =>
      syncQueue.subscribe((state, previous) => {
        const writes = previous.pendingWrites.filter(
          (write) => !state.pendingWrites.includes(write) && !state.refusedWrites.includes(write),
        );
        if (writes.length > 0) setDequeuedWrites((earlierWrites) => [...earlierWrites, ...writes]);
      }),
    [syncQueue],
  );

  return useMemo(
    () => [...dequeuedWrites, ...pendingWrites].filter((write) => write.collection === "sessions"),
    [dequeuedWrites, pendingWrites],
  );
}
