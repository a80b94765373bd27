import { defineJob } from "../../jobs/job.ts";

export const pruneSearchDocumentsJob = defineJob({
  name: "prune-search-documents",
  policy: "stately",
});

export const snapshotSavedSearchesJob = defineJob({
  name: "snapshot-saved-searches",
  policy: "stately",
});
