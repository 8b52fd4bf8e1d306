import { useMutation } from "@tanstack/react-query";
import { useCallback, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useIsReported } from "@/hooks/reports/useIsReported";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { useProfiles } from "@/hooks/useProfile";
import { useSubscription } from "@/hooks/useSubscription";
import type { Observer } from "@/types/observer";
import type { Room } from "@/types/room";
import type { OutgoingRoomMessage, RoomMessage } from "@/types/roomMessage";
import { getFirstName } from "@/utils/labels";

export interface ChatEntry extends RoomMessage {
  authorName: string;
  isOwn: boolean;
  hasFailed: boolean;
}

/** The chat in server order, then the user's failed messages. It listens only while `room` is not null. */
export function useRoomChat(roomId: string, room: Room | null, maxCount: number) {
  const { api } = useServices();
  const { uid } = useStores();
  const hiddenUserIds = useHiddenUserIds();
  const isReported = useIsReported();
  const [failedMessages, setFailedMessages] = useState<OutgoingRoomMessage[]>([]);
  const isAdmitted = room !== null;
  const subscription = useSubscription(
    useCallback(
      (observer: Observer<RoomMessage[]>) =>
        isAdmitted ? api.rooms.subscribeToMessages(roomId, maxCount, observer) : () => undefined,
      [api, isAdmitted, maxCount, roomId],
    ),
  );
  const send = useMutation({
    mutationFn: (message: OutgoingRoomMessage) => api.rooms.sendMessage(roomId, message),
    onMutate: (message) => setFailedMessages((messages) => messages.filter(({ id }) => id !== message.id)),
    onError: (_error, message) => setFailedMessages((messages) => [...messages, message]),
  });

  // A write that timed out stays pending in the snapshot, and can still commit.
  const snapshotMessages = subscription.data ?? [];
  const unsentMessages = failedMessages.filter(
    ({ id }) => !snapshotMessages.some((message) => message.id === id && message.sentAt !== null),
  );
  const unsentIds = unsentMessages.map(({ id }) => id);
  const messages: RoomMessage[] = [
    ...snapshotMessages.filter(({ id }) => !unsentIds.includes(id)),
    ...unsentMessages.map((message) => ({ ...message, authorId: uid, sentAt: null })),
  ].filter(
    ({ id, authorId }) =>
      !hiddenUserIds.includes(authorId) && !isReported({ type: "roomMessage", id, parentId: roomId }),
  );

  const departedIds = messages
    .map(({ authorId }) => authorId)
    .filter((id) => !room?.participantIds.includes(id));
  const authors = [...(room?.participants ?? []), ...useProfiles([...new Set(departedIds)])];

  // A suspended or deleted author has no visible profile, which hides their messages.
  const entries = messages.flatMap((message): ChatEntry[] => {
    const author = authors.find(({ id }) => id === message.authorId);
    if (author === undefined) return [];
    const isOwn = author.id === uid;
    const authorName = isOwn ? "You" : getFirstName(author.displayName);
    return [{ ...message, authorName, isOwn, hasFailed: unsentIds.includes(message.id) }];
  });

  return { subscription, entries, sendMessage: send.mutate };
}
