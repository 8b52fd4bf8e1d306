import { buildSearchEntry, listQueryKeys, matchesSearchText, selectFeaturedPiece } from "@/domain/discover";
import { EMPTY_SEARCH_FILTERS, type ListedMusician, type SearchFilters } from "@/types/discover";
import { INSTRUMENT_IDS } from "@/types/instrument";

const concerto = { title: "Cello Concerto", composer: "Antonín Dvořák" };
const variation = { title: "Sacher Variation", composer: "Witold Lutosławski" };
const musician: ListedMusician = {
  profile: {
    id: "priya",
    handle: "nair_plays",
    displayName: "Priya Nair",
    avatarFileId: null,
    instruments: ["cello"],
    level: "advanced",
  },
  pieces: [concerto, variation],
};

function isFound(filterFields: Partial<SearchFilters>): boolean {
  const filters = { ...EMPTY_SEARCH_FILTERS, ...filterFields };
  const { searchKeys } = buildSearchEntry(musician, 0);
  return (
    listQueryKeys(filters).every((key) => searchKeys.includes(key)) &&
    matchesSearchText(musician, filters.text)
  );
}

test.each(["dvorak", "LUTOSLAWSKI", "Dvoř", "conc dvo", "priya", "@nair_plays", "", " ?! "])(
  "the text %j finds the musician",
  (text) => {
    expect(isFound({ text })).toBe(true);
  },
);

test.each(["vorak", "dvorak elgar", "lutoslawskx"])("the text %j does not find the musician", (text) => {
  expect(isFound({ text })).toBe(false);
});

test.each([
  ["cello", true],
  ["piano", false],
] as const)("the instrument %s combined with a text gives %s", (instrument, expected) => {
  expect(isFound({ text: "dvorak", instrument })).toBe(expected);
});

test("the longest possible entry stays within Firestore's 40,000 index entries", () => {
  const title = Array.from({ length: 500 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index).repeat(12),
  ).join(" ");
  const profile = { ...musician.profile, instruments: INSTRUMENT_IDS.slice(0, 8) };

  const { searchKeys } = buildSearchEntry({ profile, pieces: [{ title, composer: null }] }, 0);

  expect(searchKeys.length).toBeLessThan(10_000);
});

test("lastActiveAt carries no time of day", () => {
  const { lastActiveAt } = buildSearchEntry(musician, Date.parse("2027-03-01T21:43Z"));

  expect(lastActiveAt).toBe(Date.parse("2027-03-01T00:00Z"));
});

test("the featured piece is the one that matches the text", () => {
  expect(selectFeaturedPiece(musician.pieces, "luto")).toBe(variation);
});

test("the featured piece is the most recent one for a search by name", () => {
  expect(selectFeaturedPiece(musician.pieces, "priya")).toBe(concerto);
});
