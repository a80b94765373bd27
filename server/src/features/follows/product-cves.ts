import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { decodeCursor, encodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { timestampSchema } from "../../http/request-schemas.ts";
import { loadItemRatings } from "../cves/item-ratings.ts";
import { decideRating, UNRATED } from "../cves/rating.ts";
import { cveIdSchema } from "../cves/schemas.ts";
import { cves } from "../cves/tables.ts";
import type { Fix } from "../cves/versions/fix.ts";
import { getVersionStatus } from "../cves/versions/version-status.ts";
import { epssScores } from "../epss/tables.ts";
import { completeLinkFixes } from "./link-fixes.ts";
import type { ProductCve, VersionStatus } from "./schemas.ts";
import { cveProducts } from "./tables.ts";

/** The most CVEs that one request compares a version with. */
export const MAX_CHECKED_CVE_COUNT = 500;

const FILTER_BATCH_SIZE = 128;

const linkKeySchema = z.tuple([timestampSchema, cveIdSchema]);

interface CveLink {
  cveId: string;
  productId: string;
  publishedAt: Date;
  fixes: Fix[] | null;
}

type CheckedLink = CveLink & Pick<ProductCve, "versionStatus" | "fixedVersion">;

type ProductCveQuery = PageQuery & { version?: string; versionStatus: VersionStatus[] };

/** Returns a product's newest CVEs, or those that follow `afterKey`. */
export function loadCveLinks(
  executor: Executor,
  productId: string,
  rowCount: number,
  afterKey: z.output<typeof linkKeySchema> | null = null,
): Promise<CveLink[]> {
  const { cveId, publishedAt, fixes } = cveProducts;
  return executor
    .select({ cveId, productId: cveProducts.productId, publishedAt, fixes })
    .from(cveProducts)
    .where(
      and(
        eq(cveProducts.productId, productId),
        afterKey ? sql`${[publishedAt, cveId]} < ${afterKey}` : undefined,
      ),
    )
    .orderBy(desc(publishedAt), desc(cveId))
    .limit(rowCount);
}

function checkLink(link: CveLink, version: string | undefined): CheckedLink {
  const result = version ? getVersionStatus(link.fixes ?? [], version) : null;
  return {
    versionStatus: result?.status ?? null,
    fixedVersion: result?.fixedVersion ?? null,
    ...link,
  };
}

async function describeLinks(executor: Executor, links: CheckedLink[]): Promise<ProductCve[]> {
  const { id, headline, kevDescription, cvssScore, kev, exploitation } = cves;
  const cveIds = links.map(({ cveId }) => cveId);
  const rows = await executor
    .select({ id, headline, kevDescription, cvssScore, kev, exploitation, epss: epssScores.score })
    .from(cves)
    .leftJoin(epssScores, eq(epssScores.cveId, id))
    .where(equalsAny(id, cveIds));
  const unscoredIds = rows.filter((row) => !row.cvssScore).map((row) => row.id);
  const itemRatings = await loadItemRatings(executor, unscoredIds);

  return links.flatMap(({ cveId, publishedAt, versionStatus, fixedVersion }) => {
    const row = rows.find((candidate) => candidate.id === cveId);
    if (row === undefined) return [];
    const { severity } = decideRating(row, () => itemRatings.get(cveId) ?? UNRATED);
    const title = row.headline ?? row.kevDescription ?? cveId;
    return { title, publishedAt, severity, versionStatus, fixedVersion, ...row };
  });
}

/** Yields a product's CVEs after `cursor`, newest first, loading `batchSize` at a time. */
async function* iterateLinks(
  executor: Executor,
  productId: string,
  { version, cursor }: ProductCveQuery,
  batchSize: number,
): AsyncGenerator<CheckedLink> {
  let afterKey = decodeCursor(cursor, linkKeySchema);
  do {
    const storedLinks = await loadCveLinks(executor, productId, batchSize, afterKey);
    const links = version ? await completeLinkFixes(executor, storedLinks) : storedLinks;
    for (const link of links) yield checkLink(link, version);
    const lastLink = links[batchSize - 1];
    afterKey = lastLink ? [lastLink.publishedAt, lastLink.cveId] : null;
  } while (afterKey !== null);
}

/** Newest first. With `versionStatus`, a page can be short or empty and still have a next one. */
export async function listProductCves(
  executor: Executor,
  productId: string,
  query: ProductCveQuery,
): Promise<Page<ProductCve>> {
  const { versionStatus: statuses, limit } = query;
  const batchSize = statuses.length === 0 ? limit + 1 : FILTER_BATCH_SIZE;
  const pageLinks: CheckedLink[] = [];
  let checkedCount = 0;
  let lastKey: unknown[] = [];
  let nextCursor: string | null = null;
  for await (const link of iterateLinks(executor, productId, query, batchSize)) {
    const isListed =
      statuses.length === 0 || statuses.some((status) => status === link.versionStatus);
    if (checkedCount === MAX_CHECKED_CVE_COUNT || (isListed && pageLinks.length === limit)) {
      nextCursor = encodeCursor(lastKey);
      break;
    }
    if (isListed) pageLinks.push(link);
    checkedCount += 1;
    lastKey = [link.publishedAt, link.cveId];
  }
  return { items: await describeLinks(executor, pageLinks), nextCursor };
}
