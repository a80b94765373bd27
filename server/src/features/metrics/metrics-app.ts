import express, { type Express } from "express";
import { Registry } from "prom-client";

import type { Context } from "../../context.ts";
import { createErrorHandler } from "../../http/error-handler.ts";
import { collectState } from "./collect-state.ts";

/** It has no authentication, so it listens on a separate port, never the API's. */
export function createMetricsApp(context: Context): Express {
  const app = express();
  app.get("/metrics", async (_request, response) => {
    const registry = Registry.merge([context.metrics.registry, await collectState(context)]);
    response.set("Content-Type", registry.contentType).end(await registry.metrics());
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
