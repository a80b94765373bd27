import { defineJob } from "../../jobs/job.ts";

export type LargeIncrease = { cveId: string; previousScore: number; score: number };

export interface EpssItemUpdate {
  sourceId: string;
  scoreDate: string;
  /** False for the first import and for a model change. */
  shouldAlert: boolean;
  largeIncreases: LargeIncrease[];
}

/** Applies newly imported scores to the items. */
export const updateEpssItemsJob = defineJob<EpssItemUpdate>({ name: "update-epss-items" });

/** Imports one dated file into the history. */
export const backfillEpssDayJob = defineJob<{ sourceId: string; scoreDate: string }>({
  name: "backfill-epss-day",
  retryLimit: 3,
  retryDelay: 60,
  retryDelayMax: 900,
});
