import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { createOtherUserContract } from "./buddy";
import { instrumentIdSchema } from "./instrument";
import { pieceSchema } from "./piece";
import { LEVELS, profileSchema } from "./profile";

export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MAX_CURRENT_PIECE_COUNT = 5;

const currentPieceSchema = pieceSchema.pick({ title: true, composer: true });
export type CurrentPiece = z.infer<typeof currentPieceSchema>;

const listedMusicianSchema = z.object({
  profile: profileSchema,
  /** The most recently practiced pieces that are shown to others. */
  pieces: z.array(currentPieceSchema),
});
export type ListedMusician = z.infer<typeof listedMusicianSchema>;

/** searchIndex/{uid}. It exists only for an active, discoverable user, and only the server reads it. */
export const searchEntrySchema = listedMusicianSchema.extend({
  searchKeys: z.array(z.string()),
  /** Orders the results. It is the start of a UTC day, so a cursor reveals no time of day. */
  lastActiveAt: instantSchema,
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

const searchFiltersSchema = z.object({
  text: z.string().max(MAX_SEARCH_TEXT_LENGTH),
  instrument: instrumentIdSchema.nullable(),
  level: z.enum(LEVELS).nullable(),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const EMPTY_SEARCH_FILTERS: SearchFilters = { text: "", instrument: null, level: null };

const searchCursorSchema = z.object({ lastActiveAt: instantSchema, uid: idSchema });
export type SearchCursor = z.infer<typeof searchCursorSchema>;

const searchPageSchema = z.object({
  musicians: z.array(listedMusicianSchema),
  /** Null on the last page. A page that reached the scan limit can be short, or empty, and still have a cursor. */
  nextCursor: searchCursorSchema.nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchMusiciansContract = {
  name: "searchMusicians",
  input: searchFiltersSchema.extend({ cursor: searchCursorSchema.nullable() }),
  output: searchPageSchema,
};

/** Empty for a user who is not listed in Discover. */
export const listCurrentPiecesContract = {
  ...createOtherUserContract("listCurrentPieces"),
  output: z.array(currentPieceSchema),
};
