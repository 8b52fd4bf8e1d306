import { Redirect } from "expo-router";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";

import { OnboardingScreen } from "./OnboardingScreen";

/** Onboarding ends when the profile arrives from the server. AccountGate shows every other state. */
export function OnboardingGate() {
  const { practiceLog, connection } = useStores();
  const needsOnboarding = useStore(practiceLog.loadStatus) === "needsOnboarding";
  const isAccountInactive = useStore(connection, (state) => state.isAccountInactive);
  return needsOnboarding && !isAccountInactive ? <OnboardingScreen /> : <Redirect href="/" />;
}
