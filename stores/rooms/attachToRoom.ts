import type { StoreContext } from "@/stores/storeContext";
import type { TimerStore } from "@/stores/timer/createTimerStore";
import { AppError } from "@/types/appError";
import type { Unsubscribe } from "@/types/common";
import type { Room } from "@/types/room";

import { publishPresence } from "./publishPresence";

interface RoomObserver {
  onRoom(room: Room): void;
  /** The listener or a presence write failed. It is not called after the returned function. */
  onError(error: unknown): void;
}

/** Follows the room and, once the server has confirmed the membership, publishes the user's presence. */
export function attachToRoom(
  context: StoreContext & { timer: TimerStore },
  roomId: string,
  observer: RoomObserver,
): Unsubscribe {
  let stopPublishing: Unsubscribe | undefined;
  let isAttached = true;

  function reportError(error: unknown): void {
    if (isAttached) observer.onError(error);
  }

  const unsubscribe = context.services.api.rooms.subscribeToRoom(roomId, {
    onValue(room) {
      if (room === null) return reportError(new AppError("notFound", `roomId ${roomId} does not exist`));
      stopPublishing ??= publishPresence(context, roomId, reportError);
      observer.onRoom(room);
    },
    onError: reportError,
  });

  return () => {
    isAttached = false;
    unsubscribe();
    stopPublishing?.();
  };
}
