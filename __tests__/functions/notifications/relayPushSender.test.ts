import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

import { createRelayPushSender } from "@/functions/notifications/relayPushSender";

let server: Server | undefined;

async function startRelay(handleRequest: RequestListener): Promise<string> {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/push`;
}

function sendPush(relayUrl: string, timeoutMs?: number): Promise<void> {
  return createRelayPushSender(() => relayUrl, timeoutMs).send("token", "Title", "Body", { path: "/feed" });
}

afterEach(() => {
  server?.close().closeAllConnections();
});

test("the relay receives a JSON POST with token, title, body and data", async () => {
  const requests: unknown[] = [];
  const relayUrl = await startRelay(async (request, response) => {
    requests.push([request.method, request.headers["content-type"], await json(request)]);
    response.end();
  });

  await sendPush(relayUrl);

  expect(requests).toEqual([
    ["POST", "application/json", { token: "token", title: "Title", body: "Body", data: { path: "/feed" } }],
  ]);
});

test("an error status rejects the send", async () => {
  const relayUrl = await startRelay((_, response) => response.writeHead(503).end());

  await expect(sendPush(relayUrl)).rejects.toThrow("status 503");
});

test("a relay that never answers rejects the send with a timeout", async () => {
  const relayUrl = await startRelay((request) => request.resume());

  await expect(sendPush(relayUrl, 50)).rejects.toMatchObject({ name: "TimeoutError" });
});

test("without a relay URL a send resolves", async () => {
  await expect(sendPush("")).resolves.toBeUndefined();
});
