import { subHours } from "date-fns/subHours";
import { and, desc, eq, isNull, lt, max, or, sql } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import { upsertRows } from "../../../db/bulk-rows.ts";
import { cves } from "../../cves/tables.ts";
import { listUnresolvedIncreaseIds } from "../../epss/increases.ts";
import { withItemWriteLock } from "../../items/item-lock.ts";
import type { AlertOptions } from "../../items/save-items.ts";
import { itemCves, items } from "../../items/tables.ts";
import { ZERO_COUNTS } from "../importer.ts";
import { saveRecords } from "../save-cves.ts";
import type { NvdClient } from "./nvd-client.ts";
import type { NvdPass, NvdPoll } from "./nvd-poll.ts";

/** NVD's limit for the `cveIds` parameter. */
export const LOOKUP_BATCH_SIZE = 100;

const RETRY_INTERVAL_HOURS = 24;

/**
 * Returns a batch of ids that items name and that have no NVD record, the newest item's first. An
 * id that NVD had no record for is returned daily for a week; if it is published later, the sync
 * imports it. When no item has such an id, it returns the ids that Rising EPSS lists without a
 * product.
 */
export async function listUnresolvedCveIds({ db, clock }: Context): Promise<string[]> {
  const isRetryDue = and(
    lt(cves.nvdCheckedAt, subHours(clock.now(), RETRY_INTERVAL_HOURS)),
    lt(cves.nvdCheckedAt, sql`${items.fetchedAt} + interval '7 days'`),
  );
  const rows = await db
    .select({ cveId: itemCves.cveId })
    .from(itemCves)
    .innerJoin(items, eq(items.id, itemCves.itemId))
    .leftJoin(cves, eq(cves.id, itemCves.cveId))
    .where(and(isNull(cves.publishedAt), or(isNull(cves.nvdCheckedAt), isRetryDue)))
    .groupBy(itemCves.cveId)
    .orderBy(desc(max(items.publishedAt)))
    .limit(LOOKUP_BATCH_SIZE);
  if (rows.length === 0) return listUnresolvedIncreaseIds(db, LOOKUP_BATCH_SIZE);
  return rows.map(({ cveId }) => cveId);
}

/** Stores NVD's records of at most `LOOKUP_BATCH_SIZE` ids. It creates no item. */
export async function lookUpCves(
  context: Context,
  client: NvdClient,
  cveIds: string[],
  options: AlertOptions,
): Promise<void> {
  const { records } = await client.fetchPage({ cveIds: cveIds.join() });
  await saveRecords(context, "nvd", records, options);
  const checks = cveIds.map((id) => ({ id, nvdCheckedAt: context.clock.now() }));
  await withItemWriteLock(context, (tx) => upsertRows(tx, cves, ["id"], checks));
}

/**
 * The pass is optional, because failed lookups must not mark NVD as delayed while new CVEs are
 * still imported.
 */
export function createLookupPass({ context, client, isFirstImport }: NvdPoll): NvdPass {
  return {
    id: "lookups",
    isOptional: true,
    async readPage() {
      const cveIds = await listUnresolvedCveIds(context);
      if (cveIds.length === 0) return null;
      await lookUpCves(context, client, cveIds, { shouldAlert: !isFirstImport });
      return ZERO_COUNTS;
    },
  };
}
