import { millisecondsInDay } from "date-fns/constants";

import type { CurrentPiece, ListedMusician, SearchEntry, SearchFilters } from "@/types/discover";
import type { InstrumentId } from "@/types/instrument";

import { matchesSearchQuery, splitSearchWords } from "./text";

// With 8 instruments these allow 9,000 keys. Each is in 2 indexes, and a document may have 40,000 index entries.
const MAX_PREFIX_LENGTH = 10;
const MAX_INDEXED_WORD_COUNT = 100;

const MAX_QUERY_KEY_COUNT = 4;

/** A Firestore query allows one array-contains filter, so a key combines the instrument and a word prefix. */
function getSearchKey(instrument: InstrumentId | null, prefix: string): string {
  return `${instrument ?? "any"}:${prefix}`;
}

/** Counts code points, because Firestore cannot store half of a surrogate pair. */
function getPrefix(word: string, length: number): string {
  return [...word].slice(0, length).join("");
}

function getPieceText({ title, composer }: CurrentPiece): string {
  return `${title} ${composer ?? ""}`;
}

function getSearchableText({ profile, pieces }: ListedMusician): string {
  return [profile.displayName, profile.handle, ...pieces.map(getPieceText)].join(" ");
}

/** The empty prefix lists the musician for a search without text. */
function listSearchKeys(musician: ListedMusician): string[] {
  const words = [...new Set(splitSearchWords(getSearchableText(musician)))].slice(0, MAX_INDEXED_WORD_COUNT);
  const prefixes = words.flatMap((word) =>
    Array.from({ length: MAX_PREFIX_LENGTH }, (_, index) => getPrefix(word, index + 1)),
  );
  return [null, ...musician.profile.instruments].flatMap((instrument) =>
    [...new Set(["", ...prefixes])].map((prefix) => getSearchKey(instrument, prefix)),
  );
}

export function buildSearchEntry(musician: ListedMusician, lastActiveAt: number): SearchEntry {
  return {
    ...musician,
    searchKeys: listSearchKeys(musician),
    lastActiveAt: lastActiveAt - (lastActiveAt % millisecondsInDay),
  };
}

/** Every match has all of these keys, so any one of them selects the candidates. The longest word is first. */
export function listQueryKeys({ text, instrument }: SearchFilters): string[] {
  const prefixes = new Set(splitSearchWords(text).map((word) => getPrefix(word, MAX_PREFIX_LENGTH)));
  return [...(prefixes.size === 0 ? [""] : prefixes)]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERY_KEY_COUNT)
    .map((prefix) => getSearchKey(instrument, prefix));
}

export function matchesSearchText(musician: ListedMusician, text: string): boolean {
  return matchesSearchQuery(getSearchableText(musician), text);
}

/** The piece that explains why a musician matches `text`, and otherwise the most recent one. */
export function selectFeaturedPiece(pieces: CurrentPiece[], text: string): CurrentPiece | null {
  return pieces.find((piece) => matchesSearchQuery(getPieceText(piece), text)) ?? pieces[0] ?? null;
}
