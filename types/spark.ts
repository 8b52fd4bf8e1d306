import { z } from "zod";

import { idSchema, localDateSchema } from "./common";
import { SPARK_TYPES } from "./settings";

export const MAX_SWAPS_PER_DAY = 3;

/** users/{uid}/sparks/{date} */
export const sparkSchema = z.object({
  date: localDateSchema,
  type: z.enum(SPARK_TYPES),
  title: z.string(),
  body: z.string(),
  minutes: z.int(),
  pieceId: idSchema.nullable(),
  status: z.enum(["offered", "accepted", "done", "dismissed"]),
});
export type Spark = z.infer<typeof sparkSchema>;
export type SparkStatus = Spark["status"];

/** Replaces the caller's Spark of the current date, and returns the replacement. */
export const swapSparkContract = { name: "swapSpark", input: z.null(), output: sparkSchema };
