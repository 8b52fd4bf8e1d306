import { z } from "zod";

import { localDateSchema } from "./common";
import { practiceSummarySchema } from "./userStats";

/**
 * The server's daily totals as the phone caches them. A launch loads ten years of them without handling a
 * single date string: the days are an array, and their summary is stored with them.
 */
export const totalsArchiveSchema = z.object({
  /** The date of `dailySec[0]`. Null without any session. */
  firstDate: localDateSchema.nullable(),
  /** The seconds of each consecutive date. */
  dailySec: z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isInteger)),
  /** `summary` covers the dates before this one. */
  endDate: localDateSchema,
  summary: practiceSummarySchema,
});
export type TotalsArchive = z.infer<typeof totalsArchiveSchema>;
