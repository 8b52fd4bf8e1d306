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
  // A failure needs no toast: the thread stays unread, and the next visit or reconnect writes again.
  const { mutate: saveReadTime } = useMutation({
    mutationFn: (lastReadAt: number) => api.threads.updateReceipt(threadId, { lastReadAt }),
  });
  const isDue =
    isFocused && isForeground && isOnline && receipt !== undefined && latestSentAt > receipt.lastReadAt;

  useEffect(() => device.appState.subscribe(setIsForeground), [device]);

  useEffect(() => {
    if (isDue) saveReadTime(latestSentAt);
  }, [isDue, latestSentAt, saveReadTime]);
}
