import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";
import { AppState } from "react-native";

import type { Unsubscribe } from "@/types/common";

export interface NetworkStatus {
  isConnected: boolean;
  isCellular: boolean;
}

export interface Connectivity {
  /** Reports the current status, then each change. */
  subscribe(onChange: (status: NetworkStatus) => void): Unsubscribe;
}

function toNetworkStatus(state: NetworkState): NetworkStatus {
  return { isConnected: state.isConnected !== false, isCellular: state.type === NetworkStateType.CELLULAR };
}

export const connectivity: Connectivity = {
  subscribe(onChange) {
    // A read that an event or the unsubscription has overtaken is stale.
    let isReadCurrent = false;

    async function readStatus(): Promise<void> {
      isReadCurrent = true;
      const state = await getNetworkStateAsync();
      if (isReadCurrent) onChange(toNetworkStatus(state));
    }

    const networkSubscription = addNetworkStateListener((state) => {
      isReadCurrent = false;
      onChange(toNetworkStatus(state));
    });
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void readStatus();
    });
    void readStatus();

    return () => {
      isReadCurrent = false;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
