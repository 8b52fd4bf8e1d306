import { router } from "expo-router";
import DoorOpen from "lucide-react-native/icons/door-open";
import UsersRound from "lucide-react-native/icons/users-round";
import { useEffect, useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useRoomState } from "@/hooks/rooms/useRoom";
import { useJoinRoom } from "@/hooks/rooms/useRoomActions";
import { formatRoomExit } from "@/utils/formatRoom";

import { JoinedRoomScreen } from "./JoinedRoomScreen";

function showRooms(): void {
  router.dismissTo("/rooms");
}

export function RoomScreen({ roomId }: { roomId: string }) {
  const { joinedRoom, exit } = useRoomState();
  const join = useJoinRoom();
  const isJoined = joinedRoom?.id === roomId;
  const roomExit = exit?.room.id === roomId ? exit : null;
  const [wasJoined, setWasJoined] = useState(isJoined);
  if (isJoined && !wasJoined) setWasJoined(true);

  const hasLeft = wasJoined && !isJoined && roomExit === null;
  useEffect(() => {
    if (hasLeft) showRooms();
  }, [hasLeft]);

  if (isJoined) return <JoinedRoomScreen joinedRoom={joinedRoom} />;
  if (hasLeft) return <Screen />;
  return (
    <Screen header={<StackHeader title={roomExit?.room.name ?? "Room"} />}>
      {roomExit ? (
        <EmptyState
          icon={DoorOpen}
          title={roomExit.reason === "roomClosed" ? "Thanks for the company" : "You’ve left the room"}
          message={formatRoomExit(roomExit.room.name, roomExit.reason)}
          action={{ label: "See other rooms", onPress: showRooms }}
        />
      ) : (
        <EmptyState
          icon={UsersRound}
          title="You’re not in this room"
          message="Join to practice beside the musicians in it."
          action={{ label: join.isPending ? "Joining…" : "Join room", onPress: () => join.mutate(roomId) }}
        />
      )}
    </Screen>
  );
}
