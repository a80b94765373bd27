import type { Context } from "./context.ts";
import { connectDatabase } from "./db/database.ts";
import { createMetricsApp } from "./features/metrics/metrics-app.ts";
import { createApp } from "./http/app.ts";
import { healthRoute } from "./http/health-route.ts";
import { startHttpServer } from "./http/http-server.ts";
import type { Route } from "./http/route.ts";
import { startWorkers } from "./jobs/start-workers.ts";
import { closeContext } from "./open-context.ts";
import { routes } from "./routes.ts";
import { workers } from "./workers.ts";

export interface RunningServer {
  /** Stops accepting work, finishes the requests and jobs in progress, and closes the context. */
  stop(): Promise<void>;
}

/**
 * Starts the API, the workers or both, according to `SERVER_ROLE`. A worker process serves only
 * `/health`.
 */
export async function startServer(
  context: Context,
  extraRoutes: Route[] = [],
): Promise<RunningServer> {
  const { DATABASE_URL, METRICS_HOST, METRICS_PORT, PORT, SERVER_ROLE } = context.config;
  // Jobs hold connections while they wait for locks and the relay, so requests do not share them.
  const jobDatabase = connectDatabase(DATABASE_URL, context.logger, "jobs");
  if (SERVER_ROLE !== "api") await startWorkers({ ...context, db: jobDatabase }, workers);

  const servedRoutes = SERVER_ROLE === "worker" ? [healthRoute] : [...routes, ...extraRoutes];
  const httpServer = await startHttpServer(createApp(context, servedRoutes), PORT);
  const metricsServer =
    METRICS_PORT === undefined
      ? undefined
      : await startHttpServer(createMetricsApp(context), METRICS_PORT, METRICS_HOST);
  context.logger.info({ port: httpServer.port, role: SERVER_ROLE }, "Server started");

  return {
    async stop() {
      context.gateways.http.cancelDownloads();
      await Promise.all([httpServer.drain(), metricsServer?.drain()]);
      await closeContext(context);
      await jobDatabase.$client.end();
    },
  };
}
