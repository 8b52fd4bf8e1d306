import { Stack } from "expo-router";

import { useCommunityBadgeToast } from "@/hooks/profile/useCommunityBadgeToast";

import { STACK_OPTIONS } from "./stackOptions";

/** The signed-in routes, and the work that continues whichever of them is open. */
export function SignedInStack() {
  useCommunityBadgeToast();

  return <Stack screenOptions={STACK_OPTIONS} />;
}
