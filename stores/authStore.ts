import { createStore } from "zustand/vanilla";

import { getCacheKeyPrefix } from "@/constants/storageKeys";
import type { Services } from "@/stores/services";
import { createSerialExecutor } from "@/utils/serialExecutor";

import { deleteLocalUserData } from "./account/accountDeletion";
import { createStores, type Stores } from "./createStores";
import { removeStorageEntries } from "./persistedStore";
import type { ReadonlyStore } from "./readonlyStore";

export type AuthState =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "signedOut" }
  | { status: "signedIn"; stores: Stores };

/** Follows Firebase's sign-in state: it creates a user's stores at sign-in and disposes of them at sign-out. */
export function createAuthStore(services: Services): ReadonlyStore<AuthState> {
  const store = createStore<AuthState>(() => ({ status: "loading" }));

  async function switchUser(uid: string | null): Promise<void> {
    const previous = store.getState();
    if (previous.status === "signedIn") {
      store.setState({ status: "loading" }, true);
      const { uid: previousUid, accountDeletion, dispose } = previous.stores;
      await dispose();
      if (accountDeletion.isDeleted.getState()) await deleteLocalUserData(services, previousUid);
      else await removeStorageEntries(services.device.storage, getCacheKeyPrefix(previousUid));
    }
    store.setState(
      uid === null
        ? { status: "signedOut" }
        : { status: "signedIn", stores: await createStores(services, uid) },
      true,
    );
  }

  // One switch runs at a time, so two users' stores never exist together.
  const runSerially = createSerialExecutor();
  services.api.auth.subscribeToUid((uid) => {
    runSerially(() => switchUser(uid)).catch((error: unknown) =>
      store.setState({ status: "failed", error }, true),
    );
  });

  return store;
}
