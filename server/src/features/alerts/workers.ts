import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { matchItemsJob } from "./jobs.ts";

export const alertWorkers: Worker[] = [defineWorker({ job: matchItemsJob, async handle() {} })];
