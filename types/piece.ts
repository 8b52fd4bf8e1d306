import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { createOptionalTextSchema, createTextSchema } from "./text";

export const MAX_PIECE_TITLE_LENGTH = 100;
export const MAX_COMPOSER_LENGTH = 60;

export const PIECE_STATUSES = ["learning", "polishing", "performing", "archived"] as const;
export type PieceStatus = (typeof PIECE_STATUSES)[number];

/** users/{uid}/pieces/{id} */
export const pieceSchema = z.object({
  id: idSchema,
  title: z.string(),
  composer: z.string().nullable(),
  status: z.enum(PIECE_STATUSES),
  /** When false, other users see "practicing" without the title. */
  isShownToOthers: z.boolean(),
  createdAt: instantSchema,
});
export type Piece = z.infer<typeof pieceSchema>;

export const pieceInputSchema = pieceSchema.extend({
  title: createTextSchema({
    min: 1,
    max: MAX_PIECE_TITLE_LENGTH,
    tooShortMessage: "Give the piece a title.",
  }),
  composer: createOptionalTextSchema(MAX_COMPOSER_LENGTH),
});

/** users/{uid}/pieceStats/{id}, where `id` is the piece's id. The server writes it. */
export const pieceStatsSchema = z.object({
  id: idSchema,
  totalDurationSec: z.int(),
  /** `startedAt` of the piece's latest session. */
  lastPracticedAt: instantSchema.nullable(),
});
export type PieceStats = z.infer<typeof pieceStatsSchema>;

export type PieceWithStats = Piece & PieceStats;
