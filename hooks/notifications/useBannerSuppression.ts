import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useStores } from "@/context/StoresContext";

/** While the calling route is focused, a notification that opens `path` shows no banner and plays no sound. */
export function useBannerSuppression(path: string): void {
  const { suppressBanners } = useStores().notifications;

  useFocusEffect(useCallback(() => suppressBanners(path), [path, suppressBanners]));
}
