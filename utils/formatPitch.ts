import { isInTune } from "@/domain/tuner/note";

export function formatCents(cents: number): string {
  const magnitude = Math.abs(Math.round(cents));
  if (magnitude === 0) return "0 cents";
  return `${cents < 0 ? "−" : "+"}${magnitude} ${magnitude === 1 ? "cent" : "cents"}`;
}

export function formatFrequency(frequencyHz: number): string {
  return `${frequencyHz.toFixed(1)} Hz`;
}

export function formatTuningVerdict(cents: number): string {
  if (isInTune(cents)) return "In tune";
  return cents < 0 ? "Flat" : "Sharp";
}

/** Screen readers do not pronounce ♭ and ♯ reliably. */
export function formatSpokenNoteName(name: string): string {
  return name.replace("♭", " flat").replace("♯", " sharp");
}
