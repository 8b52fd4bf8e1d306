import type { PushSender } from "@/functions/shared/dependencies";

const RELAY_TIMEOUT_MS = 5000;

/** Posts each notification to the operator's relay. Without a relay URL, remote push is off. */
export function createRelayPushSender(getRelayUrl: () => string, timeoutMs = RELAY_TIMEOUT_MS): PushSender {
  return {
    async send(token, title, body, data) {
      const relayUrl = getRelayUrl();
      if (relayUrl === "") return;
      const response = await fetch(relayUrl, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ token, title, body, data }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      // An unread response body keeps its connection open.
      await response.body?.cancel();
      if (!response.ok) throw new Error(`PUSH_RELAY_URL answered with status ${response.status}`);
    },
  };
}
