import { once } from "node:events";
import { createServer, type RequestListener, type ServerResponse } from "node:http";

import { getListeningPort } from "./listening-port.ts";

/** Longer than the usual 60 seconds of a load balancer, which must close the connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** The app aborts a request after this time. */
const REQUEST_DRAIN_TIMEOUT_MS = 8000;

interface HttpServer {
  port: number;
  /** Stops listening, finishes the requests in progress, and closes every connection. */
  drain(): Promise<void>;
}

/** Without `host`, it listens on all interfaces. */
export async function startHttpServer(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const openResponses = new Set<ServerResponse>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    openResponses.add(response);
    response.once("close", () => {
      openResponses.delete(response);
      closeIfDrained();
    });
    app(request, response);
  });

  /** `close` alone waits for connections that become idle later or that never send a request. */
  function closeIfDrained(): void {
    if (!server.listening && openResponses.size === 0) server.closeAllConnections();
  }

  await once(server.listen(port, host), "listening");
  return {
    port: getListeningPort(server),
    async drain() {
      const timer = setTimeout(() => server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
      server.close();
      closeIfDrained();
      await once(server, "close");
      clearTimeout(timer);
    },
  };
}
