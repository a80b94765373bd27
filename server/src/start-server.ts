import { once } from "node:events";
import { createServer } from "node:http";

import type { Context } from "./context.ts";
import { createApp } from "./http/app.ts";
import { healthRoute } from "./http/health-route.ts";
import type { Route } from "./http/route.ts";
import { startWorkers } from "./jobs/start-workers.ts";
import { closeContext } from "./open-context.ts";
import { routes } from "./routes.ts";
import { workers } from "./workers.ts";

export interface RunningServer {
  /** Stops accepting work, finishes the requests and jobs in progress, and closes the context. */
  stop(): Promise<void>;
}

/** Starts what `SERVER_ROLE` names. A worker process serves only `/health`. */
export async function startServer(
  context: Context,
  extraRoutes: Route[] = [],
): Promise<RunningServer> {
  const { PORT, SERVER_ROLE } = context.config;
  if (SERVER_ROLE !== "api") await startWorkers(context, workers);

  const servedRoutes = SERVER_ROLE === "worker" ? [healthRoute] : [...routes, ...extraRoutes];
  const httpServer = createServer(createApp(context, servedRoutes)).listen(PORT);
  await once(httpServer, "listening");
  context.logger.info({ port: PORT, role: SERVER_ROLE }, "Server started");

  return {
    async stop() {
      await once(httpServer.close(), "close");
      await closeContext(context);
    },
  };
}
