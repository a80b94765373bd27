import { sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { loadMergedRecords } from "../cves/load-records.ts";
import { cves } from "../cves/tables.ts";
import type { Fix } from "../cves/versions/fix.ts";
import { listCveFixes } from "../cves/versions/list-cve-fixes.ts";
import { cveProducts } from "./tables.ts";

interface StoredLink {
  cveId: string;
  productId: string;
  fixes: Fix[] | null;
}

async function computeFixes(executor: Executor, cveIds: string[]): Promise<Map<string, Fix[]>> {
  if (cveIds.length === 0) return new Map();
  const rows = await executor.select().from(cves).where(equalsAny(cves.id, cveIds));
  const records = await loadMergedRecords(executor, cveIds);
  return new Map(
    await mapInSlices(rows, (row) => [row.id, listCveFixes(row, records.get(row.id))] as const),
  );
}

/** Returns each row of `cve_products` with its fixes, computing those that are not stored yet. */
export async function completeLinkFixes<Link extends StoredLink>(
  executor: Executor,
  links: Link[],
): Promise<(Link & { fixes: Fix[] })[]> {
  const pendingIds = uniq(links.filter(({ fixes }) => fixes === null).map(({ cveId }) => cveId));
  const fixesByCveId = await computeFixes(executor, pendingIds);
  return links.map((link) => ({
    ...link,
    fixes:
      link.fixes ??
      (fixesByCveId.get(link.cveId) ?? []).filter(({ productId }) => productId === link.productId),
  }));
}

export type LinkKey = Pick<StoredLink, "cveId" | "productId">;

/**
 * Returns a lookup of the fixes of `keys`. It returns null if the CVE does not name the product.
 */
export async function loadLinkFixes(
  executor: Executor,
  keys: LinkKey[],
): Promise<(key: LinkKey) => Fix[] | null> {
  const formatKey = ({ cveId, productId }: LinkKey): string => `${cveId} ${productId}`;
  const { cveId, productId, fixes } = cveProducts;
  const storedLinks = await executor
    .select({ cveId, productId, fixes })
    .from(cveProducts)
    .where(
      sql`(${cveId}, ${productId}) in (select * from unnest(
        ${sql.param(keys.map((key) => key.cveId))}::text[],
        ${sql.param(keys.map((key) => key.productId))}::text[]))`,
    );
  const links = await completeLinkFixes(executor, storedLinks);
  const fixesByKey = new Map(links.map((link) => [formatKey(link), link.fixes]));
  return (key) => fixesByKey.get(formatKey(key)) ?? null;
}
