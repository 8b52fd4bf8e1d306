import { secondsInHour } from "date-fns/constants";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { deleteCommentContract } from "@/types/comment";
import { deletePostContract } from "@/types/post";
import { updatePracticingNowContract } from "@/types/practicingNow";

import { updatePracticingNow } from "./practicingNow";
import { expireSessionCards, purgeTombstones } from "./purge";
import { deleteCommentAsAuthor, deleteOwnPost } from "./removeContent";
import { createFeedTriggers } from "./triggers";

const RATE_LIMIT: RateLimit = { maxCount: 240, windowSec: secondsInHour };

export function createFeedFunctions(dependencies: FunctionDependencies) {
  return {
    deletePost: createCallable(dependencies, deletePostContract, RATE_LIMIT, deleteOwnPost),
    deleteComment: createCallable(dependencies, deleteCommentContract, RATE_LIMIT, deleteCommentAsAuthor),
    updatePracticingNow: createCallable(
      dependencies,
      updatePracticingNowContract,
      RATE_LIMIT,
      (_, caller, { run }) => updatePracticingNow(dependencies, caller.id, run),
    ),
    ...createFeedTriggers(dependencies),
  };
}

export const FEED_JOBS: Job[] = [
  { name: "purgeTombstones", schedule: "every 15 minutes", run: purgeTombstones },
  { name: "expireSessionCards", schedule: "every 15 minutes", run: expireSessionCards },
];
