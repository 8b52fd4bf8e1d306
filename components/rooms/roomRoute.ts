import { router } from "expo-router";

export function openRoom(roomId: string): void {
  router.push(`/rooms/${roomId}`);
}
