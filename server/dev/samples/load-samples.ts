import { desc } from "drizzle-orm";
import { rangeRight } from "es-toolkit";

import type { Context } from "../../src/context.ts";
import { cveRecords, cves } from "../../src/features/cves/tables.ts";
import type { EpssFile } from "../../src/features/epss/epss-file.ts";
import { type EpssItemUpdate, updateEpssItemsJob } from "../../src/features/epss/jobs.ts";
import { withStagedFile } from "../../src/features/epss/stage-file.ts";
import { storeStagedDay } from "../../src/features/epss/store-day.ts";
import { epssDays, epssHistory, epssScores } from "../../src/features/epss/tables.ts";
import { fetchDatedFile, importEpssFile } from "../../src/features/ingestion/import-epss.ts";
import { pollSource } from "../../src/features/ingestion/poll-source.ts";
import { updateEpssItemsWorker } from "../../src/features/ingestion/update-epss-items.ts";
import { storyCardProducts, storyCards } from "../../src/features/items/cards/tables.ts";
import { items } from "../../src/features/items/tables.ts";
import { sources } from "../../src/features/sources/tables.ts";
import { rewindCveList } from "../rewind-cve-list.ts";
import { EPSS_HISTORY_DAY_COUNT, SAMPLE_MODEL_PREFIX } from "./epss-files.ts";
import { saveSampleModules } from "./module-index.ts";
import { CVE_LIST_SOURCE_ID } from "./sample-cve-list.ts";
import { claimSampleDatabase } from "./sample-database.ts";
import { FAILING_SOURCE_ID } from "./sample-host.ts";
import { getSampleDate, getSampleTime } from "./sample-time.ts";

const EPSS_SOURCE_ID = "first-epss";
/** The newest days are imported as a running server would have, so they create increase items. */
const LIVE_DAY_COUNT = 4;
/** Sorts each day's increase items after the day's first articles. */
const IMPORT_AGE_DAYS = 0.1;
const DELAYED_FAILURE_COUNT = 3;

async function deleteSamples({ db }: Context): Promise<void> {
  await db.transaction(async (tx) => {
    for (const table of [
      storyCards,
      storyCardProducts,
      items,
      cves,
      cveRecords,
      epssScores,
      epssHistory,
      epssDays,
    ])
      await tx.delete(table);
    await tx
      .update(sources)
      .set({ lastSuccessAt: null, etag: null, lastModified: null, syncCursor: null });
  });
}

async function pollSources(context: Context, sourceIds: string[]): Promise<void> {
  for (const sourceId of sourceIds) {
    const result = await pollSource(context, sourceId);
    if (result.status === "failed" && sourceId !== FAILING_SOURCE_ID) {
      throw new Error(`Sample source "${sourceId}" failed: ${result.cause}`);
    }
  }
}

async function fetchEpssFile(context: Context, scoreDate: string): Promise<EpssFile> {
  const source = context.sources.get(EPSS_SOURCE_ID);
  const file = source && (await fetchDatedFile(context, source.url, scoreDate));
  if (!file) throw new Error(`The sample host has no EPSS file for ${scoreDate}`);
  return file;
}

async function loadEpssHistory(context: Context, now: Date): Promise<void> {
  for (const ageDays of rangeRight(LIVE_DAY_COUNT, EPSS_HISTORY_DAY_COUNT + 1)) {
    const file = await fetchEpssFile(context, getSampleDate(now, ageDays));
    const { scoreDate, modelVersion } = file;
    await withStagedFile(context.db, file, (tx, rowCount) =>
      storeStagedDay(tx, { scoreDate, modelVersion, rowCount }),
    );
  }
}

async function importLiveEpssDays(context: Context, now: Date): Promise<void> {
  const { jobQueue } = context;
  for (const ageDays of rangeRight(LIVE_DAY_COUNT)) {
    const clock = { now: () => getSampleTime(now, ageDays + IMPORT_AGE_DAYS) };
    const file = await fetchEpssFile(context, getSampleDate(now, ageDays));
    await importEpssFile(context, EPSS_SOURCE_ID, file);
    for (const job of await jobQueue.fetch<EpssItemUpdate>(updateEpssItemsJob.name)) {
      const attempt = { retryCount: 0, signal: new AbortController().signal };
      await updateEpssItemsWorker.handle({ ...context, clock }, job.data, attempt);
      await jobQueue.complete(updateEpssItemsJob.name, job.id);
    }
  }
}

/**
 * Imports the sample host's data. Call it before the workers start, on a context whose catalogue
 * is the host's. Samples from an earlier UTC day are replaced, which also deletes their alerts and
 * acknowledgements. Returns false, having changed nothing, when today's samples are present.
 */
export async function loadSamples(context: Context): Promise<boolean> {
  await claimSampleDatabase(context.config.DATABASE_URL);
  const now = context.clock.now();
  const [newestDay] = await context.db
    .select()
    .from(epssDays)
    .orderBy(desc(epssDays.scoreDate))
    .limit(1);
  if (newestDay && !newestDay.modelVersion.startsWith(SAMPLE_MODEL_PREFIX)) {
    throw new Error("DATABASE_URL names a database with real data, which samples would replace");
  }
  if (newestDay?.scoreDate === getSampleDate(now, 0)) return false;

  const feedIds = [...context.sources.values()]
    .filter(({ active, parserId }) => active && parserId === "feed")
    .map(({ id }) => id);
  const failingIds = Array<string>(DELAYED_FAILURE_COUNT - 1).fill(FAILING_SOURCE_ID);

  await deleteSamples(context);
  await rewindCveList(context);
  await pollSources(context, [CVE_LIST_SOURCE_ID]);
  // NVD is imported last, so that its scores are applied to the items of the other sources.
  await Promise.all([
    loadEpssHistory(context, now),
    pollSources(context, [...failingIds, ...feedIds, "cisa-kev", "nvd"]),
  ]);
  await saveSampleModules(context, now);
  await importLiveEpssDays(context, now);
  await pollSources(context, [EPSS_SOURCE_ID, "metasploit"]);
  return true;
}
