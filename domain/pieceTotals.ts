import type { Piece, PieceStats, PieceWithStats } from "@/types/piece";
import type { Session } from "@/types/session";

function getLastUsedAt(piece: PieceWithStats): number {
  return piece.lastPracticedAt ?? piece.createdAt;
}

/**
 * Each piece with its totals, the most recently used first. A session that started after the server's
 * `lastPracticedAt` is not in the server's total yet, so it is added.
 */
export function addPieceTotals(
  pieces: Piece[],
  serverStats: PieceStats[],
  recentSessions: Session[],
): PieceWithStats[] {
  const serverStatsById = new Map(serverStats.map((stats) => [stats.id, stats]));
  const piecesById = new Map<string | null, PieceWithStats>(
    pieces.map((piece) => [
      piece.id,
      { totalDurationSec: 0, lastPracticedAt: null, ...piece, ...serverStatsById.get(piece.id) },
    ]),
  );
  for (const { pieceId, startedAt, durationSec } of recentSessions) {
    const piece = piecesById.get(pieceId);
    if (piece === undefined || startedAt <= (serverStatsById.get(piece.id)?.lastPracticedAt ?? 0)) continue;
    piece.totalDurationSec += durationSec;
    piece.lastPracticedAt = Math.max(piece.lastPracticedAt ?? 0, startedAt);
  }
  return [...piecesById.values()].sort((first, second) => getLastUsedAt(second) - getLastUsedAt(first));
}
