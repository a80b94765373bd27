import { defineRoute, type Route } from "../../http/route.ts";
import { getCve } from "./get-cve.ts";
import { cveParamsSchema, cveSchema } from "./schemas.ts";

const getCveRoute = defineRoute({
  method: "get",
  path: "/cves/{id}",
  operationId: "getCve",
  summary: "Get a CVE that NVD, KEV, EPSS or an item knows",
  params: cveParamsSchema,
  response: cveSchema,
  handle: ({ context, params }) => getCve(context.db, params.id),
});

export const cveRoutes: Route[] = [getCveRoute];
