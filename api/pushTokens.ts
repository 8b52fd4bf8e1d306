import { registerPushTokenContract, unregisterPushTokenContract } from "@/types/notification";

import { callFunction } from "./callFunction";
import type { FirebaseClients } from "./firebaseClients";

export function createPushTokensApi(firebase: FirebaseClients) {
  return {
    registerToken: (token: string) => callFunction(firebase, registerPushTokenContract, { token }),
    unregisterToken: (token: string) => callFunction(firebase, unregisterPushTokenContract, { token }),
  };
}
