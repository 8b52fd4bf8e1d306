import { type Firestore, Timestamp } from "firebase-admin/firestore";
import { z } from "zod";

import { AppError, type ErrorReason } from "@/types/appError";

import { parseOptionalDocument } from "./documents";
import { hashKey } from "./hash";

/** At most `maxCount` calls in the `windowSec` seconds that start with the first call. */
export interface RateLimit {
  maxCount: number;
  windowSec: number;
  /** Reported past the limit. The default is "rateLimited". */
  reason?: ErrorReason;
}

/** rateLimits/{hash of the key}. A TTL policy on `expiresAt` deletes it. */
const counterSchema = z.object({ count: z.int(), expiresAt: z.instanceof(Timestamp) });

/** Counts one call under `key`, or throws when `limit` is used up. */
export async function consumeRateLimit(
  firestore: Firestore,
  key: string,
  limit: RateLimit,
  now: Date,
): Promise<void> {
  // The hash keeps uids, email addresses and IP addresses out of the database.
  const reference = firestore.collection("rateLimits").doc(hashKey(key));
  await firestore.runTransaction(async (transaction) => {
    const stored = parseOptionalDocument(await transaction.get(reference), counterSchema);
    const counter =
      stored !== null && stored.expiresAt.toMillis() > now.getTime()
        ? stored
        : { count: 0, expiresAt: Timestamp.fromMillis(now.getTime() + limit.windowSec * 1000) };
    if (counter.count >= limit.maxCount) {
      throw new AppError(
        limit.reason ?? "rateLimited",
        `exceeded maxCount ${limit.maxCount} in windowSec ${limit.windowSec}`,
      );
    }
    transaction.set(reference, { count: counter.count + 1, expiresAt: counter.expiresAt });
  });
}
