import { collection, query, where } from "firebase/firestore";

import { type Block, blockSchema, blockUserContract, unblockUserContract } from "@/types/block";
import type { Observer } from "@/types/observer";

import { callFunction } from "./callFunction";
import { subscribeToQuery } from "./documents";
import type { FirebaseClients } from "./firebaseClients";

export function createBlocksApi(firebase: FirebaseClients) {
  return {
    subscribeToBlocks: (blockerId: string, observer: Observer<Block[]>) =>
      subscribeToQuery(
        query(collection(firebase.firestore, "blocks"), where("blockerId", "==", blockerId)),
        blockSchema,
        observer,
      ),

    blockUser: (userId: string) => callFunction(firebase, blockUserContract, { userId }),
    unblockUser: (userId: string) => callFunction(firebase, unblockUserContract, { userId }),
  };
}
