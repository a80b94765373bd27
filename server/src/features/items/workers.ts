import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { reclassifyItemsJob } from "./jobs.ts";
import { reclassifyItems, requestReclassification } from "./reclassify-items.ts";

export const itemWorkers: Worker[] = [
  defineWorker({
    job: reclassifyItemsJob,
    cron: "*/15 * * * *",
    prepare: requestReclassification,
    handle: (context, _data, { signal }) => reclassifyItems(context, signal),
  }),
];
