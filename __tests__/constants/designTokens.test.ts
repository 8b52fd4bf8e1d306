import { avatarTints, colors, tones } from "@/constants/designTokens";

/** WCAG 2.2 level AA for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;

const DARK_FILL_NAMES = [
  "background",
  "card",
  "tile",
  "inset",
  "sheet",
  "raised",
  "accentFill",
  "dangerFill",
  "ownBubble",
  "otherBubble",
] as const;

function getLinearChannel(hexColor: string, startIndex: number): number {
  const value = parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio(lightColor: string, darkColor: string): number {
  return (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);
}

const { onAccent, ...lightTones } = tones;

test("white on black has the maximum contrast ratio", () => {
  expect(getContrastRatio("#ffffff", "#000000")).toBeCloseTo(21);
});

test.each(Object.entries(lightTones))("the %s tone has AA contrast on every dark fill", (_name, color) => {
  const failingFillNames = DARK_FILL_NAMES.filter(
    (fillName) => !(getContrastRatio(color, colors[fillName]) >= MIN_CONTRAST_RATIO),
  );

  expect(failingFillNames).toEqual([]);
});

test("the onAccent tone has AA contrast on the accent color", () => {
  expect(getContrastRatio(colors.accent, onAccent)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(avatarTints)("an avatar's initial has AA contrast on the tint %s", (tint) => {
  expect(getContrastRatio(colors.accentLight, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
