import { usePathname } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import type { RoomState } from "@/stores/rooms/createRoomStore";
import type { RoomReference } from "@/types/room";
import { formatRoomExit } from "@/utils/formatRoom";

export function useRoomState(): RoomState {
  return useStore(useStores().room);
}

/** The room that the user is in, with its current name. */
export function useJoinedRoom(): RoomReference | null {
  return useStore(useStores().room, (state) => state.joinedRoom && (state.room ?? state.joinedRoom));
}

/** Announces a removal or a closure on every screen but the room's own, which shows it in place. */
export function useRoomExitToast(): void {
  const { room } = useStores();
  const showToast = useToast();
  const pathname = usePathname();

  useEffect(
    () =>
      room.subscribe(({ exit }, previous) => {
        if (exit === null || exit === previous.exit || pathname === `/rooms/${exit.room.id}`) return;
        showToast(formatRoomExit(exit.room.name, exit.reason));
      }),
    [pathname, room, showToast],
  );
}
