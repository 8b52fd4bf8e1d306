import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import type { Participant } from "@/types/room";

import { useJoinedRoom } from "./useRoom";

/** Asks first when the user is in another room. The result is false when the user cancels. */
export function useJoinRoom() {
  const { room } = useStores();
  const joinedRoom = useJoinedRoom();
  const confirm = useConfirm();

  return useAction(async (roomId: string) => {
    const isConfirmed =
      joinedRoom === null ||
      (await confirm({
        title: "Switch rooms?",
        message: `You’ll leave ${joinedRoom.name}.`,
        confirmLabel: "Switch",
      }));
    if (isConfirmed) await room.joinRoom(roomId);
    return isConfirmed;
  });
}

export function useLeaveRoom() {
  return useAction(useStores().room.leaveRoom);
}

/** Asks first. */
export function useCloseRoom(roomId: string) {
  const { room } = useStores();
  const confirm = useConfirm();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: "Close this room?",
      message: "It ends for everyone, and its chat is deleted. Timers keep running.",
      confirmLabel: "Close room",
      isDestructive: true,
    });
    if (isConfirmed) await room.closeRoom(roomId);
  });
}

/** Asks first. */
export function useRemoveParticipant(roomId: string) {
  const { api } = useServices();
  const confirm = useConfirm();

  return useAction(async ({ id, displayName }: Participant) => {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: "They won’t be able to come back to this room.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await api.rooms.removeParticipant(roomId, id);
  });
}
