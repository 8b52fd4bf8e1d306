import { onDocumentWritten } from "firebase-functions/v2/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { recordingSchema } from "@/types/recording";

import { reconcileRecordingFile } from "./reconcileRecordingFile";

export function createRecordingFileFunctions(dependencies: FunctionDependencies) {
  return {
    reconcileFileOnRecordingWrite: onDocumentWritten(
      { document: "users/{uid}/recordings/{recordingId}", retry: true },
      ({ data, params }) =>
        reconcileRecordingFile(dependencies, params.uid, {
          before: parseOptionalDocument(data?.before, recordingSchema),
          after: parseOptionalDocument(data?.after, recordingSchema),
        }),
    ),
  };
}
