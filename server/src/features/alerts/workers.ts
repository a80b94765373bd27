import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { addMissingFields } from "../items/item-change.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { createAlerts } from "./create-alerts.ts";
import { deliverPushes } from "./deliver-pushes.ts";
import {
  deliverPushesJob,
  createAlertsJob,
  endQuietHoursJob,
  matchItemsJob,
  pruneAlertsJob,
  releasePushesJob,
} from "./jobs.ts";
import { matchItems } from "./match-items.ts";
import { pruneAlerts } from "./prune-alerts.ts";
import { endQuietHours } from "./quiet-hours.ts";
import { releasePushes } from "./schedule-pushes.ts";

export const alertWorkers: Worker[] = [
  defineWorker({
    job: matchItemsJob,
    pollingIntervalSeconds: 5,
    concurrency: 2,
    prepare: getActiveRuleMatcher,
    handle: (context, { changes }) => matchItems(context, changes.map(addMissingFields)),
  }),
  defineWorker({
    job: createAlertsJob,
    pollingIntervalSeconds: 1,
    concurrency: 3,
    handle: createAlerts,
  }),
  defineWorker({
    job: releasePushesJob,
    pollingIntervalSeconds: 1,
    concurrency: 2,
    handle: releasePushes,
  }),
  defineWorker({
    job: deliverPushesJob,
    pollingIntervalSeconds: 2,
    concurrency: 4,
    handle: deliverPushes,
  }),
  defineWorker({ job: endQuietHoursJob, cron: "* * * * *", handle: endQuietHours }),
  defineWorker({ job: pruneAlertsJob, cron: "17 * * * *", handle: pruneAlerts }),
];
