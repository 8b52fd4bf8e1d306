import { secondsInHour } from "date-fns/constants";
import { onDocumentUpdated } from "firebase-functions/v2/firestore";

import { fetchAccount } from "@/functions/shared/accounts";
import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";
import type { RateLimit } from "@/functions/shared/rateLimit";
import {
  closeRoomContract,
  createRoomContract,
  joinRoomContract,
  leaveRoomContract,
  listRoomsContract,
  rejoinRoomContract,
  removeRoomParticipantContract,
  renameRoomContract,
} from "@/types/room";

import { closeHostedRoom, removeRoomParticipant, renameRoom } from "./hostActions";
import { listRooms } from "./listRooms";
import { createRoom, joinRoom, leaveRoom, rejoinRoom } from "./membership";
import { closeEmptyRooms, deleteClosedRooms, removeStalePresence, withdrawFromRooms } from "./roomCleanup";

const CREATE_RATE_LIMIT: RateLimit = { maxCount: 10, windowSec: secondsInHour };
const CHANGE_RATE_LIMIT: RateLimit = { maxCount: 120, windowSec: secondsInHour };
const LIST_RATE_LIMIT: RateLimit = { maxCount: 1200, windowSec: secondsInHour };

export function createRoomFunctions(dependencies: FunctionDependencies) {
  return {
    listRooms: createCallable(dependencies, listRoomsContract, LIST_RATE_LIMIT, listRooms),
    createRoom: createCallable(dependencies, createRoomContract, CREATE_RATE_LIMIT, createRoom),
    joinRoom: createCallable(dependencies, joinRoomContract, CHANGE_RATE_LIMIT, joinRoom),
    rejoinRoom: createCallable(dependencies, rejoinRoomContract, CHANGE_RATE_LIMIT, rejoinRoom),
    leaveRoom: createCallable(dependencies, leaveRoomContract, CHANGE_RATE_LIMIT, leaveRoom),
    renameRoom: createCallable(dependencies, renameRoomContract, CHANGE_RATE_LIMIT, renameRoom),
    closeRoom: createCallable(dependencies, closeRoomContract, CHANGE_RATE_LIMIT, closeHostedRoom),
    removeRoomParticipant: createCallable(
      dependencies,
      removeRoomParticipantContract,
      CHANGE_RATE_LIMIT,
      removeRoomParticipant,
    ),

    leaveRoomsOnAccountDeactivation: onDocumentUpdated(
      { document: "accounts/{uid}", retry: true },
      async ({ data, params }) => {
        if (data?.after.get("status") === "active") return;
        // The event can arrive after a moderator has restored the account.
        const account = await fetchAccount(dependencies.firestore, params.uid);
        if (account?.status !== "active") await withdrawFromRooms(dependencies, params.uid);
      },
    ),
  };
}

export const ROOM_JOBS: Job[] = [
  { name: "removeStalePresence", schedule: "every 1 minutes", run: removeStalePresence },
  { name: "closeEmptyRooms", schedule: "every 1 minutes", run: closeEmptyRooms },
  { name: "deleteClosedRooms", schedule: "every 60 minutes", run: deleteClosedRooms },
];
