import { type InstrumentId, INSTRUMENTS } from "@/types/instrument";
import type { PieceStatus } from "@/types/piece";
import type { Level } from "@/types/profile";
import type { SparkType } from "@/types/settings";

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: "Beginner",
  intermediate: "Intermediate",
  advanced: "Advanced",
  professional: "Professional",
};

export const PIECE_STATUS_LABELS: Record<PieceStatus, string> = {
  learning: "Learning",
  polishing: "Polishing",
  performing: "Performing",
  archived: "Archived",
};

export const SPARK_TYPE_LABELS: Record<SparkType, string> = {
  warmup: "Warmup",
  technique: "Technique",
  repertoire: "Repertoire",
  sightreading: "Sight-reading",
  theory: "Theory",
  challenge: "Challenge",
};

export function formatInstruments(instrumentIds: readonly InstrumentId[], separator = ", "): string {
  return instrumentIds.map((id) => INSTRUMENTS[id].name).join(separator);
}

/** Stands in for the piece title of a session or a recording that has no piece. */
export const NO_PIECE_TITLE = "Free practice";

/** "Bach · Polishing", without the details that are absent. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s/)[0] ?? displayName;
}
