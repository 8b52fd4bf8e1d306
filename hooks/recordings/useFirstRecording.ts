import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import type { PieceComparison } from "@/domain/recordings";
import { CACHED_RECORDING_COUNT } from "@/stores/practiceLog/serverCache";
import type { Recording } from "@/types/recording";

import { useCachedRecordings } from "./useRecordings";

/** A piece's first recording, which may be older than the cache. Offline it is the first one that is loaded. */
export function useFirstRecording({ pieceId, first }: PieceComparison): Recording {
  const { api } = useServices();
  const { uid } = useStores();
  const { data } = useQuery({
    queryKey: ["firstRecording", pieceId],
    queryFn: () => api.recordings.fetchFirstRecording(uid, pieceId),
    enabled: useCachedRecordings().length >= CACHED_RECORDING_COUNT,
    gcTime: 0,
  });
  return data && data.createdAt < first.createdAt ? data : first;
}
