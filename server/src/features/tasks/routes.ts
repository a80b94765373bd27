import { z } from "zod";

import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { cveIdSchema } from "../cves/schemas.ts";
import { noteSchema } from "../decisions/schemas.ts";
import { productIdSchema } from "../products/schemas.ts";
import { addTask } from "./add-task.ts";
import { assignTasks } from "./assign-tasks.ts";
import { taskReadRoutes } from "./read-routes.ts";
import { reopenTasks, resolveTasks } from "./resolve-tasks.ts";
import {
  productVersionSchema,
  taskChangeSchema,
  taskDetailSchema,
  taskIdsSchema,
  taskResolutionSchema,
} from "./schemas.ts";
import { undoChange } from "./undo-change.ts";
import { updateVersion } from "./update-version.ts";

const selectedIdsSchema = taskIdsSchema.min(1, "Choose at least one task.");

const seenChangeIdsSchema = z.array(z.uuid()).max(500).optional();

const addTaskRoute = defineRoute({
  method: "post",
  path: "/tasks",
  operationId: "addTask",
  summary: "Open a task for any CVE in a followed product, or get the one that exists",
  body: z.object({ cveId: cveIdSchema, productId: productIdSchema }),
  response: taskDetailSchema,
  status: 201,
  handle: ({ context, user, body }) => addTask(context, user, body),
});

const resolveTasksRoute = defineRoute({
  method: "post",
  path: "/tasks/resolutions",
  operationId: "resolveTasks",
  summary: "Resolve tasks, or change their decision",
  body: z.object({
    taskIds: selectedIdsSchema,
    resolution: taskResolutionSchema,
    note: noteSchema.optional(),
    seenChangeIds: seenChangeIdsSchema.describe(
      "A colleague's decision is replaced only if its `changeId` is here.",
    ),
  }),
  response: taskChangeSchema,
  handle: ({ context, user, body }) => resolveTasks(context, user, body),
});

const reopenTasksRoute = defineRoute({
  method: "post",
  path: "/tasks/reopenings",
  operationId: "reopenTasks",
  summary: "Reopen resolved tasks",
  body: z.object({
    taskIds: selectedIdsSchema,
    seenChangeIds: seenChangeIdsSchema.describe(
      "If given, a colleague's decision is removed only if its `changeId` is here.",
    ),
  }),
  response: taskChangeSchema,
  handle: ({ context, user, body }) => reopenTasks(context, user, body),
});

const assignTasksRoute = defineRoute({
  method: "post",
  path: "/tasks/assignments",
  operationId: "assignTasks",
  summary: "Assign an organisation's tasks to a member, who is notified, or to no one",
  body: z.object({
    taskIds: selectedIdsSchema,
    assigneeId: z.uuid().nullable(),
    expected: expectedValuesSchema,
  }),
  handle: ({ context, user, body }) => assignTasks(context, user, body),
});

const updateVersionRoute = defineRoute({
  method: "post",
  path: "/tasks/version-updates",
  operationId: "updateProductVersion",
  summary: "Set a followed product's version and resolve the tasks that it fixes",
  body: productVersionSchema.extend({
    taskIds: taskIdsSchema
      .optional()
      .describe("The preview's `closedTaskIds`. Without it, all that the version fixes."),
    note: noteSchema.optional(),
    expected: expectedValuesSchema,
  }),
  response: taskChangeSchema,
  handle: ({ context, user, body }) => updateVersion(context, user, body),
});

const undoChangeRoute = defineRoute({
  method: "post",
  path: "/tasks/undo",
  operationId: "undoTaskChange",
  summary: "Undo a resolution, a reopening or a version update",
  body: z.object({ changeId: z.uuid() }),
  response: taskChangeSchema,
  handle: ({ context, user, body }) => undoChange(context, user, body.changeId),
});

export const taskRoutes: Route[] = [
  ...taskReadRoutes,
  addTaskRoute,
  resolveTasksRoute,
  reopenTasksRoute,
  assignTasksRoute,
  updateVersionRoute,
  undoChangeRoute,
];
