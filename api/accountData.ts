import {
  type CsvCursor,
  deleteAccountContract,
  exportAccountJsonContract,
  type ExportChunk,
  type ExportFormat,
  exportSessionsCsvContract,
  type JsonCursor,
} from "@/types/accountData";

import { callFunction } from "./callFunction";
import type { FirebaseClients } from "./firebaseClients";

export async function joinChunks<Cursor>(
  fetchChunk: (cursor: Cursor | null) => Promise<ExportChunk<Cursor>>,
): Promise<string> {
  let chunk = await fetchChunk(null);
  let text = chunk.text;
  while (chunk.nextCursor !== null) {
    chunk = await fetchChunk(chunk.nextCursor);
    text += chunk.text;
  }
  return text;
}

export function createAccountDataApi(firebase: FirebaseClients) {
  return {
    /** The content of the file: everything for "json", and the sessions for "csv". */
    fetchExport: (format: ExportFormat): Promise<string> =>
      format === "json"
        ? joinChunks<JsonCursor>((cursor) => callFunction(firebase, exportAccountJsonContract, { cursor }))
        : joinChunks<CsvCursor>((cursor) => callFunction(firebase, exportSessionsCsvContract, { cursor })),

    deleteAccount: () => callFunction(firebase, deleteAccountContract, null),
  };
}
