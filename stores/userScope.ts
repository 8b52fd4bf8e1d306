import type { z } from "zod";

import { getUserStorageKey, type UserEntryName } from "@/constants/storageKeys";
import type { Services } from "@/stores/services";
import { getRetryDelayMs } from "@/domain/backoff";
import type { Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";

import { loadPersistedStore, type PersistedStore } from "./persistedStore";

interface RetryTimer {
  /** Counts a failure and schedules the retry with backoff. It has no effect after sign-out. */
  scheduleRetry(): void;
  cancelRetry(): void;
  /** Call it after a success, so that the next failure gets the shortest delay. */
  resetBackoff(): void;
}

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
  createRetryTimer(retry: () => void): RetryTimer;
  onDispose(cleanUp: () => unknown): void;
  /** True from the start of `dispose`. */
  isDisposed(): boolean;
  dispose(): Promise<void>;
}

export function createUserScope(services: Services, uid: string): UserScope {
  const cleanUps: (() => unknown)[] = [];
  let isDisposed = false;

  function createRetryTimer(retry: () => void): RetryTimer {
    let failureCount = 0;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const cancelRetry = () => clearTimeout(timeoutId);
    cleanUps.push(cancelRetry);

    return {
      scheduleRetry() {
        cancelRetry();
        failureCount += 1;
        if (!isDisposed) timeoutId = setTimeout(retry, getRetryDelayMs(failureCount));
      },
      cancelRetry,
      resetBackoff() {
        failureCount = 0;
      },
    };
  }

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
      const retryTimer = createRetryTimer(openSubscription);
      let unsubscribe: Unsubscribe | undefined;

      function openSubscription(): void {
        unsubscribe?.();
        unsubscribe = subscribe({
          onValue(value) {
            retryTimer.resetBackoff();
            observer.onValue?.(value);
          },
          onError(error) {
            retryTimer.scheduleRetry();
            observer.onError?.(error);
          },
          onDisconnect: observer.onDisconnect,
        });
      }

      openSubscription();
      cleanUps.push(() => unsubscribe?.());
    },

    createRetryTimer,
    onDispose: (cleanUp) => void cleanUps.push(cleanUp),
    isDisposed: () => isDisposed,

    async dispose() {
      isDisposed = true;
      // In reverse order, so that a feature stops before the stores that it was built on.
      for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
    },
  };
}
