import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { createAlerts } from "./create-alerts.ts";
import { deliverPushes } from "./deliver-pushes.ts";
import { deliverPushesJob, matchItemsJob } from "./jobs.ts";

export const alertWorkers: Worker[] = [
  defineWorker({
    job: matchItemsJob,
    pollingIntervalSeconds: 5,
    prepare: getActiveRuleMatcher,
    handle: (context, { changes }) => createAlerts(context, changes),
  }),
  defineWorker({
    job: deliverPushesJob,
    pollingIntervalSeconds: 5,
    concurrency: 4,
    handle: deliverPushes,
  }),
];
