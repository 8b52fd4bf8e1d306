import { subscribe } from "node:diagnostics_channel";
import type { ServerResponse } from "node:http";

/**
 * With --inspect-functions, the Firebase CLI names the function over IPC and then sends its request over HTTP.
 * On a reused connection a busy worker can read the request first, and run the previous function with it.
 * Accepting a new connection takes one turn of the event loop, in which the worker reads the name.
 */
export function closeConnectionsAfterEachRequest(): void {
  subscribe("http.server.request.start", (message) => {
    (message as { response: ServerResponse }).response.setHeader("Connection", "close");
  });
}
