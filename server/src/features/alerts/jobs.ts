import { defineJob } from "../../jobs/job.ts";
import type { ItemChange } from "../items/item-change.ts";

export const matchItemsJob = defineJob<{ changes: ItemChange[] }>({ name: "match-items" });
