import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";

/** Keeps the screen on while `isActive` and the caller is on the visible route. Each screen has its own `tag`. */
export function useKeepScreenAwake(tag: string, isActive: boolean): void {
  const { keepAwake } = useServices().device;
  useFocusEffect(
    useCallback(() => (isActive ? keepAwake.acquire(tag) : undefined), [isActive, keepAwake, tag]),
  );
}
