import {
  MAX_RECORDING_SEC,
  type Recording,
  RECORDING_BIT_RATES,
  type RecordingKind,
} from "@/types/recording";

const BITS_PER_BYTE = 8;
/** Room for a video's audio track, an encoder that exceeds its bit rate, and the app's own storage. */
export const RESERVED_BYTES = 20_000_000;
const DEFAULT_TITLE_PATTERN = /^Take (\d{1,6})\b/;

/** The free space that a recording of the maximum length needs. */
export function getRequiredBytes(kind: RecordingKind): number {
  return (MAX_RECORDING_SEC[kind] * RECORDING_BIT_RATES[kind]) / BITS_PER_BYTE + RESERVED_BYTES;
}

/** "Take 3", numbered within the piece. A deletion does not make it repeat a title that still exists. */
export function getDefaultTitle(recordings: readonly Recording[], pieceId: string | null): string {
  const titles = recordings.filter((recording) => recording.pieceId === pieceId).map(({ title }) => title);
  const takeNumbers = titles.map((title) => Number(DEFAULT_TITLE_PATTERN.exec(title)?.[1] ?? 0));
  return `Take ${Math.max(titles.length, ...takeNumbers) + 1}`;
}

export interface PieceComparison {
  pieceId: string;
  first: Recording;
  latest: Recording;
}

export type JournalRow =
  | { type: "heading"; key: string; pieceId: string | null; comparison: PieceComparison | null }
  | { type: "recording"; key: string; recording: Recording };

function findComparison(pieceId: string | null, newestFirst: Recording[]): PieceComparison | null {
  const [latest, ...earlier] = newestFirst;
  const first = earlier.at(-1);
  return pieceId !== null && latest && first ? { pieceId, first, latest } : null;
}

/**
 * A heading for each piece and then its recordings, both with the newest first. Recordings of a piece that
 * is not in `pieceIds` join those without a piece.
 */
export function listJournalRows(recordings: readonly Recording[], pieceIds: readonly string[]): JournalRow[] {
  const knownPieceIds = new Set<string | null>(pieceIds);
  const groups = new Map<string | null, Recording[]>();
  for (const recording of [...recordings].sort((first, second) => second.createdAt - first.createdAt)) {
    const pieceId = knownPieceIds.has(recording.pieceId) ? recording.pieceId : null;
    const group = groups.get(pieceId) ?? [];
    group.push(recording);
    groups.set(pieceId, group);
  }

  return [...groups].flatMap(([pieceId, group]): JournalRow[] => [
    { type: "heading", key: `piece/${pieceId}`, pieceId, comparison: findComparison(pieceId, group) },
    ...group.map((recording): JournalRow => ({ type: "recording", key: recording.id, recording })),
  ]);
}
