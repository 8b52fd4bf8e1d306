import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { useRecentSessions } from "@/hooks/usePracticeLog";
import type { Session } from "@/types/session";

/** The sessions saved since Start, oldest first, until the user dismisses their summary. */
export function useSummarySessions(): Session[] {
  const sessionIds = useStore(useStores().timer, (state) => state.series.sessionIds);
  const sessions = useRecentSessions();
  return sessionIds.flatMap((id) => sessions.find((session) => session.id === id) ?? []);
}
