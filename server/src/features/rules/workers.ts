import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { enforceRuleLimits } from "./enforce-limits.ts";
import { enforceRuleLimitsJob, refreshSuggestionsJob } from "./jobs.ts";
import { refreshSuggestions } from "./suggestions.ts";

export const ruleWorkers: Worker[] = [
  defineWorker({
    job: enforceRuleLimitsJob,
    cron: "* * * * *",
    handle: (context) => enforceRuleLimits(context.db, context.clock.now()),
  }),
  defineWorker({
    job: refreshSuggestionsJob,
    cron: "* * * * *",
    handle: (context) => refreshSuggestions(context.db),
  }),
];
