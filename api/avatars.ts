import { doc, updateDoc } from "firebase/firestore";
import { deleteObject, getDownloadURL, ref, uploadBytes } from "firebase/storage";

import type { Profile } from "@/types/profile";

import { awaitRequest } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

const UPLOAD_TIMEOUT_MS = 30_000;

// A new photo gets a new file id, so a file's content never changes.
const AVATAR_METADATA = { contentType: "image/jpeg", cacheControl: "private, max-age=31536000, immutable" };

export function createAvatarsApi({ firestore, storage }: FirebaseClients) {
  function getAvatarReference(uid: string, fileId: string) {
    return ref(storage, `avatars/${uid}/${fileId}`);
  }

  async function deleteUnusedFile(uid: string, fileId: string): Promise<void> {
    try {
      await awaitRequest(deleteObject(getAvatarReference(uid, fileId)));
    } catch (error) {
      // The profile has already changed, so this is no failure for the user. Account deletion removes the file.
      console.warn(`deleting avatar fileId ${fileId} failed`, error);
    }
  }

  return {
    fetchAvatarUrl: (uid: string, fileId: string): Promise<string> =>
      awaitRequest(getDownloadURL(getAvatarReference(uid, fileId))),

    /** A null `avatar` removes the photo. The order of the steps keeps the profile on a file that exists. */
    async replaceAvatar(
      { id: uid, avatarFileId: previousFileId }: Pick<Profile, "id" | "avatarFileId">,
      avatar: { fileId: string; image: Blob } | null,
    ): Promise<void> {
      if (avatar !== null) {
        const upload = uploadBytes(getAvatarReference(uid, avatar.fileId), avatar.image, AVATAR_METADATA);
        await awaitRequest(upload, UPLOAD_TIMEOUT_MS);
      }
      await awaitRequest(
        updateDoc(doc(firestore, "profiles", uid), { avatarFileId: avatar?.fileId ?? null }),
      );
      if (previousFileId !== null) await deleteUnusedFile(uid, previousFileId);
    },
  };
}
