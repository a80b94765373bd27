import { eq } from "drizzle-orm";
import { countBy, sortBy } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { findLowestFixForAll } from "../cves/versions/lowest-fix.ts";
import { getVersionStatus } from "../cves/versions/version-status.ts";
import { type Follower, loadEffectiveFollows } from "./effective-follows.ts";
import { completeLinkFixes } from "./link-fixes.ts";
import { loadProducts } from "./load-products.ts";
import { loadCveLinks, MAX_CHECKED_CVE_COUNT } from "./product-cves.ts";
import type { CveFollow, Product, VersionCheck, VersionStatus } from "./schemas.ts";
import { cveProducts } from "./tables.ts";

const STATUS_ORDER: (VersionStatus | null)[] = ["affected", "unknown", null, "not_listed"];

/** Compares `version` with a product's newest CVEs. */
export async function checkVersion(
  executor: Executor,
  product: Product,
  version: string,
): Promise<VersionCheck> {
  const storedLinks = await loadCveLinks(executor, product.id, MAX_CHECKED_CVE_COUNT);
  const links = await completeLinkFixes(executor, storedLinks);
  const results = await mapInSlices(links, ({ fixes }) => ({
    fixes,
    ...getVersionStatus(fixes, version),
  }));
  const counts: Partial<Record<VersionStatus, number>> = countBy(results, ({ status }) => status);
  const fixLists = results
    .filter(({ status, fixedVersion }) => status === "affected" && fixedVersion !== null)
    .map(({ fixes }) => fixes);
  const fixedVersion = fixLists.length === 0 ? null : findLowestFixForAll(fixLists, version);
  return {
    affectedCount: counts.affected ?? 0,
    unknownCount: counts.unknown ?? 0,
    notListedCount: counts.not_listed ?? 0,
    uncheckedCount: Math.max(product.cveCount - links.length, 0),
    fixedVersion,
    fixedCount: fixedVersion === null ? 0 : fixLists.length,
  };
}

/** The user's products that a CVE names, with the status of their versions, affected ones first. */
export async function listCveFollows(
  executor: Executor,
  user: Follower,
  cveId: string,
): Promise<CveFollow[]> {
  const storedLinks = await executor.select().from(cveProducts).where(eq(cveProducts.cveId, cveId));
  const links = await completeLinkFixes(executor, storedLinks);
  const fixesById = new Map(links.map(({ productId, fixes }) => [productId, fixes]));
  const follows = await loadEffectiveFollows(executor, user);
  const productsById = await loadProducts(
    executor,
    follows.map(({ productId }) => productId).filter((id) => fixesById.has(id)),
  );
  const cveFollows = follows.flatMap(({ productId, version }) => {
    const product = productsById.get(productId);
    if (product === undefined) return [];
    const result = version ? getVersionStatus(fixesById.get(productId) ?? [], version) : null;
    return {
      id: productId,
      name: product.name,
      version,
      versionStatus: result?.status ?? null,
      fixedVersion: result?.fixedVersion ?? null,
      affectedRange: result?.fix?.affectedRange ?? null,
    };
  });
  return sortBy(cveFollows, [({ versionStatus }) => STATUS_ORDER.indexOf(versionStatus)]);
}
