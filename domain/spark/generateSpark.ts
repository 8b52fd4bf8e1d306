import { countDaysBetween } from "@/domain/calendar";
import type { LocalDate } from "@/types/common";
import { INSTRUMENTS } from "@/types/instrument";
import type { PieceWithStats } from "@/types/piece";
import type { Profile } from "@/types/profile";
import type { SparkType } from "@/types/settings";
import type { Spark } from "@/types/spark";

import { listPrompts } from "./promptCatalog";
import { PIECE_PLACEHOLDER, type Prompt } from "./promptGroup";
import { listEligibleTypes, type SparkPreferences } from "./sparkPreferences";

export interface SparkRequest {
  date: LocalDate;
  profile: Pick<Profile, "id" | "instruments" | "level">;
  preferences: SparkPreferences;
  /** 0 for the Spark that the day starts with, then 1 for the first swap, and so on. */
  swapNumber: number;
  /** The title of the Spark that a swap replaces. */
  replacedTitle: string | null;
}

const EPOCH_DATE = "1970-01-01";
const UNNAMED_PIECE = "a piece you know";

/** By `swapNumber`, as a fraction of the prompt rotation: swaps use prompts that are not due for days. */
const PROMPT_OFFSETS = [0, 0.5, 0.35, 0.65];

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function shuffleItems<Item>(items: Item[], getSeed: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: hashText(getSeed(item)) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`no item at index ${index} in ${items.length} items`);
  return item;
}

/** Each user has a fixed rotation of the eligible types, which advances by one each day. */
export function selectSparkType({ date, profile, preferences, swapNumber }: SparkRequest): SparkType {
  const types = shuffleItems(listEligibleTypes(preferences), (type) => type + profile.id);
  // Offsets 1 and `types.length - 1` are the types of tomorrow and yesterday, so a swap skips them.
  const swapOffsets = [...types.keys()].filter((offset) => offset !== 1 && offset !== types.length - 1);
  const offset = swapOffsets.length === 0 ? 0 : getCyclicItem(swapOffsets, swapNumber);
  return getCyclicItem(types, countDaysBetween(EPOCH_DATE, date) + offset);
}

/** Each type has a fixed rotation of prompts, which advances by one in each cycle of the types. */
function selectPrompt(request: SparkRequest, type: SparkType): Prompt {
  const { date, profile, preferences, swapNumber, replacedTitle } = request;
  const families = profile.instruments.map((instrumentId) => INSTRUMENTS[instrumentId].family);
  const prompts = shuffleItems(listPrompts(type, families, profile.level), ({ title }) => title + profile.id);
  const cycleIndex = Math.floor(countDaysBetween(EPOCH_DATE, date) / listEligibleTypes(preferences).length);
  const index = cycleIndex + Math.round(getCyclicItem(PROMPT_OFFSETS, swapNumber) * prompts.length);
  const prompt = getCyclicItem(prompts, index);
  return prompt.title === replacedTitle ? getCyclicItem(prompts, index + 1) : prompt;
}

/** A piece that was never practiced comes first. */
function findLeastRecentlyPracticedPiece(pieces: PieceWithStats[]): PieceWithStats | null {
  const [piece] = pieces
    .filter(({ status }) => status !== "archived")
    .sort(
      (first, second) =>
        (first.lastPracticedAt ?? 0) - (second.lastPracticedAt ?? 0) || first.createdAt - second.createdAt,
    );
  return piece ?? null;
}

/**
 * Deterministic and independent of earlier Sparks, so the server and an offline phone give the same result.
 * `pieces` is used only when `selectSparkType(request)` is "repertoire".
 */
export function generateSpark(request: SparkRequest, pieces: PieceWithStats[]): Spark {
  const type = selectSparkType(request);
  const { title, body, minutes } = selectPrompt(request, type);
  const piece = type === "repertoire" ? findLeastRecentlyPracticedPiece(pieces) : null;
  return {
    date: request.date,
    type,
    title,
    // A replacer function keeps "$&" and similar sequences in the title literal.
    body: body.replace(PIECE_PLACEHOLDER, () => (piece === null ? UNNAMED_PIECE : `“${piece.title}”`)),
    minutes,
    pieceId: piece?.id ?? null,
    status: "offered",
  };
}
