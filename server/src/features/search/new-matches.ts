import { and, eq, gt, lte, notExists, type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Executor } from "../../db/database.ts";
import type { Tier } from "../entitlements/tier-limits.ts";
import { buildSearchCondition } from "./search-condition.ts";
import { countMatches } from "./search-queries.ts";
import { resolveSearchRange } from "./search-range.ts";
import {
  type SavedSearchRow,
  savedSearches,
  savedSearchSnapshots as snapshots,
  searchDocuments,
} from "./tables.ts";

const MAX_NEW_MATCH_COUNT = 100;

/** A snapshot covers the longest window, so that an upgrade does not make older items new. */
const SNAPSHOT_TIER: Tier = "enterprise";

function buildMatchCondition(context: Context, tier: Tier, row: SavedSearchRow): SQL | undefined {
  const { range } = resolveSearchRange(row.filters, tier, context.clock.now());
  return buildSearchCondition(context, { ...row.filters, q: row.query }, range);
}

/** Records the matches of `row` that were fetched by its `lastRunAt`. `tx` must lock the row. */
export async function storeSnapshot(
  context: Context,
  tx: Executor,
  row: SavedSearchRow,
): Promise<void> {
  const matches = tx
    .select({ itemId: searchDocuments.itemId })
    .from(searchDocuments)
    .where(
      and(
        buildMatchCondition(context, SNAPSHOT_TIER, row),
        lte(searchDocuments.fetchedAt, row.lastRunAt),
      ),
    );
  await tx
    .insert(snapshots)
    .values({ savedSearchId: row.id, itemIds: sql`array${matches}` })
    .onConflictDoUpdate({
      target: snapshots.savedSearchId,
      set: { itemIds: sql`excluded.item_ids` },
    });
}

/** A migration cannot parse queries, so it leaves the searches that it finds without a snapshot. */
export async function storeMissingSnapshots(context: Context): Promise<void> {
  const { db } = context;
  const searches = await db
    .select({ id: savedSearches.id })
    .from(savedSearches)
    .where(
      notExists(db.select().from(snapshots).where(eq(snapshots.savedSearchId, savedSearches.id))),
    );
  for (const { id } of searches) {
    await db.transaction(async (tx) => {
      const [row] = await tx
        .select()
        .from(savedSearches)
        .where(eq(savedSearches.id, id))
        .for("no key update");
      if (row !== undefined) await storeSnapshot(context, tx, row);
    });
  }
}

/** Counts the matches that are not in the snapshot, or without one, those fetched since the run. */
export async function countNewMatches(
  context: Context,
  tier: Tier,
  row: SavedSearchRow,
): Promise<number> {
  const fromSnapshot = sql`from ${snapshots} where ${eq(snapshots.savedSearchId, row.id)}`;
  const isNew = sql`case when exists (select ${fromSnapshot})
    then ${searchDocuments.itemId} not in (select unnest(${snapshots.itemIds}) ${fromSnapshot})
    else ${gt(searchDocuments.fetchedAt, row.lastRunAt)} end`;
  const condition = and(buildMatchCondition(context, tier, row), isNew);
  return countMatches(context.db, condition, MAX_NEW_MATCH_COUNT);
}
