import { listPrompts, PROMPT_CATALOG } from "@/domain/spark/promptCatalog";
import { PIECE_PLACEHOLDER } from "@/domain/spark/promptGroup";
import { INSTRUMENT_FAMILIES, type InstrumentFamily } from "@/types/instrument";
import { LEVELS } from "@/types/profile";
import { SPARK_TYPES } from "@/types/settings";

const PROMPTS = SPARK_TYPES.flatMap((type) =>
  PROMPT_CATALOG[type].flatMap((group) => group.prompts.map((prompt) => ({ ...prompt, type }))),
);

const FAMILY_TERMS: [InstrumentFamily, RegExp][] = [
  ["bowed", /\b(bows?|bowings?|frog)\b/i],
  ["plucked", /\bpluck/i],
  ["brass", /\b(mouthpiece|valves)\b/i],
  ["keyboard", /\bblack keys\b/i],
  ["percussion", /\b(paradiddles|flams)\b/i],
];

test("the catalog has at least 150 prompts", () => {
  expect(PROMPTS.length).toBeGreaterThanOrEqual(150);
});

test("every prompt has a unique title", () => {
  expect(new Set(PROMPTS.map(({ title }) => title)).size).toBe(PROMPTS.length);
});

test("every prompt takes 10 minutes or less", () => {
  expect(PROMPTS.filter(({ minutes }) => minutes > 10)).toEqual([]);
});

test("exactly the repertoire prompts name a piece", () => {
  expect(
    PROMPTS.filter(({ type, body }) => body.includes(PIECE_PLACEHOLDER) !== (type === "repertoire")),
  ).toEqual([]);
});

test.each(FAMILY_TERMS)(
  "no other family gets a prompt with the terms of the %s family",
  (family, pattern) => {
    const otherFamilies = INSTRUMENT_FAMILIES.filter((other) => other !== family);
    const prompts = SPARK_TYPES.flatMap((type) =>
      LEVELS.flatMap((level) => listPrompts(type, otherFamilies, level)),
    );

    expect(prompts.filter(({ title, body }) => pattern.test(`${title} ${body}`))).toEqual([]);
  },
);

test("a beginner gets no prompt that is written for advanced levels", () => {
  expect(listPrompts("technique", ["voice"], "beginner").map(({ title }) => title)).not.toContain(
    "Messa di voce",
  );
});
