import { countCharacters, matchesSearchQuery, normalizeSearchText } from "@/domain/text";
import { createOptionalTextSchema, createTextSchema } from "@/types/text";

test.each([
  ["👩🏽‍🎤", 1],
  ["e\u0301", 1],
  ["  étude  ", 5],
  [" \u200b\u3164 ", 0],
])("countCharacters(%j) is %i", (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  ["Dvořák", "dvorak"],
  ["LUTOSŁAWSKI", "lutoslawski"],
  ["  Partita No. 2,  Allemanda ", "partita no 2 allemanda"],
  ["L’isle joyeuse", "lisle joyeuse"],
  ["ショパン", "ショパン"],
])("normalizeSearchText(%j) is %j", (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test("matchesSearchQuery matches word prefixes in any order", () => {
  expect(matchesSearchQuery("Cello Concerto, Dvořák", "DVOR cel")).toBe(true);
});

test("matchesSearchQuery does not match inside a word", () => {
  expect(matchesSearchQuery("Concerto", "cert")).toBe(false);
});

test("a text schema refuses one character made of more code units than the rules accept", () => {
  expect(createTextSchema({ min: 1, max: 2 }).safeParse(`a${"\u0301".repeat(20)}`).success).toBe(false);
});

test("an optional text schema turns blank text into null", () => {
  expect(createOptionalTextSchema(10).parse("   ")).toBeNull();
});
