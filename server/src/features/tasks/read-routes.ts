import { z } from "zod";

import { prepareCsvDownload } from "../../http/csv-download.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { createRepeatedParamSchema, idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { EXPORT_LIMIT, PRODUCT_CVE_LIMIT } from "../../http/usage-limits.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { exportTasks } from "./export-tasks.ts";
import { getTaskDetail, listTasks } from "./read-tasks.ts";
import {
  productVersionSchema,
  taskDetailSchema,
  taskFilterSchema,
  taskGroupSchema,
  taskSchema,
  taskStateSchema,
  taskSummarySchema,
  versionPreviewSchema,
} from "./schemas.ts";
import { listTaskGroups } from "./task-groups.ts";
import { openTaskList } from "./task-list.ts";
import { listTaskStates } from "./task-states.ts";
import { getTaskSummary } from "./task-summary.ts";
import { previewVersionUpdate } from "./update-version.ts";

const MAX_STATE_ITEM_COUNT = 100;

const taskQuerySchema = taskFilterSchema.extend(pageQuerySchema.shape);

const listTasksRoute = defineRoute({
  method: "get",
  path: "/tasks",
  operationId: "listTasks",
  summary: "List tasks: the most urgent first, or resolved ones with the newest decision first",
  query: taskQuerySchema,
  response: createPageSchema(taskSchema),
  handle: async ({ context, user, query }) =>
    listTasks(context.db, await openTaskList(context, user), query),
});

const getSummaryRoute = defineRoute({
  method: "get",
  path: "/tasks/summary",
  operationId: "getTaskSummary",
  summary: "Count the tasks, in total and for each product",
  response: taskSummarySchema,
  handle: async ({ context, user }) => getTaskSummary(context, await openTaskList(context, user)),
});

const listGroupsRoute = defineRoute({
  method: "get",
  path: "/tasks/groups",
  operationId: "listTaskGroups",
  summary: "List tasks folded into one row for each product",
  usageLimit: PRODUCT_CVE_LIMIT,
  query: taskQuerySchema,
  response: createPageSchema(taskGroupSchema),
  handle: async ({ context, user, query }) =>
    listTaskGroups(context.db, await openTaskList(context, user), query),
});

const listStatesRoute = defineRoute({
  method: "get",
  path: "/tasks/states",
  operationId: "listTaskStates",
  summary: "Get the state of the tasks behind some items. An item without tasks is left out",
  query: z.object({
    itemId: createRepeatedParamSchema(z.uuid(), MAX_STATE_ITEM_COUNT),
    scope: z
      .enum(["item", "story"])
      .default("item")
      .describe("`story` counts the CVEs of all items in each item's story."),
  }),
  response: createPageSchema(taskStateSchema),
  handle: async ({ context, user, query }) => ({
    items: await listTaskStates(context.db, await openTaskList(context, user), query),
    nextCursor: null,
  }),
});

const previewVersionRoute = defineRoute({
  method: "get",
  path: "/tasks/version-preview",
  operationId: "previewVersionUpdate",
  summary: "List the open tasks that a product's new version would close",
  usageLimit: PRODUCT_CVE_LIMIT,
  query: productVersionSchema,
  response: versionPreviewSchema,
  handle: async ({ context, user, query }) =>
    previewVersionUpdate(context.db, await openTaskList(context, user), query),
});

const exportTasksRoute = defineRoute({
  method: "get",
  path: "/tasks/export",
  operationId: "exportTasks",
  summary: "Export tasks as CSV (Pro), with `X-Row-Count`, `X-Truncated` and `X-Next-Cursor`",
  usageLimit: EXPORT_LIMIT,
  query: taskQuerySchema.omit({ limit: true }),
  response: z.string(),
  contentType: "text/csv",
  async handle({ context, user, query, response }) {
    requireFeature(user.tier, "csv_export");
    const csvExport = await exportTasks(context.db, await openTaskList(context, user), query);
    return prepareCsvDownload(response, csvExport, "sevline-tasks", context.clock.now());
  },
});

const getTaskRoute = defineRoute({
  method: "get",
  path: "/tasks/{id}",
  operationId: "getTask",
  summary: "Get a task with its history",
  params: idParamsSchema,
  response: taskDetailSchema,
  handle: async ({ context, user, params }) =>
    getTaskDetail(context.db, await openTaskList(context, user), params.id),
});

export const taskReadRoutes: Route[] = [
  listTasksRoute,
  getSummaryRoute,
  listGroupsRoute,
  listStatesRoute,
  previewVersionRoute,
  exportTasksRoute,
  getTaskRoute,
];
