import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { CHEER_INTERVAL_MS, type RoomMessage } from "@/types/roomMessage";

import type { ChatEntry } from "./useRoomChat";

/** `canCheer` is false until the rules accept the user's next cheer. */
export function useSendCheer(roomId: string) {
  const { api, device } = useServices();
  const { mutate, reset, isPending, isSuccess } = useAction(() => api.rooms.sendCheer(roomId));

  useEffect(() => {
    if (!isSuccess) return;
    const timeoutId = setTimeout(reset, CHEER_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isSuccess, reset]);

  return {
    canCheer: !isPending && !isSuccess,
    sendCheer() {
      device.haptics.playLightImpact();
      mutate();
    },
  };
}

/** The latest cheer that arrived after the first snapshot of `messages`, so that opening a room replays none. */
export function useNewCheer(messages: RoomMessage[] | undefined, entries: ChatEntry[]): ChatEntry | null {
  const [initialSentAt, setInitialSentAt] = useState<number | null>(null);
  if (initialSentAt === null) {
    if (messages) setInitialSentAt(Math.max(0, ...messages.map(({ sentAt }) => sentAt ?? 0)));
    return null;
  }
  return entries.filter(({ text, sentAt }) => text === null && (sentAt ?? 0) > initialSentAt).at(-1) ?? null;
}
