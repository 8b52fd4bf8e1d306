import {
  type Assertion,
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  type Registration,
  removePasskeyContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from "@/types/passkey";

import { completeSignIn } from "./auth";
import { callFunction } from "./callFunction";
import type { FirebaseClients } from "./firebaseClients";

export function createPasskeysApi(firebase: FirebaseClients) {
  return {
    startRegistration: () => callFunction(firebase, startPasskeyRegistrationContract, null),

    finishRegistration: (challenge: string, registration: Registration) =>
      callFunction(firebase, finishPasskeyRegistrationContract, { challenge, registration }),

    startSignIn: () => callFunction(firebase, startPasskeySignInContract, null),

    finishSignIn: (challenge: string, assertion: Assertion) =>
      completeSignIn(firebase, callFunction(firebase, finishPasskeySignInContract, { challenge, assertion })),

    listPasskeys: () => callFunction(firebase, listPasskeysContract, null),

    removePasskey: (passkeyId: string) => callFunction(firebase, removePasskeyContract, { passkeyId }),
  };
}
