import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useIsOnline } from "@/hooks/useConnection";

import { useReadReceipt } from "./useThread";

/** Moves the receipt to `latestSentAt`, but only while the user can see the thread. */
export function useMarkAsRead(threadId: string, latestSentAt: number): void {
  const { api, device } = useServices();
  const receipt = useReadReceipt(threadId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isForeground, setIsForeground] = useState(true);
  // A failure needs no toast: the thread stays unread, and the next visit writes again.
  const { mutate: saveReadTime, variables: attemptedReadAt } = useMutation({
    mutationFn: (lastReadAt: number) => api.threads.updateReceipt(threadId, { lastReadAt }),
  });
  // A refused write reverts the receipt, so without attemptedReadAt it would repeat forever.
  const isUnread =
    receipt !== undefined && latestSentAt > receipt.lastReadAt && latestSentAt !== attemptedReadAt;
  const isDue = isUnread && isFocused && isForeground && isOnline;

  useEffect(() => device.appState.subscribe(setIsForeground), [device]);

  useEffect(() => {
    if (isDue) saveReadTime(latestSentAt);
  }, [isDue, latestSentAt, saveReadTime]);
}
