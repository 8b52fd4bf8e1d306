import { Platform } from "react-native";

import type { PasskeyClient } from "@/device/passkeyClient";

const RELYING_PARTY_ID = "localhost";

/** Importing react-native-passkeys throws in Expo Go, which lacks its native module, so it loads on first use. */
async function loadPasskeyClient(): Promise<PasskeyClient> {
  const { createPasskeyClient } = await import("@/device/passkeyClient");
  return createPasskeyClient(RELYING_PARTY_ID);
}

/** The dev functions' relying party is localhost. A browser on that host can use it; a phone app cannot. */
export function createDevPasskeyClient(): PasskeyClient {
  return {
    isSupported: () => Platform.OS === "web" && location.hostname === RELYING_PARTY_ID,
    createCredential: async (options) => (await loadPasskeyClient()).createCredential(options),
    getAssertion: async (options) => (await loadPasskeyClient()).getAssertion(options),
  };
}
