import { Redirect, Stack } from "expo-router";

import { STACK_OPTIONS } from "@/components/navigation/stackOptions";
import { useAuthState } from "@/context/AuthContext";

/** The signed-out screens have a stack of their own, so the redirect removes them all from the history. */
export function SignInLayout() {
  const { status } = useAuthState();
  if (status === "loading") return null;
  return status === "signedIn" ? <Redirect href="/" /> : <Stack screenOptions={STACK_OPTIONS} />;
}
