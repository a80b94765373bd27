import { z } from "zod";

import type { Context } from "../../context.ts";
import { ApiError } from "../../http/api-error.ts";
import { definePublicRoute, type Route } from "../../http/route.ts";
import { cveIdSchema } from "../cves/schemas.ts";
import { associationRoutes } from "./association-routes.ts";
import { renderCvePage } from "./cve-page.ts";
import { renderItemPage } from "./item-page.ts";
import { renderNotFoundPage } from "./share-page.ts";

const MAX_AGE_SECONDS = 300;

interface PageRouteDefinition extends Pick<Route, "path" | "operationId" | "summary"> {
  idSchema: z.ZodType<string>;
  /** Throws a 404 error for an unknown `id`. */
  render(context: Context, id: string): Promise<string>;
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}

/**
 * These links are opened in a browser, so a malformed or unknown id gets a page and not a JSON
 * error.
 */
function definePageRoute({ idSchema, render, ...contract }: PageRouteDefinition): Route {
  return definePublicRoute({
    ...contract,
    method: "get",
    params: z.object({ id: z.string() }),
    contentType: "text/html",
    response: z.string(),
    async handle({ context, params, response }) {
      const { data: id } = idSchema.safeParse(params.id);
      const page = id === undefined ? null : await render(context, id).catch(ignoreNotFound);
      if (page === null) {
        response.status(404);
        return renderNotFoundPage(context.config);
      }
      response.set("Cache-Control", `public, max-age=${MAX_AGE_SECONDS}`);
      return page;
    },
  });
}

export const shareRoutes: Route[] = [
  definePageRoute({
    path: "/share/items/{id}",
    operationId: "getItemPage",
    summary: "An item's public page",
    idSchema: z.uuid(),
    render: renderItemPage,
  }),
  definePageRoute({
    path: "/share/cves/{id}",
    operationId: "getCvePage",
    summary: "A CVE's public page",
    idSchema: cveIdSchema,
    render: renderCvePage,
  }),
  ...associationRoutes,
];
