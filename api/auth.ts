import { onAuthStateChanged, signOut } from "firebase/auth";

import type { Unsubscribe } from "@/types/common";

import type { FirebaseClients } from "./firebaseClients";

export function createAuthApi(firebase: FirebaseClients) {
  return {
    /** Reports the signed-in user's uid, or null. The first call follows the load of the persisted sign-in. */
    subscribeToUid: (onChange: (uid: string | null) => void): Unsubscribe =>
      onAuthStateChanged(firebase.auth, (user) => onChange(user?.uid ?? null)),

    signOut: () => signOut(firebase.auth),
  };
}
