import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { pruneStoryCards } from "./cards/snapshots.ts";
import { pruneStoryCardsJob, reclassifyItemsJob } from "./jobs.ts";
import { reclassifyItems, requestReclassification } from "./reclassify-items.ts";

export const itemWorkers: Worker[] = [
  defineWorker({
    job: reclassifyItemsJob,
    cron: "*/15 * * * *",
    prepare: requestReclassification,
    handle: (context, _data, { signal }) => reclassifyItems(context, signal),
  }),
  defineWorker({ job: pruneStoryCardsJob, cron: "41 */6 * * *", handle: pruneStoryCards }),
];
