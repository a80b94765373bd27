import { z } from "zod";

import { defineRoute, type Route } from "../../http/route.ts";
import { getCve } from "./get-cve.ts";
import { cveParamsSchema, cveSchema } from "./schemas.ts";
import { timelineEventSchema } from "./timeline-event.ts";
import { getTimeline } from "./timeline.ts";

const getCveRoute = defineRoute({
  method: "get",
  path: "/cves/{id}",
  operationId: "getCve",
  summary: "Get a CVE that NVD, KEV, EPSS or an item knows",
  params: cveParamsSchema,
  response: cveSchema,
  handle: ({ context, params }) => getCve(context.db, params.id),
});

const getTimelineRoute = defineRoute({
  method: "get",
  path: "/cves/{id}/timeline",
  operationId: "getCveTimeline",
  summary: "List what happened to a CVE, newest first",
  params: cveParamsSchema,
  response: z.object({ events: z.array(timelineEventSchema) }).meta({ id: "CveTimeline" }),
  handle: async ({ context, params }) => ({ events: await getTimeline(context.db, params.id) }),
});

export const cveRoutes: Route[] = [getCveRoute, getTimelineRoute];
