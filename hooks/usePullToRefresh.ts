import { useState } from "react";

/** `isRefreshing` covers only the reloads that the user asks for, so an automatic one shows no spinner. */
export function usePullToRefresh(reload: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void reload().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
