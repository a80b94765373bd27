import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { moveAbsorbedProductsJob } from "./jobs.ts";
import { moveAbsorbedProducts } from "./move-absorbed-products.ts";

export const followWorkers: Worker[] = [
  defineWorker({
    job: moveAbsorbedProductsJob,
    // It also runs at start. The repeats move what an outgoing server wrote during a deploy.
    cron: "*/10 * * * *",
    handle: (context) => moveAbsorbedProducts(context.db),
  }),
];
