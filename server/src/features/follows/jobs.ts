import { defineJob } from "../../jobs/job.ts";

export const moveAbsorbedProductsJob = defineJob({
  name: "move-absorbed-products",
  policy: "stately",
});
