import { uniq } from "es-toolkit";
import { z } from "zod";

import type { Database } from "../../db/database.ts";
import { findCveIdsByName } from "../cves/known-names.ts";
import { listCves } from "../cves/list-cves.ts";
import { type Cve, cveSummarySchema } from "../cves/schemas.ts";
import type { SearchTerm } from "./search-terms.ts";

const MAX_CVE_COUNT = 5;

/** The first group is missing where the id was typed without its `CVE`. */
const ID_PATTERN = /^(?:.*\b(cve)-)?(\d{4}-\d{4,19})$/;

export const namedCveSchema = cveSummarySchema
  .extend({ hasRecord: z.boolean().describe("The CVE List, NVD, KEV or EPSS knows the CVE.") })
  .meta({ id: "NamedCve" });

function hasRecord({ publishedAt, isRejected, kev, epss }: Cve): boolean {
  return publishedAt !== null || isRejected || kev || epss !== null;
}

/** Returns the CVEs that a query names by id or by a well-known name, worst first. */
export async function listNamedCves(
  db: Database,
  terms: SearchTerm[],
): Promise<z.infer<typeof namedCveSchema>[]> {
  const typedIds = terms.flatMap(({ words }) => {
    const [, prefix, number] = ID_PATTERN.exec(words.join("-")) ?? [];
    return number === undefined ? [] : { id: `CVE-${number}`, hasPrefix: prefix !== undefined };
  });
  const idsOfName = findCveIdsByName(terms.flatMap(({ words }) => words));
  const cveIds = uniq([...typedIds.map(({ id }) => id), ...idsOfName]);
  const cves = await listCves(db, cveIds, { limit: MAX_CVE_COUNT });

  // Without a record, an unprefixed number such as 2025-2026 is unlikely to be an id.
  const bareIds = typedIds.filter(({ hasPrefix }) => !hasPrefix).map(({ id }) => id);
  return cves
    .map((cve) => ({ ...cve, hasRecord: hasRecord(cve) }))
    .filter((cve) => cve.hasRecord || !bareIds.includes(cve.id));
}
