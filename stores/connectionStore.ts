import { createStore } from "zustand/vanilla";

import type { Account } from "@/types/account";

import type { ReadonlyStore } from "./readonlyStore";
import type { UserScope } from "./userScope";

export interface ConnectionState {
  /** The device has a network, and Firestore has not reported a lost connection. */
  isOnline: boolean;
  isCellular: boolean;
  /** Null until the server has answered. */
  account: Account | null;
  /** The server refuses this account, because it is suspended or deleted. */
  isAccountInactive: boolean;
}

/** Offline, Firestore raises no listener error, so the account listener's cache state serves as the probe. */
export function createConnectionStore({
  services,
  uid,
  keepSubscribed,
  onDispose,
}: UserScope): ReadonlyStore<ConnectionState> {
  const { api, device } = services;
  const store = createStore<ConnectionState>(() => ({
    isOnline: true,
    isCellular: false,
    account: null,
    isAccountInactive: false,
  }));
  let hasNetwork = true;

  onDispose(
    device.connectivity.subscribe(({ isConnected, isCellular }) => {
      const isNetworkBack = isConnected && !hasNetwork;
      hasNetwork = isConnected;
      store.setState((state) => ({ isCellular, isOnline: state.isOnline && isConnected }));
      // The account listener sets isOnline once the new connection has reached the server.
      if (isNetworkBack) void api.userData.reconnect();
    }),
  );

  keepSubscribed<Account | null>((observer) => api.userData.subscribeToAccount(uid, observer), {
    onValue: (account) => store.setState({ account, isOnline: hasNetwork, isAccountInactive: false }),
    onDisconnect: () => store.setState({ isOnline: false }),
    onError: ({ reason }) =>
      store.setState(reason === "permissionDenied" ? { isAccountInactive: true } : { isOnline: false }),
  });

  return store;
}
