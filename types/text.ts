import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

/** Security rules cannot count graphemes, so they allow this many UTF-16 units for each character of a limit. */
const MAX_UNITS_PER_CHARACTER = 10;

// Zero-width and filler code points that String.prototype.trim keeps.
const BLANK_TEXT_PATTERN = /^[\s\u200b-\u200f\u2060\u2800\u3164]*$/;

/** Counts user-perceived characters (grapheme clusters) after trimming. */
export function countCharacters(text: string): number {
  return BLANK_TEXT_PATTERN.test(text) ? 0 : countGraphemes(text.trim());
}

interface TextLimits {
  min: number;
  max: number;
  /** Shown to the user when the text has fewer than `min` characters. */
  tooShortMessage?: string;
}

/** Validates typed text: trims it and bounds its length in user-perceived characters. */
export function createTextSchema({ min, max, tooShortMessage }: TextLimits) {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= max, {
      message: `Keep it to ${max.toLocaleString("en-US")} characters or fewer.`,
      abort: true,
    })
    .refine((text) => countCharacters(text) >= min, tooShortMessage ?? `Use at least ${min} characters.`);
}

/** Validates optional typed text. Blank text becomes null. */
export function createOptionalTextSchema(max: number) {
  return createTextSchema({ min: 0, max })
    .nullable()
    .transform((text) => (text === null || countCharacters(text) === 0 ? null : text));
}
