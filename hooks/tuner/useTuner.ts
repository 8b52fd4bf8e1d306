import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";

/** Listens and keeps the display on while the screen has focus. */
export function useTuner() {
  const { device } = useServices();
  const { tuner } = useStores().tools;

  useFocusEffect(
    useCallback(() => {
      const releaseKeepAwake = device.keepAwake.acquire("tuner");
      tuner.listen();
      return () => {
        tuner.close();
        releaseKeepAwake();
      };
    }, [device, tuner]),
  );

  return {
    status: useStore(tuner, (state) => state.status),
    settings: useStore(tuner.settings),
    updateSettings: useAction(tuner.updateSettings).mutate,
    openSettings: useAction(device.openSettings).mutate,
    listen: tuner.listen,
    playDrone: tuner.playDrone,
  };
}
