import { shallow } from "zustand/vanilla/shallow";

import { getPracticeStatus } from "@/domain/roomPresence";
import type { StoreContext } from "@/stores/storeContext";
import type { TimerStore } from "@/stores/timer/createTimerStore";
import type { Unsubscribe } from "@/types/common";
import { HEARTBEAT_INTERVAL_MS, type PracticeStatus } from "@/types/roomPresence";

/** Writes the user's presence now, at each change of the timer, and otherwise only as a heartbeat. */
export function publishPresence(
  { services: { api, clock, device }, practiceLog, timer }: StoreContext & { timer: TimerStore },
  roomId: string,
  onError: (error: unknown) => void,
): Unsubscribe {
  let publishedStatus: PracticeStatus | null = null;
  let heartbeatTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function getStatus(): PracticeStatus {
    const { run, setup } = timer.getState();
    const piece = practiceLog.pieces.getState().find(({ id }) => id === setup.pieceId);
    return getPracticeStatus(run, piece ?? null);
  }

  function publishStatus(): void {
    clearTimeout(heartbeatTimeoutId);
    heartbeatTimeoutId = setTimeout(publishStatus, HEARTBEAT_INTERVAL_MS);
    publishedStatus = getStatus();
    api.rooms.updatePresence(roomId, publishedStatus, clock.getNow()).catch(onError);
  }

  function publishChangedStatus(): void {
    if (!shallow(getStatus(), publishedStatus)) publishStatus();
  }

  const unsubscribes = [
    timer.subscribe(publishChangedStatus),
    practiceLog.pieces.subscribe(publishChangedStatus),
    device.appState.subscribe((isForeground) => {
      if (isForeground) publishStatus();
    }),
  ];
  publishStatus();

  return () => {
    clearTimeout(heartbeatTimeoutId);
    for (const unsubscribe of unsubscribes) unsubscribe();
  };
}
