import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { getClockOffsetMs, getPracticeStatus, isAway, toViewerStatus } from "@/domain/roomPresence";
import { useTimerRun, useTimerSetup } from "@/hooks/timer/useTimer";
import { useHiddenUserIds, useIsOnline } from "@/hooks/useConnection";
import { useNow } from "@/hooks/useNow";
import { usePiece } from "@/hooks/usePracticeLog";
import { useSubscription } from "@/hooks/useSubscription";
import type { Observer } from "@/types/observer";
import type { Participant, Room } from "@/types/room";
import { IDLE_STATUS, type PracticeStatus, type RoomPresence } from "@/types/roomPresence";

const AWAY_CHECK_INTERVAL_MS = 15_000;

export interface LiveParticipant {
  profile: Participant;
  /** Its `timerStartedAt` is on this phone's clock. */
  status: PracticeStatus;
  isOwn: boolean;
  isHost: boolean;
  isAway: boolean;
}

/** The user first, then the others in the order of joining. It listens only while `room` is not null. */
export function useParticipants(room: Room | null) {
  const { api } = useServices();
  const { uid } = useStores();
  const hiddenUserIds = useHiddenUserIds();
  const isOnline = useIsOnline();
  const now = useNow(AWAY_CHECK_INTERVAL_MS);
  const run = useTimerRun();
  const piece = usePiece(useTimerSetup().pieceId);
  // During a run the user sees what the others see; before it, the piece that Start will use.
  const ownStatus = run
    ? getPracticeStatus(run, piece)
    : { ...IDLE_STATUS, pieceTitle: piece?.title ?? null };
  const roomId = room?.id;
  const subscription = useSubscription(
    useCallback(
      (observer: Observer<RoomPresence[]>) =>
        roomId ? api.rooms.subscribeToPresence(roomId, observer) : () => undefined,
      [api, roomId],
    ),
  );

  const presencesById = new Map(subscription.data?.map((presence) => [presence.userId, presence]));
  const ownPresence = presencesById.get(uid);
  const ownOffsetMs = ownPresence ? getClockOffsetMs(ownPresence) : 0;
  const serverNow = new Date(now.getTime() + ownOffsetMs);

  function describeParticipant(profile: Participant): LiveParticipant {
    const isHost = profile.id === room?.hostId;
    if (profile.id === uid) return { profile, status: ownStatus, isOwn: true, isHost, isAway: false };
    const presence = presencesById.get(profile.id);
    return {
      profile,
      status: presence ? toViewerStatus(presence, ownOffsetMs) : IDLE_STATUS,
      isOwn: false,
      isHost,
      // Offline, the missing heartbeats say nothing about the others.
      isAway: isOnline && presence !== undefined && isAway(presence, serverNow),
    };
  }

  const participants = (room?.participants ?? [])
    .filter(({ id }) => !hiddenUserIds.includes(id))
    .map(describeParticipant)
    .sort((first, second) => Number(second.isOwn) - Number(first.isOwn));

  return { subscription, participants };
}
