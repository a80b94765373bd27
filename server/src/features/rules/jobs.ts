import { defineJob } from "../../jobs/job.ts";

/** Disables the rules that exceed their owner's tier. */
export const enforceRuleLimitsJob = defineJob({ name: "enforce-rule-limits", policy: "stately" });

export const refreshSuggestionsJob = defineJob({ name: "refresh-suggestions", policy: "stately" });
