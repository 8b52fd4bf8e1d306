import { doc } from "firebase/firestore";

import { type Profile, profileSchema } from "@/types/profile";

import { fetchVisibleDocument } from "./documents";
import type { FirebaseClients } from "./firebaseClients";

/** What a user can see of other users. */
export function createMusiciansApi({ firestore }: FirebaseClients) {
  return {
    /** Null for a user who is blocked, suspended or deleted. */
    fetchProfile: (uid: string): Promise<Profile | null> =>
      fetchVisibleDocument(doc(firestore, "profiles", uid), profileSchema),
  };
}
