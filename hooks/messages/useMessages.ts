import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import type { MessageWindow } from "@/api/threads";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { listMessageRows } from "@/domain/messageRows";
import { useSettings } from "@/hooks/usePracticeLog";
import { useWindowSubscription } from "@/hooks/useWindowSubscription";
import type { UnsentMessage } from "@/types/message";
import type { Observer } from "@/types/observer";
import { logRejection } from "@/utils/logRejection";

import { useMarkAsRead } from "./useMarkAsRead";
import { useMessageFilter } from "./useMessageFilter";

const MESSAGE_PAGE_SIZE = 40;

/** The rows of an open thread, oldest first, with the unsent messages last. Showing them marks them as read. */
export function useMessages(threadId: string) {
  const { api } = useServices();
  const { uid, messages: messageStore } = useStores();
  const { timeZone } = useSettings();
  const outbox = useStore(messageStore.outbox);
  const isHiddenMessage = useMessageFilter();
  const { data, ...subscription } = useWindowSubscription(
    useCallback(
      (maxCount: number, observer: Observer<MessageWindow>) =>
        api.threads.subscribeToMessages(threadId, maxCount, observer),
      [api, threadId],
    ),
    MESSAGE_PAGE_SIZE,
  );
  const messages = data?.messages;

  useMarkAsRead(threadId, messages?.filter(({ senderId }) => senderId !== uid).at(-1)?.sentAt ?? 0);

  // A send can commit after its timeout, or just before the app is killed.
  useEffect(() => {
    const isCommitted = (unsent: UnsentMessage) => messages?.some(({ id }) => id === unsent.id) ?? false;
    logRejection(messageStore.removeMessages(isCommitted), "removing committed messages from the outbox");
  }, [messageStore, messages]);

  const rows = useMemo(
    () =>
      messages &&
      listMessageRows(
        messages.filter((message) => !isHiddenMessage(threadId, message)),
        outbox.filter((entry) => entry.threadId === threadId),
        timeZone,
      ),
    [isHiddenMessage, messages, outbox, threadId, timeZone],
  );

  return { ...subscription, rows, hasEarlierMessages: data?.hasEarlierMessages ?? false };
}
