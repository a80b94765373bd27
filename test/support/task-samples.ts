import { addDays, format } from "date-fns";

import type { TaskDetail } from "@/lib/api/types";

import { buildOrganisation } from "../../dev/in-memory-api/features/orgs";
import { buildTask, buildTaskGroup } from "../../dev/in-memory-api/features/tasks";
import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";
import { seedOrganisation } from "./account-samples";
import { FORTIOS, JENKINS, seedProducts } from "./product-samples";
import { renderApp, type RenderAppOptions } from "./render-app";
import { advanceTime } from "./user-steps";

export const KEV_TASK = buildTask({
  priority: "now",
  priorityReason: "kev",
  reason: "Known exploited",
  kev: true,
  exploitation: "active",
  kevDueDate: format(addDays(new Date(), 3), "yyyy-MM-dd"),
  fixedVersion: "7.4.9",
});

const JENKINS_FIELDS = { productId: JENKINS.id, productName: JENKINS.name };

export const JENKINS_TASKS: [TaskDetail, TaskDetail] = [
  buildTask({
    ...JENKINS_FIELDS,
    id: "jenkins-1",
    cveId: "CVE-2027-20001",
    title: "Path traversal",
  }),
  buildTask({ ...JENKINS_FIELDS, id: "jenkins-2", cveId: "CVE-2027-20002", title: "Stored XSS" }),
];

/** Stores `KEV_TASK` with `overrides`, and a grouped row of `JENKINS_TASKS`. */
export function seedTasks(api: InMemoryApi, overrides: Partial<TaskDetail> = {}): void {
  const kevTask = { ...KEV_TASK, ...overrides };
  const [firstTask, secondTask] = [{ ...JENKINS_TASKS[0] }, { ...JENKINS_TASKS[1] }];
  seedProducts(api, [FORTIOS, JENKINS]);
  api.state.tasks = [kevTask, firstTask, secondTask];
  api.state.taskGroups = [
    buildTaskGroup([kevTask]),
    buildTaskGroup([firstTask, secondTask], { fixedVersion: "2.541" }),
  ];
  Object.assign(api.state.taskSummary, { actNowCount: 1, plannedCount: 2, closedCount: 11 });
}

export function seedSharedList({ state }: InMemoryApi): void {
  seedOrganisation(state, buildOrganisation());
  state.taskSummary.isShared = true;
}

interface RenderTasksOptions extends RenderAppOptions {
  /** Overrides the fields of `KEV_TASK`. */
  task?: Partial<TaskDetail>;
}

export async function renderTasks(route: string, { task, ...options }: RenderTasksOptions = {}) {
  const app = await renderApp({
    route,
    ...options,
    seed(api) {
      seedTasks(api, task);
      options.seed?.(api);
    },
  });
  await advanceTime();
  return app;
}
