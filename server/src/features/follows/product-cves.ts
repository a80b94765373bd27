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

/** Newest first. With `versionStatus`, a page can be short or empty and still have a next one. */
export async function listProductCves(
  executor: Executor,
  productId: string,
  { version, versionStatus: statuses, cursor, limit }: ProductCveQuery,
): Promise<Page<ProductCve>> {
  const scanCount = statuses.length === 0 ? limit : MAX_CHECKED_CVE_COUNT;
  const afterKey = decodeCursor(cursor, linkKeySchema);
  const storedLinks = await loadCveLinks(executor, productId, scanCount + 1, afterKey);
  const links = version ? await completeLinkFixes(executor, storedLinks) : storedLinks;

  const pageLinks: CheckedLink[] = [];
  let lastLink: CveLink | undefined;
  for (const link of links.slice(0, scanCount)) {
    const checkedLink = checkLink(link, version);
    if (statuses.length === 0 || statuses.some((status) => status === checkedLink.versionStatus)) {
      if (pageLinks.length === limit) break;
      pageLinks.push(checkedLink);
    }
    lastLink = link;
  }
  const nextKey = lastLink && lastLink !== links.at(-1) && [lastLink.publishedAt, lastLink.cveId];
  return {
    items: await describeLinks(executor, pageLinks),
    nextCursor: nextKey ? encodeCursor(nextKey) : null,
  };
}
