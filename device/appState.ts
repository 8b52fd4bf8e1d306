import { AppState } from "react-native";

import type { Unsubscribe } from "@/types/common";

export interface AppStateMonitor {
  /** Reports each move between the foreground and the background. */
  subscribe(onChange: (isForeground: boolean) => void): Unsubscribe;
}

export const appState: AppStateMonitor = {
  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" under a permission prompt or Control Center, while the app is still visible.
      if (state !== "inactive") onChange(state === "active");
    });
    return () => subscription.remove();
  },
};
