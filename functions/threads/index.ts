import { secondsInDay, secondsInHour } from "date-fns/constants";
import { onDocumentCreated } from "firebase-functions/v2/firestore";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { RateLimit } from "@/functions/shared/rateLimit";
import { blockSchema } from "@/types/block";
import {
  createGroupContract,
  leaveGroupContract,
  openDirectThreadContract,
  renameGroupContract,
} from "@/types/thread";

import { deliverMessage } from "./deliverMessage";
import { closeDirectThread, openDirectThread } from "./directThreads";
import { createGroup, leaveGroup, renameGroup } from "./groups";

const NEW_GROUP_RATE_LIMIT: RateLimit = { maxCount: 20, windowSec: secondsInDay };
const THREAD_RATE_LIMIT: RateLimit = { maxCount: 300, windowSec: secondsInHour };

export function createThreadFunctions(dependencies: FunctionDependencies) {
  return {
    openDirectThread: createCallable(
      dependencies,
      openDirectThreadContract,
      THREAD_RATE_LIMIT,
      (_, caller, { userId }) => openDirectThread(dependencies, caller.id, userId),
    ),
    createGroup: createCallable(dependencies, createGroupContract, NEW_GROUP_RATE_LIMIT, (_, caller, input) =>
      createGroup(dependencies, caller.id, input),
    ),
    renameGroup: createCallable(dependencies, renameGroupContract, THREAD_RATE_LIMIT, (_, caller, input) =>
      renameGroup(dependencies, caller.id, input),
    ),
    leaveGroup: createCallable(
      dependencies,
      leaveGroupContract,
      THREAD_RATE_LIMIT,
      (_, caller, { threadId }) => leaveGroup(dependencies, caller.id, threadId),
    ),

    deliverMessage: onDocumentCreated(
      { document: "threads/{threadId}/messages/{messageId}", retry: true },
      ({ params }) => deliverMessage(dependencies, params.threadId, params.messageId),
    ),

    closeDirectThreadOnBlock: onDocumentCreated(
      { document: "blocks/{blockId}", retry: true },
      async ({ data }) => {
        const block = parseOptionalDocument(data, blockSchema);
        if (block !== null) await closeDirectThread(dependencies, block.blockerId, block.blockedId);
      },
    ),
  };
}
