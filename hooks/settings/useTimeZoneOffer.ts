import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { isSameTimeZone } from "@/domain/timeZones";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/usePracticeLog";

import { useDeviceTimeZone } from "./useDeviceTimeZone";

/** Null while the device is in the profile's zone, or in the zone that the user last declined. */
export function useTimeZoneOffer() {
  const { practiceLog, offers } = useStores();
  const { timeZone: profileTimeZone } = useSettings();
  const deviceTimeZone = useDeviceTimeZone();
  const declinedTimeZone = useStore(offers, (state) => state.declinedTimeZone);
  const acceptance = useAction((timeZone: string) => practiceLog.updateSettings({ timeZone }));
  const refusal = useAction((timeZone: string) =>
    offers.update((state) => ({ ...state, declinedTimeZone: timeZone })),
  );

  if (deviceTimeZone === null || deviceTimeZone === declinedTimeZone) return null;
  if (isSameTimeZone(deviceTimeZone, profileTimeZone)) return null;
  return {
    deviceTimeZone,
    profileTimeZone,
    acceptOffer: () => acceptance.mutate(deviceTimeZone),
    declineOffer: () => refusal.mutate(deviceTimeZone),
  };
}
