import { z } from "zod";

import { instantSchema } from "./common";

interface TimestampLike {
  toMillis(): number;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return typeof value === "object" && value !== null && "toMillis" in value;
}

/** A Timestamp of either Firestore SDK, parsed to an instant. An instant passes through, as from the cache. */
export const serverTimeSchema = z.union([
  z.custom<TimestampLike>(isTimestampLike).transform((timestamp) => Math.floor(timestamp.toMillis())),
  instantSchema,
]);
