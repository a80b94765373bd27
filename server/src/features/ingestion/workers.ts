import type { Worker } from "../../jobs/worker.ts";
import { backfillEpssDayWorker } from "./import-epss.ts";
import { updateEpssItemsWorker } from "./update-epss-items.ts";

export const ingestionWorkers: Worker[] = [updateEpssItemsWorker, backfillEpssDayWorker];
