import type { Href } from "expo-router";

import type { RecordingKind, RecordingLinks } from "@/types/recording";

export function getRecorderHref(kind: RecordingKind, links?: RecordingLinks): Href {
  return {
    pathname: "/journal/record",
    params: { kind, pieceId: links?.pieceId ?? undefined, sessionId: links?.sessionId ?? undefined },
  };
}
