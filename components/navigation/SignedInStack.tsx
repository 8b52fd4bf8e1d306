import { Stack } from "expo-router";

import { STACK_OPTIONS } from "./stackOptions";

/** The signed-in routes, and the work that continues whichever of them is open. */
export function SignedInStack() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
