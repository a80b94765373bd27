import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { routeToWebhooksJob } from "./jobs.ts";
import { routeToWebhooks } from "./route-to-webhooks.ts";

export const orgWorkers: Worker[] = [
  defineWorker({
    job: routeToWebhooksJob,
    handle: (context, { posts }) => routeToWebhooks(context, posts),
  }),
];
