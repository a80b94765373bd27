import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";

import type { Context } from "../context.ts";
import { createBodyTooLargeError, createNotFoundError } from "./api-error.ts";
import { createErrorHandler } from "./error-handler.ts";
import { withRequestDeadline } from "./request-deadline.ts";
import type { Route } from "./route.ts";

const MAX_BODY_BYTES = 100 * 1024;

/** The body parsers enforce the limit too, but respond only after the whole upload. */
const rejectOversizedBody: RequestHandler = (request, _response, next) => {
  if (Number(request.get("content-length")) > MAX_BODY_BYTES) throw createBodyTooLargeError();
  next();
};

/**
 * Express reads a number as a count of proxies and a string as their addresses. "true" means one
 * proxy, because trusting all of them would let a client choose its own address.
 */
function parseTrustProxy(setting: string | undefined): number | string | boolean {
  if (setting === undefined || setting === "false") return false;
  if (setting === "true") return 1;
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
  app.use(rejectOversizedBody);
  app.use(express.json({ limit: MAX_BODY_BYTES }), express.urlencoded({ limit: MAX_BODY_BYTES }));

  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    app[route.method](expressPath, (request, response) => {
      const stopTimer = context.metrics.requestDuration.startTimer();
      response.once("finish", () =>
        stopTimer({ method: route.method, route: route.path, status: response.statusCode }),
      );
      response.set("Cache-Control", "no-store");
      return withRequestDeadline(route.respond(context, request, response));
    });
  }

  app.use(() => {
    throw createNotFoundError("address");
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
