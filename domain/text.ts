export { countCharacters } from "@/types/text";

// Unicode has no decomposition for these letters, so removing combining marks does not reach them.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
};

/** Lowercases `text`, removes accents and apostrophes, and separates its words with single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[łøđðħıßæœþς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize("NFC")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(" ").filter(Boolean);
}

/** Whether every word of `query` is the prefix of a word of `text`. A blank query matches any text. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const words = splitSearchWords(text);
  return splitSearchWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
}
