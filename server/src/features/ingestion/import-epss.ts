import { eq, gte } from "drizzle-orm";
import { difference, range } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { HttpError } from "../../gateways/http-error.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { defineWorker } from "../../jobs/worker.ts";
import { toUtcDate } from "../../lib/utc-date.ts";
import { type EpssFile, MAX_DECOMPRESSED_BYTES, openEpssFile } from "../epss/epss-file.ts";
import { rebuildIncreases } from "../epss/increases.ts";
import { backfillEpssDayJob, updateEpssItemsJob } from "../epss/jobs.ts";
import { shiftScoreDate } from "../epss/score-date.ts";
import { withStagedFile } from "../epss/stage-file.ts";
import { storeStagedDay } from "../epss/store-day.ts";
import { epssDays } from "../epss/tables.ts";
import { type ImportCounts, type Importer, ZERO_COUNTS } from "./importer.ts";

const BACKFILL_DAY_COUNT = 30;
const DOWNLOAD_LIMITS = { timeoutMs: 120_000, maxBytes: MAX_DECOMPRESSED_BYTES };
/** The publisher returns 403 for a day that it does not have. */
const MISSING_FILE_STATUSES: (number | null)[] = [403, 404];

async function isDayImported({ db }: Context, scoreDate: string): Promise<boolean> {
  return (await db.$count(epssDays, eq(epssDays.scoreDate, scoreDate))) > 0;
}

/**
 * Enqueues the missing days before `scoreDate`, newest first, so a later import also fills a gap.
 */
async function enqueueBackfill(
  { jobQueue }: Context,
  tx: Transaction,
  sourceId: string,
  scoreDate: string,
): Promise<void> {
  const importedDays = await tx
    .select()
    .from(epssDays)
    .where(gte(epssDays.scoreDate, shiftScoreDate(scoreDate, -BACKFILL_DAY_COUNT)));
  const missingDates = difference(
    range(1, BACKFILL_DAY_COUNT + 1).map((age) => shiftScoreDate(scoreDate, -age)),
    importedDays.map((day) => day.scoreDate),
  );
  const requests = missingDates.map((missingDate, index) => ({
    data: { sourceId, scoreDate: missingDate },
    priority: -index,
  }));
  await enqueueJobs(jobQueue, tx, backfillEpssDayJob, requests);
}

/** Commits the file's scores together with the jobs that depend on them, in one transaction. */
export async function importEpssFile(
  context: Context,
  sourceId: string,
  file: EpssFile,
): Promise<ImportCounts> {
  const { scoreDate, modelVersion } = file;
  // A future date would make every later file appear outdated. One day allows for clock skew.
  if (scoreDate > shiftScoreDate(toUtcDate(context.clock.now()), 1)) {
    throw new Error(`EPSS file has a score_date in the future: ${scoreDate}`);
  }
  if (await isDayImported(context, scoreDate)) return ZERO_COUNTS;

  return withStagedFile(context.db, file, async (tx, rowCount) => {
    const day = await storeStagedDay(tx, { scoreDate, modelVersion, rowCount });
    await rebuildIncreases(tx);
    if (!day?.isNewest) return { ...ZERO_COUNTS, unchanged: rowCount };

    const { largeIncreases, isComparable } = day;
    await enqueueJobs(context.jobQueue, tx, updateEpssItemsJob, [
      { data: { sourceId, scoreDate, largeIncreases, shouldAlert: isComparable } },
    ]);
    await enqueueBackfill(context, tx, sourceId, scoreDate);
    return { ...ZERO_COUNTS, ...day.counts };
  });
}

export const importEpss: Importer = async (context, source, state) => {
  const document = await context.gateways.http.fetchDocument(source.url, {
    validators: state,
    ...DOWNLOAD_LIMITS,
  });
  if (document === null) return { counts: ZERO_COUNTS };
  const counts = await importEpssFile(context, source.id, await openEpssFile(document.body));
  return { counts, validators: document.validators };
};

/** Returns null when the publisher has no file for `scoreDate`. */
export async function fetchDatedFile(
  { gateways }: Context,
  sourceUrl: string,
  scoreDate: string,
): Promise<EpssFile | null> {
  const url = new URL(`epss_scores-${scoreDate}.csv.gz`, sourceUrl).href;
  try {
    const document = await gateways.http.fetchDocument(url, DOWNLOAD_LIMITS);
    return document && (await openEpssFile(document.body));
  } catch (error) {
    if (error instanceof HttpError && MISSING_FILE_STATUSES.includes(error.status)) return null;
    throw error;
  }
}

export const backfillEpssDayWorker = defineWorker({
  job: backfillEpssDayJob,
  async handle(context, { sourceId, scoreDate }) {
    const source = context.sources.get(sourceId);
    if (!source?.active || (await isDayImported(context, scoreDate))) return;

    const file = await fetchDatedFile(context, source.url, scoreDate);
    if (file?.scoreDate === scoreDate) await importEpssFile(context, sourceId, file);
    else context.logger.info({ sourceId, scoreDate }, "No EPSS file for this day");
  },
});
