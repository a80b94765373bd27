import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { reclassifyItemsJob } from "./jobs.ts";
import { reclassifyItems } from "./reclassify-items.ts";

export const itemWorkers: Worker[] = [
  defineWorker({
    job: reclassifyItemsJob,
    cron: "*/15 * * * *",
    handle: (context, _data, { signal }) => reclassifyItems(context, signal),
  }),
];
