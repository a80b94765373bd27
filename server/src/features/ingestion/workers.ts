import type { Worker } from "../../jobs/worker.ts";
import { backfillEpssDayWorker } from "./import-epss.ts";
import { enqueueDuePollsWorker, pollSourceWorker } from "./poll-workers.ts";
import { reclassifyCvesWorker } from "./reclassify-cves.ts";
import { updateEpssItemsWorker } from "./update-epss-items.ts";

export const ingestionWorkers: Worker[] = [
  pollSourceWorker,
  enqueueDuePollsWorker,
  reclassifyCvesWorker,
  updateEpssItemsWorker,
  backfillEpssDayWorker,
];
