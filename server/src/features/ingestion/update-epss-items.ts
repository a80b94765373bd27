import { and, eq, lte, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { defineWorker } from "../../jobs/worker.ts";
import { type EpssItemUpdate, type LargeIncrease, updateEpssItemsJob } from "../epss/jobs.ts";
import { epssDays } from "../epss/tables.ts";
import type { Entry } from "../items/entry.ts";
import { buildIncreaseText } from "../items/increase-text.ts";
import { withItemWriteLock } from "../items/item-lock.ts";
import { refreshItems } from "../items/refresh-items.ts";
import { storeEntries } from "../items/store-entries.ts";
import { syncTaskEpssJob } from "../tasks/jobs.ts";

const BATCH_SIZE = 200;

function buildIncreaseEntry(
  { cveId, previousScore, score }: LargeIncrease,
  scoreDate: string,
): Entry {
  const epssChange = { previousScore, score, scoreDate };
  return {
    externalId: `${cveId}@${scoreDate}`,
    kind: "epss_increase",
    ...buildIncreaseText(cveId, epssChange),
    epssChange,
    url: `https://www.first.org/epss/?cve=${cveId}&date=${scoreDate}`,
    publishedAt: null,
    cveIds: [cveId],
    statedSeverity: null,
  };
}

async function storeIncreaseItems(context: Context, update: EpssItemUpdate): Promise<void> {
  const source = context.sources.get(update.sourceId);
  if (source === undefined) throw new Error(`Unknown source "${update.sourceId}"`);

  const entries = update.largeIncreases.map((increase) =>
    buildIncreaseEntry(increase, update.scoreDate),
  );
  await storeEntries(context, source, entries, { shouldAlert: update.shouldAlert });
}

/**
 * Refreshes the items whose stored score differs from the highest current score of their CVEs.
 * Comparing state, not a list of changes, lets a retry resume and repairs a missed day.
 */
async function refreshOutdatedItems(context: Context, shouldAlert: boolean): Promise<void> {
  // Waits for a writer that read the previous scores, so that the query below sees its items.
  await withItemWriteLock(context, async () => {});
  const { rows } = await context.db.execute<{ id: string }>(sql`
    select id from items
    where cardinality(cve_ids) > 0
      and epss is distinct from (select max(score) from epss_scores where cve_id = any(cve_ids))
  `);
  const outdatedIds = rows.map(({ id }) => id);
  for (const itemIds of chunk(outdatedIds, BATCH_SIZE)) {
    await withItemWriteLock(context, (tx) => refreshItems(context, tx, itemIds, { shouldAlert }));
  }
}

export const updateEpssItemsWorker = defineWorker({
  job: updateEpssItemsJob,
  async handle(context, update) {
    await enqueueJobs(context.jobQueue, context.db, syncTaskEpssJob, [{ data: {} }]);
    await storeIncreaseItems(context, update);
    await refreshOutdatedItems(context, update.shouldAlert);
    await context.db
      .update(epssDays)
      .set({ isRescoringItems: false })
      .where(and(eq(epssDays.isRescoringItems, true), lte(epssDays.scoreDate, update.scoreDate)));
  },
});
