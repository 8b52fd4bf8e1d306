import { onlineManager, QueryClient } from "@tanstack/react-query";

import { type ErrorReason, getErrorReason } from "@/types/appError";

import type { StoreContext } from "./storeContext";

const STALE_TIME_MS = 30_000;
const TRANSIENT_REASONS: ErrorReason[] = ["offline", "unknown"];

/** One client for each sign-in, so that no user sees another's results. */
export function createQueryClient({ connection, onDispose }: StoreContext): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount === 0 && TRANSIENT_REASONS.includes(getErrorReason(error)),
      },
      // Offline, an action fails with a message instead of running unannounced after the next reconnect.
      mutations: { networkMode: "always" },
    },
  });

  onlineManager.setEventListener((setOnline) => {
    setOnline(connection.getState().isOnline);
    return connection.subscribe(({ isOnline }) => setOnline(isOnline));
  });
  onDispose(() => queryClient.clear());

  return queryClient;
}
