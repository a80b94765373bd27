import { lt } from "drizzle-orm";

import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { getSearchIndexStart } from "../items/index-items.ts";
import { pruneSearchDocumentsJob, snapshotSavedSearchesJob } from "./jobs.ts";
import { storeMissingSnapshots } from "./new-matches.ts";
import { searchDocuments } from "./tables.ts";

/** Keeps the index's size, and therefore search latency, independent of the installation's age. */
const pruneSearchDocumentsWorker = defineWorker({
  job: pruneSearchDocumentsJob,
  cron: "17 * * * *",
  async handle({ db, clock }) {
    await db
      .delete(searchDocuments)
      .where(lt(searchDocuments.publishedAt, getSearchIndexStart(clock.now())));
  },
});

const snapshotSavedSearchesWorker = defineWorker({
  job: snapshotSavedSearchesJob,
  cron: "47 * * * *",
  handle: storeMissingSnapshots,
});

export const searchWorkers: Worker[] = [pruneSearchDocumentsWorker, snapshotSavedSearchesWorker];
