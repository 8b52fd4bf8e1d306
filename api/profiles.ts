import { doc, type WriteBatch, writeBatch } from "firebase/firestore";

import { AppError, getErrorReason } from "@/types/appError";
import { checkHandleAvailabilityContract, type Profile, type ProfileInput } from "@/types/profile";
import type { Settings } from "@/types/settings";

import { callFunction } from "./callFunction";
import { awaitRequest } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

/** Writes to the own profile. Both writes reject with "handleTaken" when another user holds the handle. */
export function createProfilesApi(firebase: FirebaseClients) {
  const { firestore } = firebase;

  async function isHandleAvailable(handle: string): Promise<boolean> {
    return (await callFunction(firebase, checkHandleAvailabilityContract, { handle })).isAvailable;
  }

  async function commitProfileBatch(batch: WriteBatch, handle: string): Promise<void> {
    try {
      await awaitRequest(batch.commit());
    } catch (error) {
      // The rules give no reason for a refusal.
      if (getErrorReason(error) === "permissionDenied" && !(await isHandleAvailable(handle))) {
        throw new AppError("handleTaken", `handle ${handle} belongs to another user`, { cause: error });
      }
      throw error;
    }
  }

  return {
    isHandleAvailable,

    createProfile(uid: string, input: ProfileInput, settings: Settings): Promise<void> {
      const batch = writeBatch(firestore)
        .set(doc(firestore, "users", uid), settings)
        .set(doc(firestore, "handles", input.handle), { uid })
        .set(doc(firestore, "profiles", uid), { ...input, avatarFileId: null });
      return commitProfileBatch(batch, input.handle);
    },

    updateProfile({ id: uid, handle: previousHandle }: Profile, input: ProfileInput): Promise<void> {
      const batch = writeBatch(firestore).update(doc(firestore, "profiles", uid), input);
      if (input.handle !== previousHandle) {
        batch.set(doc(firestore, "handles", input.handle), { uid });
        batch.delete(doc(firestore, "handles", previousHandle));
      }
      return commitProfileBatch(batch, input.handle);
    },
  };
}
