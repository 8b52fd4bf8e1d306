import { createStore } from "zustand/vanilla";

import { getRetryDelayMs } from "@/domain/backoff";
import { createDerivedStore, type ReadonlyStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import type { TimerStore } from "@/stores/timer/createTimerStore";
import { type ErrorReason, getErrorReason } from "@/types/appError";
import type { Unsubscribe } from "@/types/common";
import { type Room, type RoomInput, type RoomReference, storedRoomStateSchema } from "@/types/room";
import { createSerialExecutor } from "@/utils/serialExecutor";

import { attachToRoom } from "./attachToRoom";

/** The listener and the presence write fail with these once the server has taken the user out of the room. */
const MEMBERSHIP_LOST_REASONS: ErrorReason[] = ["permissionDenied", "notFound"];
/** A rejoin that fails with any other reason is retried. */
const EXIT_REASONS: ErrorReason[] = [
  "roomClosed",
  "removedFromRoom",
  "roomFull",
  "buddiesOnlyRoom",
  "notFound",
];

/** A membership that ended without an action on this phone. */
export interface RoomExit {
  room: RoomReference;
  reason: ErrorReason;
}

interface LiveState {
  /** Null until the server has confirmed the membership. Offline, it keeps its last value. */
  room: Room | null;
  /** The latest request for the joined room failed, and a retry is scheduled. */
  hasError: boolean;
  exit: RoomExit | null;
}

export type RoomState = LiveState & { joinedRoom: RoomReference | null };

export interface RoomStore extends ReadonlyStore<RoomState> {
  createRoom(roomId: string, input: RoomInput): Promise<void>;
  joinRoom(roomId: string): Promise<void>;
  /** Takes effect on the phone at once. Offline, the server is told after the next reconnect. */
  leaveRoom(): Promise<void>;
  closeRoom(roomId: string): Promise<void>;
  /** Runs the scheduled retry now. */
  retry(): void;
}

export async function createRoomStore(context: StoreContext & { timer: TimerStore }): Promise<RoomStore> {
  const { services, connection, loadStore, isDisposed, onDispose } = context;
  const { api, device } = services;
  const stored = await loadStore("room", storedRoomStateSchema, {
    joinedRoom: null,
    pendingLeaveRoomId: null,
  });
  const live = createStore<LiveState>(() => ({ room: null, hasError: false, exit: null }));
  // Membership requests run one at a time, so a rejoin never overtakes a leave or another join.
  const runSerially = createSerialExecutor();
  let detach: Unsubscribe | null = null;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isMembershipLost = false;
  let isForeground = true;

  function stopFollowing(): void {
    detach?.();
    detach = null;
    clearTimeout(retryTimeoutId);
  }

  function resetLiveState(exit: RoomExit | null = null): void {
    stopFollowing();
    isMembershipLost = false;
    live.setState({ room: null, hasError: false, exit });
  }

  function scheduleRetry(): void {
    stopFollowing();
    if (isDisposed()) return;
    failureCount += 1;
    retryTimeoutId = setTimeout(syncMembership, getRetryDelayMs(failureCount));
    live.setState({ hasError: true });
  }

  function handleRoom(room: Room): void {
    failureCount = 0;
    live.setState({ room, hasError: false });
  }

  function handleRoomError(error: unknown): void {
    if (!MEMBERSHIP_LOST_REASONS.includes(getErrorReason(error))) return scheduleRetry();
    resetLiveState();
    isMembershipLost = true;
    // A refusal directly after a rejoin waits, so that the two cannot alternate in a tight loop.
    if (failureCount > 0) return scheduleRetry();
    failureCount = 1;
    void syncMembership();
  }

  /** The refusal of the rejoin is how the phone learns why the membership ended. */
  async function rejoinRoom(room: RoomReference): Promise<void> {
    try {
      await api.rooms.rejoinRoom(room.id);
      isMembershipLost = false;
    } catch (error) {
      const reason = getErrorReason(error);
      if (!EXIT_REASONS.includes(reason)) throw error;
      if (stored.getState().joinedRoom === null) return;
      resetLiveState({ room: { id: room.id, name: room.name }, reason });
      await stored.update((state) => ({ ...state, joinedRoom: null }));
    }
  }

  async function sendPendingRequests(): Promise<void> {
    if (isDisposed() || !connection.getState().isOnline) return;
    const { joinedRoom, pendingLeaveRoomId } = stored.getState();
    if (pendingLeaveRoomId !== null) {
      await api.rooms.leaveRoom(pendingLeaveRoomId);
      await stored.update((state) => ({ ...state, pendingLeaveRoomId: null }));
    }
    // In the background no heartbeat would follow the rejoin.
    if (joinedRoom !== null && isMembershipLost && isForeground) await rejoinRoom(joinedRoom);
  }

  function followJoinedRoom(): void {
    const { joinedRoom } = stored.getState();
    if (joinedRoom === null || detach !== null) return;
    if (isDisposed() || isMembershipLost || !connection.getState().isOnline) return;
    detach = attachToRoom(context, joinedRoom.id, { onRoom: handleRoom, onError: handleRoomError });
  }

  /** Brings the server in line with the stored state. It never rejects: a failure is retried with backoff. */
  function syncMembership(): Promise<void> {
    return runSerially(() => sendPendingRequests().then(followJoinedRoom, scheduleRetry));
  }

  /** `request` resolves to the user's room afterwards. The server ends any previous membership in the same request. */
  function changeMembership(request: () => Promise<RoomReference | null>): Promise<void> {
    return runSerially(async () => {
      const joinedRoom = await request();
      resetLiveState();
      await stored.update(() => ({ joinedRoom, pendingLeaveRoomId: null }));
      followJoinedRoom();
    });
  }

  onDispose(
    connection.subscribe(({ isOnline }, previous) => {
      if (isOnline === previous.isOnline) return;
      if (isOnline) void syncMembership();
      else stopFollowing();
    }),
  );
  onDispose(
    device.appState.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground) void syncMembership();
    }),
  );
  onDispose(stopFollowing);
  void syncMembership();

  return {
    ...createDerivedStore([stored, live], () => ({
      ...live.getState(),
      joinedRoom: stored.getState().joinedRoom,
    })),

    createRoom: (roomId, input) => changeMembership(() => api.rooms.createRoom(roomId, input)),
    joinRoom: (roomId) => changeMembership(() => api.rooms.joinRoom(roomId)),
    closeRoom: (roomId) => changeMembership(() => api.rooms.closeRoom(roomId)),

    async leaveRoom() {
      await stored.update((state) =>
        state.joinedRoom === null ? state : { joinedRoom: null, pendingLeaveRoomId: state.joinedRoom.id },
      );
      resetLiveState();
      await syncMembership();
    },

    retry: () => void syncMembership(),
  };
}
