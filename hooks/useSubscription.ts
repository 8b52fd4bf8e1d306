import { useEffect, useState } from "react";

import type { AppError } from "@/types/appError";
import type { Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";

import { useIsOnline } from "./useConnection";

type Subscribe<Value> = (observer: Observer<Value>) => Unsubscribe;

export interface Subscription<Value> {
  /** Undefined until the first server snapshot. It keeps its last value offline and after an error. */
  data: Value | undefined;
  error: AppError | null;
  retry(): void;
}

/** Follows a live listener, and attaches it again after a reconnect. Memoize `subscribe` with useCallback. */
export function useSubscription<Value>(subscribe: Subscribe<Value>): Subscription<Value> {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ source: Subscribe<Value>; data?: Value; error?: AppError }>();

  useEffect(() => {
    if (!isOnline) return;
    return subscribe({
      onValue: (data) => setResult({ source: subscribe, data }),
      onError: (error) =>
        setResult((previous) => ({
          source: subscribe,
          data: previous?.source === subscribe ? previous.data : undefined,
          error,
        })),
    });
  }, [subscribe, isOnline, attemptCount]);

  const current = result?.source === subscribe ? result : undefined;
  return {
    data: current?.data,
    error: current?.error ?? null,
    retry() {
      setResult(current && { ...current, error: undefined });
      setAttemptCount((count) => count + 1);
    },
  };
}
