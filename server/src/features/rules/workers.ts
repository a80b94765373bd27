import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { disableExcessRules } from "./enforce-limits.ts";
import { enforceRuleLimitsJob, refreshSuggestionsJob } from "./jobs.ts";
import { refreshSuggestions } from "./suggestions.ts";

export const ruleWorkers: Worker[] = [
  defineWorker({
    job: enforceRuleLimitsJob,
    cron: "* * * * *",
    handle: (context) => disableExcessRules(context.db, context.clock.now()),
  }),
  defineWorker({
    job: refreshSuggestionsJob,
    cron: "* * * * *",
    handle: (context) => refreshSuggestions(context.db),
  }),
];
