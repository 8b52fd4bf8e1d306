import { useSyncExternalStore } from "react";

import { useServices } from "@/context/ServicesContext";
import { resolveTimeZone } from "@/domain/timeZones";

/** The device's zone under a name that Intl accepts, or null. It is read again on foreground. */
export function useDeviceTimeZone(): string | null {
  const { appState, locale } = useServices().device;
  return resolveTimeZone(useSyncExternalStore(appState.subscribe, locale.getTimeZone));
}
