import { PIECE_STATUSES, type PieceStatus, type PieceWithStats } from "@/types/piece";

import { searchPieces } from "./pieceSearch";

export type PieceListRow =
  | { kind: "status"; id: string; status: PieceStatus; pieceCount: number }
  | { kind: "piece"; id: string; piece: PieceWithStats };

/** The pieces that match `query`, under a heading row for each status. Archived pieces come last. */
export function listPieceRows(pieces: readonly PieceWithStats[], query: string): PieceListRow[] {
  const matches = query.trim() === "" ? pieces : searchPieces(pieces, query);
  return PIECE_STATUSES.flatMap((status): PieceListRow[] => {
    const group = matches.filter((piece) => piece.status === status);
    if (group.length === 0) return [];
    return [
      { kind: "status", id: `status/${status}`, status, pieceCount: group.length },
      ...group.map((piece): PieceListRow => ({ kind: "piece", id: `piece/${piece.id}`, piece })),
    ];
  });
}
