import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";

import type { Context } from "../context.ts";
import { createNotFoundError } from "./api-error.ts";
import { createErrorHandler } from "./error-handler.ts";
import type { Route } from "./route.ts";

const MAX_BODY_SIZE = "100kb";

/** Express reads a number as a count of proxies and a string as their addresses. */
function parseTrustProxy(setting: string | undefined): number | string | boolean {
  if (setting === undefined) return false;
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}

export function createApp(context: Context, routes: Route[]): Express {
  const { CORS_ORIGINS, TRUST_PROXY } = context.config;
  const app = express();
  app.set("etag", false);
  app.set("trust proxy", parseTrustProxy(TRUST_PROXY));
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  if (CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: CORS_ORIGINS.includes("*") ? "*" : CORS_ORIGINS, exposedHeaders: "*" }));
  }
  app.use(express.json({ limit: MAX_BODY_SIZE }), express.urlencoded({ limit: MAX_BODY_SIZE }));

  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    app[route.method](expressPath, (request, response) => {
      response.set("Cache-Control", "no-store");
      return route.respond(context, request, response);
    });
  }

  app.use(() => {
    throw createNotFoundError("address");
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
