import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { assignAndMatchItems } from "./assignment/assign-stories.ts";
import { maintainStories } from "./assignment/maintain-stories.ts";
import { assignStoriesJob, maintainStoriesJob } from "./jobs.ts";

export const storyWorkers: Worker[] = [
  defineWorker({ job: assignStoriesJob, pollingIntervalSeconds: 5, handle: assignAndMatchItems }),
  defineWorker({
    job: maintainStoriesJob,
    cron: "43 3 * * *",
    handle: (context, _data, { signal }) => maintainStories(context, signal),
  }),
];
