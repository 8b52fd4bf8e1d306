import {
  listCurrentPiecesContract,
  type SearchCursor,
  type SearchFilters,
  searchMusiciansContract,
} from "@/types/discover";

import { callFunction } from "./callFunction";
import type { FirebaseClients } from "./firebaseClients";

export function createDiscoverApi(firebase: FirebaseClients) {
  return {
    searchMusicians: (filters: SearchFilters, cursor: SearchCursor | null) =>
      callFunction(firebase, searchMusiciansContract, { ...filters, cursor }),

    listCurrentPieces: (userId: string) => callFunction(firebase, listCurrentPiecesContract, { userId }),
  };
}
