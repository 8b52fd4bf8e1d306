import type { PasskeyClient } from "@/device/passkeyClient";

export function createDevPasskeyClient(): PasskeyClient {
  return {};
}
