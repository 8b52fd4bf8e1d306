import { Stack } from "expo-router";

import { useCommunityBadgeToast } from "@/hooks/profile/useCommunityBadgeToast";
import { useNotificationRouting } from "@/hooks/notifications/useNotificationRouting";
import { useRoomExitToast } from "@/hooks/rooms/useRoom";

import { STACK_OPTIONS } from "./stackOptions";

/** The signed-in routes, and the work that continues whichever of them is open. */
export function SignedInStack() {
  useNotificationRouting();
  useCommunityBadgeToast();
  useRoomExitToast();

  return <Stack screenOptions={STACK_OPTIONS} />;
}
