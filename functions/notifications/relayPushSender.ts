import type { PushSender } from "../shared/dependencies";

/** Posts each notification to the operator's relay. Without a relay URL, remote push is off. */
export function createRelayPushSender(getRelayUrl: () => string): PushSender {
  return {
    async send(token, title, body, data) {
      const relayUrl = getRelayUrl();
      if (relayUrl === "") return;
      const response = await fetch(relayUrl, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ token, title, body, data }),
      });
      if (!response.ok) throw new Error(`PUSH_RELAY_URL answered with status ${response.status}`);
    },
  };
}
