import { z } from "zod";

import type { StoreContext } from "@/stores/storeContext";
import type { TimerStore } from "@/stores/timer/createTimerStore";
import { feedItemSchema } from "@/types/feed";
import { logRejection } from "@/utils/logRejection";

import { publishPracticingNow } from "./publishPracticingNow";

/** What a launch without a connection shows. */
const feedCacheSchema = z.object({
  /** The newest items, as last shown. */
  items: z.array(feedItemSchema),
  /** Null until a buddy list has loaded on this phone. */
  hasBuddies: z.boolean().nullable(),
});

export async function createFeedStore(context: StoreContext & { timer: TimerStore }) {
  const cache = await context.loadStore("cache/feed", feedCacheSchema, { items: [], hasBuddies: null });

  return {
    cache,

    /** A failed write costs only the offline copy, so it does not reach the user. */
    updateCache(changes: Partial<z.infer<typeof feedCacheSchema>>): void {
      logRejection(
        cache.update((state) => ({ ...state, ...changes })),
        "updating the feed cache",
      );
    },

    withdrawPracticingNow: publishPracticingNow(context),
  };
}
