import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";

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
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      onChange(toNetworkStatus(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (needsInitialState) onChange(toNetworkStatus(state));
    });
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
