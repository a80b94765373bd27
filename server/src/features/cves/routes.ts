import { eq } from "drizzle-orm";

import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { itemCves } from "../items/tables.ts";
import { listCves } from "./list-cves.ts";
import { type Cve, cveParamsSchema, cveSchema } from "./schemas.ts";
import { cves } from "./tables.ts";

async function isKnownCve(db: Database, { id, epss }: Cve): Promise<boolean> {
  return (
    epss !== null ||
    (await db.$count(cves, eq(cves.id, id))) > 0 ||
    (await db.$count(itemCves, eq(itemCves.cveId, id))) > 0
  );
}

const getCveRoute = defineRoute({
  method: "get",
  path: "/cves/{id}",
  operationId: "getCve",
  summary: "Get a CVE that NVD, KEV, EPSS or an item knows",
  params: cveParamsSchema,
  response: cveSchema,
  async handle({ context: { db }, params }) {
    const [cve] = await listCves(db, [params.id], { limit: 1 });
    if (!cve || !(await isKnownCve(db, cve))) throw createNotFoundError("CVE");
    return cve;
  },
});

export const cveRoutes: Route[] = [getCveRoute];
