import { z } from "zod";

import { exploitationSchema } from "../../lib/exploitation.ts";
import { severitySchema } from "../../lib/severity.ts";
import { cveIdSchema } from "../cves/schemas.ts";
import { decisionEventSchema, TASK_RESOLUTIONS, userRefSchema } from "../decisions/schemas.ts";
import { versionSchema, versionStatusSchema } from "../follows/schemas.ts";
import { productIdSchema } from "../products/schemas.ts";

export const TASK_STATUSES = ["open", "resolved", "not_listed", "withdrawn"] as const;

export const PRIORITIES = ["now", "planned"] as const;

export const PRIORITY_REASONS = [
  "kev",
  "exploited",
  "weaponized",
  "epss",
  "poc",
  "severity",
] as const;

/** The most tasks that one request names. */
export const MAX_BULK_TASK_COUNT = 2000;

export const taskIdsSchema = z
  .array(z.uuid())
  .max(MAX_BULK_TASK_COUNT, "Choose up to 2,000 tasks at a time.");

const taskStatusSchema = z
  .enum(TASK_STATUSES)
  .describe(
    "`not_listed`: the CVE does not list the followed version. `withdrawn`: the CVE was " +
      "rejected or no longer qualifies.",
  )
  .meta({ id: "TaskStatus" });

export type TaskStatus = z.infer<typeof taskStatusSchema>;

const prioritySchema = z.enum(PRIORITIES).meta({ id: "TaskPriority" });

export const taskResolutionSchema = z.enum(TASK_RESOLUTIONS).meta({ id: "TaskResolution" });

export type TaskResolution = z.infer<typeof taskResolutionSchema>;

export const taskFilterSchema = z.object({
  status: z.enum([...TASK_STATUSES, "all"]).default("open"),
  priority: prioritySchema.optional(),
  productId: productIdSchema.optional(),
  cveId: cveIdSchema.optional(),
  assignee: z.enum(["me"]).optional(),
});

export type TaskFilter = z.output<typeof taskFilterSchema>;

const taskDecisionSchema = z
  .object({
    changeId: z.string().describe("Send it in `seenChangeIds` to replace this decision."),
    resolution: taskResolutionSchema,
    note: z.string(),
    version: z.string().nullable().describe("The version whose installation resolved the task."),
    author: z.union([userRefSchema, z.null()]).describe("Null once the account is deleted."),
    at: z.date(),
  })
  .meta({ id: "TaskDecision" });

export const taskSchema = z
  .object({
    id: z.string(),
    cveId: z.string(),
    productId: z.string(),
    productName: z.string(),
    title: z.string().describe("The CVE's title, without a leading product name."),
    status: taskStatusSchema,
    priority: prioritySchema,
    priorityReason: z.enum(PRIORITY_REASONS).meta({ id: "TaskPriorityReason" }),
    reason: z.string().describe("One line that says why it has its priority."),
    severity: severitySchema,
    cvssScore: z.number().nullable(),
    epss: z.number().nullable(),
    exploitation: exploitationSchema,
    kev: z.boolean(),
    kevDueDate: z.string().nullable(),
    versionStatus: z.union([versionStatusSchema, z.null()]).describe("Null without a version."),
    fixedVersion: z.string().nullable(),
    openedAt: z.date(),
    assignee: z.union([userRefSchema, z.null()]),
    decision: z.union([taskDecisionSchema, z.null()]).describe("Set while it is resolved."),
  })
  .meta({ id: "Task" });

export type Task = z.infer<typeof taskSchema>;

export const taskDetailSchema = z
  .object({ ...taskSchema.shape, history: z.array(decisionEventSchema).describe("Newest first.") })
  .meta({ id: "TaskDetail" });

export type TaskDetail = z.infer<typeof taskDetailSchema>;

export const taskGroupSchema = z
  .object({
    productId: z.string(),
    productName: z.string(),
    version: z.string().nullable().describe("The followed version."),
    taskCount: z.int(),
    actNowCount: z.int(),
    exploitedCount: z.int(),
    severity: severitySchema.describe("The worst of its tasks."),
    taskIds: z.array(z.string()).describe("In the list's order; the first 2,000."),
    leadingTask: taskSchema,
    fixedVersion: z.string().nullable().describe("The lowest stated version that fixes them all."),
  })
  .meta({ id: "TaskGroup" });

export type TaskGroup = z.infer<typeof taskGroupSchema>;

const productTaskCountsSchema = z
  .object({
    productId: z.string(),
    openCount: z.int(),
    actNowCount: z.int(),
    notListedCount: z.int(),
  })
  .meta({ id: "ProductTaskCounts" });

export const taskSummarySchema = z
  .object({
    actNowCount: z.int(),
    plannedCount: z.int(),
    closedCount: z.int().describe("Resolved in the last 30 days."),
    notListedCount: z.int(),
    assignedToMeCount: z.int().describe("Of the open tasks."),
    isShared: z.boolean().describe("The tasks are an organisation's, so they can be assigned."),
    products: z
      .array(productTaskCountsSchema)
      .describe("Only those with an open or `not_listed` task."),
  })
  .meta({ id: "TaskSummary" });

export type TaskSummary = z.infer<typeof taskSummarySchema>;

export const taskStateSchema = z
  .object({
    itemId: z.string(),
    openCount: z.int(),
    resolvedCount: z.int(),
    notListedCount: z.int(),
    resolution: z
      .union([taskResolutionSchema, z.null()])
      .describe("The one that all its resolved tasks share, if any."),
    resolvedAt: z.date().nullable().describe("Of the newest decision."),
    resolvedBy: z.union([userRefSchema, z.null()]).describe("Of the newest decision."),
  })
  .meta({ id: "TaskState" });

export type TaskState = z.infer<typeof taskStateSchema>;

export const taskChangeSchema = z
  .object({
    changeId: z.string().describe("For `POST /tasks/undo`."),
    changedCount: z.int(),
    skippedCount: z.int().describe("Tasks that keep a decision which the caller has not seen."),
  })
  .meta({ id: "TaskChange" });

export type TaskChange = z.infer<typeof taskChangeSchema>;

export const versionPreviewSchema = z
  .object({
    closedTaskIds: z.array(z.string()).describe("The open tasks that it closes; the first 2,000."),
    closedTasks: z.array(taskSchema).describe("The first 50 of them."),
    remainingCount: z.int().describe("The open tasks that stay open."),
    unknownCount: z.int().describe("Those that stay open because it cannot be compared."),
  })
  .meta({ id: "VersionUpdatePreview" });

export type VersionPreview = z.infer<typeof versionPreviewSchema>;

export const productVersionSchema = z.object({
  productId: productIdSchema,
  version: versionSchema.min(1, "Enter a version."),
});
