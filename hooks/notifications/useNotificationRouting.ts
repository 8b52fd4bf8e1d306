import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";

/** Opens the screen of a tapped notification. Mount it once, where the signed-in routes are available. */
export function useNotificationRouting(): void {
  const { pushGateway } = useServices().device;
  const router = useRouter();

  useEffect(() => pushGateway.onOpen((path) => router.navigate(path)), [pushGateway, router]);
}
