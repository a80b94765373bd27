import { defineJob } from "../../jobs/job.ts";

/** Pauses the rules that exceed their plan, and resumes those that it covers again. */
export const enforceRuleLimitsJob = defineJob({ name: "enforce-rule-limits", policy: "stately" });

export const refreshSuggestionsJob = defineJob({ name: "refresh-suggestions", policy: "stately" });
