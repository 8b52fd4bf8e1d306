import { onAuthStateChanged, signInWithCustomToken, signOut } from "firebase/auth";

import type { Unsubscribe } from "@/types/common";
import { requestSignInCodeContract, type SignInResult, verifySignInCodeContract } from "@/types/signIn";

import { callFunction } from "./callFunction";
import { awaitRequest } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

/** Exchanges a verified sign-in for a Firebase session. One timeout covers both requests. */
export async function completeSignIn(
  firebase: FirebaseClients,
  verification: Promise<SignInResult>,
): Promise<void> {
  await awaitRequest(
    verification.then(({ customToken }) => signInWithCustomToken(firebase.auth, customToken)),
  );
}

export function createAuthApi(firebase: FirebaseClients) {
  return {
    /** Reports the signed-in user's uid, or null. The first call follows the load of the persisted sign-in. */
    subscribeToUid: (onChange: (uid: string | null) => void): Unsubscribe =>
      onAuthStateChanged(firebase.auth, (user) => onChange(user?.uid ?? null)),

    async requestSignInCode(email: string): Promise<void> {
      await callFunction(firebase, requestSignInCodeContract, { email });
    },

    signInWithCode: (email: string, code: string) =>
      completeSignIn(firebase, callFunction(firebase, verifySignInCodeContract, { email, code })),

    signOut: () => signOut(firebase.auth),
  };
}
