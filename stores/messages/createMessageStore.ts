import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { createDerivedStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import { type OutboxEntry, type UnsentMessage, unsentMessageSchema } from "@/types/message";

/**
 * The outbox. A message stays on disk until the server has it, and counts as failed whenever no attempt is
 * running, as after a restart. Only the user retries it, because it may be out of date by then.
 */
export async function createMessageStore({ services: { api, device }, loadStore }: StoreContext) {
  const unsentMessages = await loadStore("outbox", z.array(unsentMessageSchema), []);
  const sendingIds = createStore<string[]>(() => []);

  function setIsSending(messageId: string, isSending: boolean): void {
    sendingIds.setState(
      (ids) => (isSending ? [...ids, messageId] : ids.filter((id) => id !== messageId)),
      true,
    );
  }

  function removeMessages(isRemoved: (message: UnsentMessage) => boolean): Promise<void> {
    return unsentMessages.update((messages) =>
      messages.some(isRemoved) ? messages.filter((message) => !isRemoved(message)) : messages,
    );
  }

  async function attemptSend(message: UnsentMessage): Promise<void> {
    try {
      await api.threads.sendMessage(message);
      await removeMessages(({ id }) => id === message.id);
    } catch {
      // The message stays in the outbox, where the thread shows it as failed.
    } finally {
      setIsSending(message.id, false);
    }
  }

  return {
    /** Oldest first, for all threads. */
    outbox: createDerivedStore<OutboxEntry[]>([unsentMessages, sendingIds], () =>
      unsentMessages.getState().map((message) => ({
        ...message,
        status: sendingIds.getState().includes(message.id) ? "sending" : "failed",
      })),
    ),

    /** Resolves once the message is on disk, without waiting for the network. */
    async sendMessage(threadId: string, text: string): Promise<void> {
      const message = { id: device.createId(), threadId, text };
      setIsSending(message.id, true);
      await unsentMessages.update((messages) => [...messages, message]);
      void attemptSend(message);
    },

    retryMessage(messageId: string): void {
      const message = unsentMessages.getState().find(({ id }) => id === messageId);
      if (message === undefined || sendingIds.getState().includes(messageId)) return;
      setIsSending(messageId, true);
      void attemptSend(message);
    },

    removeMessages,
  };
}
