import { doc } from "firebase/firestore";

import {
  acceptBuddyRequestContract,
  type BuddyList,
  buddyListSchema,
  cancelBuddyRequestContract,
  declineBuddyRequestContract,
  removeBuddyContract,
  requestBuddyContract,
} from "@/types/buddy";
import type { Observer } from "@/types/observer";

import { callFunction } from "./callFunction";
import { subscribeToDocument } from "./documents";
import type { FirebaseClients } from "./firebaseClients";

/** `userId` is the other user. */
export function createBuddiesApi(firebase: FirebaseClients) {
  return {
    /** Null until the user's first request. */
    subscribeToBuddyList: (uid: string, observer: Observer<BuddyList | null>) =>
      subscribeToDocument(doc(firebase.firestore, "buddyLists", uid), buddyListSchema, observer),

    requestBuddy: (userId: string) => callFunction(firebase, requestBuddyContract, { userId }),
    cancelRequest: (userId: string) => callFunction(firebase, cancelBuddyRequestContract, { userId }),
    acceptRequest: (userId: string) => callFunction(firebase, acceptBuddyRequestContract, { userId }),
    declineRequest: (userId: string) => callFunction(firebase, declineBuddyRequestContract, { userId }),
    removeBuddy: (userId: string) => callFunction(firebase, removeBuddyContract, { userId }),
  };
}
