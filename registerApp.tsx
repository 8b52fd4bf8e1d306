import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { AuthContext } from "@/context/AuthContext";
import { ServicesContext } from "@/context/ServicesContext";
import { createAuthStore } from "@/stores/authStore";
import type { Services } from "@/stores/services";

/** Mounts the routes of app/ on `services`. Each entry point calls it once. */
export function registerApp(services: Services): void {
  const routes = require.context("./app");
  const authStore = createAuthStore(services);

  // The root layout hides the splash screen once the font and the sign-in state have loaded.
  void preventAutoHideAsync();

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <AuthContext value={authStore}>
        <ExpoRoot context={routes} />
      </AuthContext>
    </ServicesContext>
  ));
}
