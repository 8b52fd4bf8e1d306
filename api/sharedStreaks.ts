import { collection, query, where } from "firebase/firestore";

import type { Observer } from "@/types/observer";
import {
  acceptSharedStreakContract,
  endSharedStreakContract,
  type SharedStreak,
  sharedStreakSchema,
  startSharedStreakContract,
} from "@/types/sharedStreak";

import { callFunction } from "./callFunction";
import { subscribeToQuery } from "./documents";
import type { FirebaseClients } from "./firebaseClients";

/** `userId` is the other user. */
export function createSharedStreaksApi(firebase: FirebaseClients) {
  return {
    /** The streaks and invitations of `uid` that have not ended. */
    subscribeToSharedStreaks: (uid: string, observer: Observer<SharedStreak[]>) =>
      subscribeToQuery(
        query(
          collection(firebase.firestore, "sharedStreaks"),
          where("userIds", "array-contains", uid),
          where("status", "in", ["pending", "active", "broken"]),
        ),
        sharedStreakSchema,
        observer,
      ),

    startSharedStreak: (userId: string) => callFunction(firebase, startSharedStreakContract, { userId }),
    acceptSharedStreak: (userId: string) => callFunction(firebase, acceptSharedStreakContract, { userId }),
    endSharedStreak: (userId: string) => callFunction(firebase, endSharedStreakContract, { userId }),
  };
}
