import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";

import type { ShutdownStack } from "./ShutdownStack";

export type RequestHandler = (request: IncomingMessage, response: ServerResponse, url: URL) => Promise<void>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function sendJson(response: ServerResponse, body: unknown, status = 200): void {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

function sendError(response: ServerResponse, error: unknown): void {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const status = error instanceof HttpError ? error.status : 500;
  sendJson(response, { error: { code: status, message: String(error) } }, status);
}

/** Resolves with the port, which the system chooses when the port parameter is 0. */
export async function startHttpServer(
  shutdown: ShutdownStack,
  handleRequest: RequestHandler,
  host: string,
  port: number,
): Promise<number> {
  const server = createServer(async (request, response) => {
    try {
      await handleRequest(request, response, new URL(request.url ?? "/", `http://${request.headers.host}`));
    } catch (error) {
      sendError(response, error);
    }
  });
  // Under load a client can reuse a connection just as the default timeout of 5 s closes it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), "listening");
  shutdown.add(() => server.close().closeAllConnections());

  const address = server.address();
  return typeof address === "object" && address ? address.port : port;
}
