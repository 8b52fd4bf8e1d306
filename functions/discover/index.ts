import { onDocumentWritten } from "firebase-functions/v2/firestore";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { listCurrentPiecesContract, searchMusiciansContract } from "@/types/discover";

import { updateSearchEntry } from "./searchIndex";
import { listCurrentPieces, searchMusicians } from "./searchMusicians";

const RATE_LIMIT: RateLimit = { maxCount: 300, windowSec: 600 };

export function createDiscoverFunctions(dependencies: FunctionDependencies) {
  function createIndexTrigger(document: `${string}/{uid}${string}`, watchedField?: string) {
    return onDocumentWritten<string>({ document, retry: true }, async ({ data, params: { uid } }) => {
      const isUnchanged =
        watchedField !== undefined && data?.before.get(watchedField) === data?.after.get(watchedField);
      if (uid !== undefined && !isUnchanged) await updateSearchEntry(dependencies, uid);
    });
  }

  return {
    searchMusicians: createCallable(dependencies, searchMusiciansContract, RATE_LIMIT, searchMusicians),
    listCurrentPieces: createCallable(dependencies, listCurrentPiecesContract, RATE_LIMIT, listCurrentPieces),

    indexMusicianOnProfileWrite: createIndexTrigger("profiles/{uid}"),
    indexMusicianOnSettingsWrite: createIndexTrigger("users/{uid}", "isDiscoverable"),
    indexMusicianOnAccountWrite: createIndexTrigger("accounts/{uid}", "status"),
    indexMusicianOnPieceWrite: createIndexTrigger("users/{uid}/pieces/{pieceId}"),
    indexMusicianOnPieceStatsWrite: createIndexTrigger("users/{uid}/pieceStats/{pieceId}", "lastPracticedAt"),
  };
}
