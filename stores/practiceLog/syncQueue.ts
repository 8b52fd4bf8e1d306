import { z } from "zod";

import { type ErrorReason, getErrorReason } from "@/types/appError";
import { type PendingWrite, pendingWriteSchema } from "@/types/pendingWrite";
import type { ConnectionState } from "@/stores/connectionStore";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { UserScope } from "@/stores/userScope";

const syncQueueStateSchema = z.object({
  /** Oldest first, with at most one write for each document. */
  pendingWrites: z.array(pendingWriteSchema),
  /** Writes that the server refused. They stay until the user retries or discards them. */
  refusedWrites: z.array(pendingWriteSchema),
});
export type SyncQueueState = z.infer<typeof syncQueueStateSchema>;

/** Any other failure, such as a timeout, an expired token or a suspended account, is retried. */
const REFUSAL_REASONS: ErrorReason[] = ["permissionDenied", "invalidInput"];

export interface SyncQueue extends ReadonlyStore<SyncQueueState> {
  /** Resolves once `write` is on disk, without waiting for the network. It also retries a refused write. */
  enqueueWrite(write: PendingWrite): Promise<void>;
  discardRefusedWrite(write: PendingWrite): Promise<void>;
}

function omitWritesToDocument(writes: PendingWrite[], { collection, id }: PendingWrite): PendingWrite[] {
  return writes.filter((write) => write.collection !== collection || write.id !== id);
}

/** `onAcknowledged` runs for each write that the server accepts, before that write leaves the queue. */
export async function createSyncQueue(
  { services, uid, loadStore, createRetryTimer, isDisposed, onDispose }: UserScope,
  connection: ReadonlyStore<ConnectionState>,
  onAcknowledged: (write: PendingWrite) => Promise<void>,
): Promise<SyncQueue> {
  const store = await loadStore("syncQueue", syncQueueStateSchema, { pendingWrites: [], refusedWrites: [] });
  let isFlushing = false;
  const retryTimer = createRetryTimer(() => void flushQueue());

  function getNextWrite(): PendingWrite | undefined {
    const { isOnline, isAccountInactive } = connection.getState();
    return isOnline && !isAccountInactive && !isDisposed() ? store.getState().pendingWrites[0] : undefined;
  }

  function dequeueWrite(write: PendingWrite, { isRefused }: { isRefused: boolean }): Promise<void> {
    return store.update((state) => {
      // A newer write to the same document may have replaced this one during the request.
      if (!state.pendingWrites.includes(write)) return state;
      return {
        pendingWrites: omitWritesToDocument(state.pendingWrites, write),
        refusedWrites: isRefused ? [...state.refusedWrites, write] : state.refusedWrites,
      };
    });
  }

  async function replayWrite(write: PendingWrite): Promise<void> {
    try {
      await services.api.userData.commitWrite(uid, write);
    } catch (error) {
      if (!REFUSAL_REASONS.includes(getErrorReason(error))) throw error;
      return dequeueWrite(write, { isRefused: true });
    }
    await onAcknowledged(write);
    await dequeueWrite(write, { isRefused: false });
  }

  async function flushQueue(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    retryTimer.cancelRetry();
    try {
      for (let write = getNextWrite(); write !== undefined; write = getNextWrite()) {
        await replayWrite(write);
        retryTimer.resetBackoff();
      }
    } catch {
      // The write is still the first in the queue, so the retry loses nothing.
      retryTimer.scheduleRetry();
    } finally {
      isFlushing = false;
    }
  }

  onDispose(connection.subscribe(() => void flushQueue()));
  void flushQueue();

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,

    async enqueueWrite(write) {
      await store.update(({ pendingWrites, refusedWrites }) => ({
        pendingWrites: [...omitWritesToDocument(pendingWrites, write), write],
        refusedWrites: omitWritesToDocument(refusedWrites, write),
      }));
      void flushQueue();
    },

    discardRefusedWrite: (write) =>
      store.update((state) => ({
        ...state,
        refusedWrites: omitWritesToDocument(state.refusedWrites, write),
      })),
  };
}
