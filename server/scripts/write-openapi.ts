import { writeFileSync } from "node:fs";

import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";

import { problemSchema } from "../src/http/api-error.ts";
import type { Route } from "../src/http/route.ts";
import { routes } from "../src/routes.ts";

const API_DESCRIPTION =
  "Any write may carry an `Idempotency-Key` header. For 24 hours, an identical request with that " +
  "key gets the first one's successful response, or 409 `request_in_progress` while it runs.";

function describeSuccess(route: Route): RouteConfig["responses"] {
  if (route.response === undefined) return { 204: { description: "Success" } };
  const content = { [route.contentType ?? "application/json"]: { schema: route.response } };
  return { [route.status ?? 200]: { description: "Success", content } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query, body } = route;
  const bodyType =
    route.contentType === "text/html" ? "application/x-www-form-urlencoded" : "application/json";
  return {
    method,
    path,
    operationId,
    summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyType]: { schema: body } } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: "Error",
        content: { "application/problem+json": { schema: problemSchema } },
      },
    },
  };
}

const generator = new OpenApiGeneratorV31([
  {
    type: "component",
    componentType: "securitySchemes",
    name: "bearerToken",
    component: { type: "http", scheme: "bearer" },
  },
  ...routes.map((route) => ({ type: "route" as const, route: describeRoute(route) })),
]);
const document = generator.generateDocument({
  openapi: "3.1.0",
  info: { title: "Sevline API", version: "1.0.0", description: API_DESCRIPTION },
});

writeFileSync(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
