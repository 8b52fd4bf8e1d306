import { secondsInDay, secondsInHour } from "date-fns/constants";
import { onDocumentUpdated } from "firebase-functions/v2/firestore";

import { applyAccept, applyCancel, applyDecline, applyRemove, type BuddyTransition } from "@/domain/buddies";
import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";
import type { RateLimit } from "@/functions/shared/rateLimit";
import {
  acceptBuddyRequestContract,
  cancelBuddyRequestContract,
  declineBuddyRequestContract,
  MAX_BUDDY_REQUESTS_PER_DAY,
  removeBuddyContract,
  requestBuddyContract,
} from "@/types/buddy";

import { copyProfileToBuddyLists, expireBuddyRequests, removeAllBuddies } from "./buddyMaintenance";
import { changeBuddy, requestBuddy } from "./changeBuddy";

const REQUEST_RATE_LIMIT: RateLimit = {
  maxCount: MAX_BUDDY_REQUESTS_PER_DAY,
  windowSec: secondsInDay,
  reason: "buddyRequestLimitReached",
};
const CHANGE_RATE_LIMIT: RateLimit = { maxCount: 300, windowSec: secondsInHour };

export function createBuddyFunctions(dependencies: FunctionDependencies) {
  function createTransitionCallable(contract: typeof removeBuddyContract, transition: BuddyTransition) {
    return createCallable(dependencies, contract, CHANGE_RATE_LIMIT, async (_, caller, { userId }) => {
      await changeBuddy(dependencies, caller.id, userId, transition);
    });
  }

  return {
    requestBuddy: createCallable(dependencies, requestBuddyContract, REQUEST_RATE_LIMIT, requestBuddy),
    cancelBuddyRequest: createTransitionCallable(cancelBuddyRequestContract, applyCancel),
    acceptBuddyRequest: createTransitionCallable(acceptBuddyRequestContract, applyAccept),
    declineBuddyRequest: createTransitionCallable(declineBuddyRequestContract, applyDecline),
    removeBuddy: createTransitionCallable(removeBuddyContract, applyRemove),

    updateBuddyListsOnProfileChange: onDocumentUpdated(
      { document: "profiles/{uid}", retry: true },
      ({ params }) => copyProfileToBuddyLists(dependencies, params.uid),
    ),

    removeBuddiesOnAccountDeletion: onDocumentUpdated(
      { document: "accounts/{uid}", retry: true },
      async ({ data, params }) => {
        if (data?.before.get("status") === "deleted" || data?.after.get("status") !== "deleted") return;
        await removeAllBuddies(dependencies, params.uid);
      },
    ),
  };
}

export const BUDDY_JOBS: Job[] = [
  { name: "expireBuddyRequests", schedule: "every 60 minutes", run: expireBuddyRequests },
];
