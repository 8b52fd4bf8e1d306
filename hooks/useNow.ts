import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";

/** The current time. The calling component re-renders at each multiple of `intervalMs` and on foreground. */
export function useNow(intervalMs: number): Date {
  const { clock, device } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const timeoutId = setTimeout(() => setNow(clock.getNow()), intervalMs - (now.getTime() % intervalMs));
    return () => clearTimeout(timeoutId);
  }, [clock, intervalMs, now]);

  useEffect(() => device.appState.subscribe(() => setNow(clock.getNow())), [clock, device]);

  return now;
}
