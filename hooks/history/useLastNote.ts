import { skipToken, useQuery } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { sortSessions } from "@/domain/history";
import { applyWrites } from "@/domain/overlay";
import { useRecentSessions } from "@/hooks/usePracticeLog";
import type { Session } from "@/types/session";

import { useEarlierHistory } from "./useEarlierHistory";
import { useSessionWrites } from "./useSessionWrites";

/** The piece's latest session that has a note. It asks the server only when the cache has none. */
export function useLastNote(pieceId: string | null): Session | null {
  const { api } = useServices();
  const { uid } = useStores();
  const { beforeDate, hasEarlierSessions } = useEarlierHistory();
  const writes = useSessionWrites();

  const hasPieceNote = (session: Session) => session.pieceId === pieceId && session.note !== null;
  const recentSession = useRecentSessions().find(hasPieceNote);
  const needsServer = pieceId !== null && recentSession === undefined && hasEarlierSessions;
  const { data: earlierSessions = [] } = useQuery({
    queryKey: ["lastNote", pieceId, beforeDate],
    queryFn: needsServer ? () => api.history.fetchLatestNote(uid, pieceId, beforeDate) : skipToken,
    staleTime: 0,
  });

  if (pieceId === null) return null;
  return recentSession ?? sortSessions(applyWrites(earlierSessions, writes)).find(hasPieceNote) ?? null;
}
