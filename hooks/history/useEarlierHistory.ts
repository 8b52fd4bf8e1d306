import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";

/** Where the cached sessions end, and whether the server holds any before them. */
export function useEarlierHistory() {
  const { recentStartDate, totals } = useStores().practiceLog;
  return {
    beforeDate: useStore(recentStartDate),
    hasEarlierSessions: useStore(totals, ({ earlier }) => earlier.summary.totalDurationSec > 0),
  };
}
