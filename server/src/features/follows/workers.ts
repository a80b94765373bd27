import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { moveAbsorbedProductsJob } from "./jobs.ts";
import { moveAbsorbedProducts } from "./move-absorbed-products.ts";

export const followWorkers: Worker[] = [
  defineWorker({
    job: moveAbsorbedProductsJob,
    // It also runs at start. Later runs move the rows that the previous release wrote during a
    // rolling deploy.
    cron: "*/10 * * * *",
    handle: (context) => moveAbsorbedProducts(context.db),
  }),
];
