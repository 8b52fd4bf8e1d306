import type { z } from "zod";

import { getUserStorageKey, type UserEntryName } from "@/constants/storageKeys";
import type { Services } from "@/stores/services";
import { getRetryDelayMs } from "@/domain/backoff";
import type { Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";

import { loadPersistedStore, type PersistedStore } from "./persistedStore";

/** The resources of one sign-in. Whatever is loaded or started through it ends at sign-out. */
export interface UserScope {
  services: Services;
  uid: string;
  loadStore<State>(
    name: UserEntryName,
    schema: z.ZodType<State>,
    initialState: State,
  ): Promise<PersistedStore<State>>;
  /** Keeps a subscription open. After an error it subscribes again, with backoff. */
  keepSubscribed<Value>(
    subscribe: (observer: Observer<Value>) => Unsubscribe,
    observer: Partial<Observer<Value>>,
  ): void;
  onDispose(cleanUp: () => unknown): void;
  dispose(): Promise<void>;
}

export function createUserScope(services: Services, uid: string): UserScope {
  const cleanUps: (() => unknown)[] = [];

  return {
    services,
    uid,

    async loadStore(name, schema, initialState) {
      const store = await loadPersistedStore(
        services.device.storage,
        getUserStorageKey(uid, name),
        schema,
        initialState,
      );
      cleanUps.push(store.close);
      return store;
    },

    keepSubscribed(subscribe, observer) {
      let failureCount = 0;
      let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
      let unsubscribe: Unsubscribe | undefined;

      function openSubscription(): void {
        unsubscribe?.();
        unsubscribe = subscribe({
          onValue(value) {
            failureCount = 0;
            observer.onValue?.(value);
          },
          onError(error) {
            failureCount += 1;
            clearTimeout(retryTimeoutId);
            retryTimeoutId = setTimeout(openSubscription, getRetryDelayMs(failureCount));
            observer.onError?.(error);
          },
          onDisconnect: observer.onDisconnect,
        });
      }

      openSubscription();
      cleanUps.push(() => {
        clearTimeout(retryTimeoutId);
        unsubscribe?.();
      });
    },

    onDispose: (cleanUp) => void cleanUps.push(cleanUp),

    async dispose() {
      // In reverse order, so that a feature stops before the stores that it was built on.
      for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
    },
  };
}
