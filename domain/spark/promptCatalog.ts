import type { Prompt, PromptGroup } from "./promptGroup";
import { CHALLENGE_PROMPTS } from "./prompts/challenge";
import { REPERTOIRE_PROMPTS } from "./prompts/repertoire";
import { SIGHTREADING_PROMPTS } from "./prompts/sightreading";
import { TECHNIQUE_PROMPTS } from "./prompts/technique";
import { THEORY_PROMPTS } from "./prompts/theory";
import { WARMUP_PROMPTS } from "./prompts/warmup";
import type { InstrumentFamily } from "@/types/instrument";
import type { Level } from "@/types/profile";
import type { SparkType } from "@/types/settings";

/** Every type needs at least 15 prompts per family and level, so that none repeats within 14 days. */
export const PROMPT_CATALOG: Record<SparkType, PromptGroup[]> = {
  warmup: WARMUP_PROMPTS,
  technique: TECHNIQUE_PROMPTS,
  repertoire: REPERTOIRE_PROMPTS,
  sightreading: SIGHTREADING_PROMPTS,
  theory: THEORY_PROMPTS,
  challenge: CHALLENGE_PROMPTS,
};

export function listPrompts(type: SparkType, families: InstrumentFamily[], level: Level): Prompt[] {
  return PROMPT_CATALOG[type]
    .filter((group) => group.family === null || families.includes(group.family))
    .filter((group) => group.levels === null || group.levels.includes(level))
    .flatMap((group) => group.prompts);
}
