import { eq } from "drizzle-orm";

import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { itemCves } from "../items/tables.ts";
import { listCves } from "./list-cves.ts";
import type { Cve } from "./schemas.ts";
import { cves } from "./tables.ts";

async function isKnownCve(db: Database, { id, epss }: Cve): Promise<boolean> {
  return (
    epss !== null ||
    (await db.$count(cves, eq(cves.id, id))) > 0 ||
    (await db.$count(itemCves, eq(itemCves.cveId, id))) > 0
  );
}

/** Throws a 404 error unless `cveId` occurs in a record, KEV, EPSS or an item. */
export async function getCve(db: Database, cveId: string): Promise<Cve> {
  const [cve] = await listCves(db, [cveId], { limit: 1 });
  if (!cve || !(await isKnownCve(db, cve))) throw createNotFoundError("CVE");
  return cve;
}
