import Constants from "expo-constants";
import { Platform } from "react-native";

import { getPorts, type Ports } from "./ports";

/**
 * Locates the local services from the address that served the app. An EXPO_PUBLIC_ variable would not do: Metro
 * keeps its value in a cache that every checkout shares, whatever its PORT_OFFSET.
 */
export function getDevServer(): { host: string; ports: Ports } {
  const address = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  const [host, appPort] = address?.split(":") ?? [];
  if (!host || !appPort) {
    throw new Error(`The dev entry must be served by "npm run dev", received the address ${address}`);
  }
  return { host, ports: getPorts(Number(appPort) - getPorts(0).app) };
}
