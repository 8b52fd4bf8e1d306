import { useLocalSearchParams } from "expo-router";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { RoomScreen } from "@/components/rooms/RoomScreen";
import { idSchema } from "@/types/common";

export default function RoomRoute() {
  const { data: roomId } = idSchema.safeParse(useLocalSearchParams().id);

  return roomId === undefined ? <NotFoundScreen /> : <RoomScreen key={roomId} roomId={roomId} />;
}
