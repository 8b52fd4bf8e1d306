import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";

/** Keeps the screen on while `isRunning` and the Timer is the visible route. */
export function useKeepScreenAwake(isRunning: boolean): void {
  const { keepAwake } = useServices().device;
  useFocusEffect(
    useCallback(() => (isRunning ? keepAwake.acquire("timer") : undefined), [isRunning, keepAwake]),
  );
}
