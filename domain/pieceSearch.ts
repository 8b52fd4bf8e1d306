import type { Piece } from "@/types/piece";

import { matchesSearchQuery } from "./text";

/** Matches titles and composers. Archived pieces appear only when `query` is not blank. */
export function searchPieces<Item extends Piece>(pieces: readonly Item[], query: string): Item[] {
  if (query.trim() === "") return pieces.filter((piece) => piece.status !== "archived");
  return pieces.filter((piece) => matchesSearchQuery(`${piece.title} ${piece.composer ?? ""}`, query));
}
