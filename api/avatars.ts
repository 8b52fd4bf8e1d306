import { getDownloadURL, ref } from "firebase/storage";

import { awaitRequest } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

export function createAvatarsApi({ storage }: FirebaseClients) {
  return {
    fetchAvatarUrl: (uid: string, fileId: string): Promise<string> =>
      awaitRequest(getDownloadURL(ref(storage, `avatars/${uid}/${fileId}`))),
  };
}
