import { alertWorkers } from "./features/alerts/workers.ts";
import { authWorkers } from "./features/auth/workers.ts";
import { digestWorkers } from "./features/digests/workers.ts";
import { followWorkers } from "./features/follows/workers.ts";
import { ingestionWorkers } from "./features/ingestion/workers.ts";
import { itemWorkers } from "./features/items/workers.ts";
import { orgWorkers } from "./features/orgs/workers.ts";
import { ruleWorkers } from "./features/rules/workers.ts";
import { searchWorkers } from "./features/search/workers.ts";
import { storyWorkers } from "./features/stories/workers.ts";
import { taskWorkers } from "./features/tasks/workers.ts";
import type { Worker } from "./jobs/worker.ts";

export const workers: Worker[] = [
  ...authWorkers,
  ...followWorkers,
  ...itemWorkers,
  ...storyWorkers,
  ...searchWorkers,
  ...ruleWorkers,
  ...alertWorkers,
  ...digestWorkers,
  ...orgWorkers,
  ...taskWorkers,
  ...ingestionWorkers,
];
