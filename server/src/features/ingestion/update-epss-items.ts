import { and, eq, lte } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { defineWorker } from "../../jobs/worker.ts";
import { type EpssItemUpdate, type LargeIncrease, updateEpssItemsJob } from "../epss/jobs.ts";
import { epssDays } from "../epss/tables.ts";
import { applyEpssScores } from "../items/apply-epss-scores.ts";
import type { Entry } from "../items/entry.ts";
import { buildIncreaseText } from "../items/increase-text.ts";
import { storeEntries } from "../items/store-entries.ts";
import { syncTaskEpssJob } from "../tasks/jobs.ts";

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

export const updateEpssItemsWorker = defineWorker({
  job: updateEpssItemsJob,
  async handle(context, update) {
    await enqueueJobs(context.jobQueue, context.db, syncTaskEpssJob, [{ data: {} }]);
    await storeIncreaseItems(context, update);
    await applyEpssScores(context, { shouldAlert: update.shouldAlert });
    await context.db
      .update(epssDays)
      .set({ isRescoringItems: false })
      .where(and(eq(epssDays.isRescoringItems, true), lte(epssDays.scoreDate, update.scoreDate)));
  },
});
