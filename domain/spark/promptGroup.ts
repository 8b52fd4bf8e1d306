import type { InstrumentFamily } from "@/types/instrument";
import type { Level } from "@/types/profile";

export interface Prompt {
  /** Unique in the catalog. */
  title: string;
  minutes: number;
  /** In a repertoire prompt, `PIECE_PLACEHOLDER` stands for the title of the piece. */
  body: string;
}

export interface PromptGroup {
  /** `null` matches every family. */
  family: InstrumentFamily | null;
  /** `null` matches every level. */
  levels: Level[] | null;
  prompts: Prompt[];
}

export const PIECE_PLACEHOLDER = "{piece}";
export const EARLY_LEVELS: Level[] = ["beginner", "intermediate"];
export const ADVANCED_LEVELS: Level[] = ["advanced", "professional"];
