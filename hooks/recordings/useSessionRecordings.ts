import type { Recording } from "@/types/recording";

import { useCachedRecordings } from "./useRecordings";

/** The cached recordings that are attached to the session, the newest first. */
export function useSessionRecordings(sessionId: string): Recording[] {
  return useCachedRecordings().filter((recording) => recording.sessionId === sessionId);
}
