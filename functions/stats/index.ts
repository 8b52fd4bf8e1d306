import { onDocumentWritten } from "firebase-functions/v2/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { sessionSchema } from "@/types/session";

import { recomputeSessionTotals } from "./recomputeSessionTotals";

export function createStatsFunctions(dependencies: FunctionDependencies) {
  return {
    recomputeTotalsOnSessionWrite: onDocumentWritten(
      { document: "users/{uid}/sessions/{sessionId}", retry: true },
      ({ data, params }) =>
        recomputeSessionTotals(dependencies, params.uid, {
          before: parseOptionalDocument(data?.before, sessionSchema),
          after: parseOptionalDocument(data?.after, sessionSchema),
        }),
    ),
  };
}
