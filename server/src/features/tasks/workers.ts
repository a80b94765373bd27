import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { releaseAssignments } from "./assign-tasks.ts";
import {
  notifyAssigneeJob,
  releaseAssignmentsJob,
  syncCveTasksJob,
  syncFollowTasksJob,
  syncTaskEpssJob,
} from "./jobs.ts";
import { notifyAssignee } from "./notify-assignee.ts";
import { syncCveTasks, syncOutdatedFollows, syncTaskEpss } from "./sync-follows.ts";

export const taskWorkers: Worker[] = [
  defineWorker({
    job: syncFollowTasksJob,
    // It also runs at start, which creates the tasks for the follows of an earlier release.
    cron: "*/10 * * * *",
    handle: (context) => syncOutdatedFollows(context),
  }),
  defineWorker({
    job: syncCveTasksJob,
    handle: (context, { cveIds }) => syncCveTasks(context, cveIds),
  }),
  defineWorker({ job: syncTaskEpssJob, handle: syncTaskEpss }),
  defineWorker({ job: notifyAssigneeJob, handle: notifyAssignee }),
  defineWorker({ job: releaseAssignmentsJob, handle: releaseAssignments }),
];
