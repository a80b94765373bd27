import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { disableExcessRules } from "./enforce-limits.ts";
import { enforceRuleLimitsJob } from "./jobs.ts";

export const ruleWorkers: Worker[] = [
  defineWorker({
    job: enforceRuleLimitsJob,
    cron: "* * * * *",
    handle: (context) => disableExcessRules(context.db, context.clock.now()),
  }),
];
