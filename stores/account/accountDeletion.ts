import { createStore } from "zustand/vanilla";

import { getUserKeyPrefix } from "@/constants/storageKeys";
import { removeStorageEntries } from "@/stores/persistedStore";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { Services } from "@/stores/services";
import type { StoreContext } from "@/stores/storeContext";
import { logRejection } from "@/utils/logRejection";

/** Deletes the account and signs out. The auth store then sees `isDeleted` and calls `deleteLocalUserData`. */
export function createAccountDeletion({ services: { api }, connection, onDispose }: StoreContext) {
  const isDeleted = createStore(() => false);
  const readonlyIsDeleted: ReadonlyStore<boolean> = isDeleted;
  let isRequested = false;

  async function completeDeletion(): Promise<void> {
    if (isDeleted.getState()) return;
    isDeleted.setState(true, true);
    await api.auth.signOut();
  }

  // The account listener also confirms the deletion: it can precede the response, and the response can be lost.
  onDispose(
    connection.subscribe(({ isAccountInactive }) => {
      if (isRequested && isAccountInactive) logRejection(completeDeletion(), "completeDeletion");
    }),
  );

  return {
    isDeleted: readonlyIsDeleted,

    async deleteAccount(): Promise<void> {
      isRequested = true;
      try {
        await api.accountData.deleteAccount();
      } catch (error) {
        if (!isDeleted.getState()) throw error;
      }
      await completeDeletion();
    },
  };
}

/** Call it after the user's stores are disposed of, which cancels the reminders and ends their writes. */
export async function deleteLocalUserData({ device }: Services, uid: string): Promise<void> {
  await Promise.all([
    removeStorageEntries(device.storage, getUserKeyPrefix(uid)),
    device.recording.files.deleteUserFiles(uid),
    device.sharing.deleteSharedFiles(),
  ]);
}
