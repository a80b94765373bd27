import { z } from "zod";

import { pageQuerySchema } from "../../http/pagination.ts";
import { decisionEventSchema, resolutionSchema } from "../decisions/schemas.ts";
import { FRAMEWORK_IDS } from "../frameworks/frameworks.ts";
import { frameworkMatchSchema, matchTypeSchema, scopeQuerySchema } from "../frameworks/schemas.ts";
import { itemSummarySchema } from "../items/item-summary.ts";
import { dateBoundSchema } from "../search/schemas.ts";

export const dashboardQuerySchema = scopeQuerySchema.extend({
  days: z.coerce
    .number()
    .refine((days) => days === 30 || days === 90, "Choose 30 or 90 days.")
    .default(30)
    .describe("30 or 90."),
});

export const complianceFilterSchema = dashboardQuerySchema.extend({
  framework: z
    .string()
    .refine((id) => FRAMEWORK_IDS.includes(id), "Choose a known framework.")
    .optional()
    .describe("Without it, the pinned frameworks, or all while none is pinned."),
  status: z
    .enum(["all", "open", "acknowledged", "overdue"])
    .default("all")
    .describe("`overdue` is open and past CISA's due date, whatever `days` is."),
  matchType: matchTypeSchema.optional(),
});

export type ComplianceFilter = z.output<typeof complianceFilterSchema>;

export const evidenceQuerySchema = complianceFilterSchema.extend({
  from: dateBoundSchema.optional(),
  to: dateBoundSchema.optional(),
  frameworkScope: z.enum(["pinned", "all"]).default("pinned").describe("`all` ignores the pins."),
  cursor: pageQuerySchema.shape.cursor.describe("The previous file's X-Next-Cursor header."),
});

export type EvidenceQuery = z.output<typeof evidenceQuerySchema>;

export const acknowledgementSchema = z
  .object({
    itemId: z.string(),
    resolution: resolutionSchema,
    note: z.string(),
    at: z.date(),
    userId: z.string().nullable().describe("Null once the author's account is deleted."),
    userEmail: z.string().nullable(),
    taskCount: z
      .int()
      .describe("Above 0 when it is the decision that resolved the last of the item's tasks."),
    canReopen: z
      .boolean()
      .describe("False for an item of several CVEs whose tasks are all resolved."),
  })
  .meta({ id: "Acknowledgement" });

export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const itemEventSchema = z
  .object({
    ...decisionEventSchema.shape,
    tasks: z
      .array(z.object({ cveId: z.string(), productName: z.string() }))
      .describe("Empty for an event of the item itself."),
  })
  .meta({ id: "ItemEvent" });

export type ItemEvent = z.infer<typeof itemEventSchema>;

export const itemHistorySchema = z
  .object({
    events: z.array(itemEventSchema).describe("Newest first."),
    linkedTaskCount: z.int().describe("The tasks that any resolution but `reviewed` applies to."),
  })
  .meta({ id: "ItemHistory" });

export type ItemHistory = z.infer<typeof itemHistorySchema>;

export const taskClosuresSchema = z
  .object({
    itemCount: z.int(),
    frameworks: z.array(z.object({ id: z.string(), shortName: z.string() })),
  })
  .meta({ id: "TaskClosures" });

export type TaskClosures = z.infer<typeof taskClosuresSchema>;

export const complianceItemSchema = z
  .object({
    item: itemSummarySchema,
    matches: z
      .array(frameworkMatchSchema)
      .describe("The matches that pass the filter; exactly one with `framework`."),
    acknowledgement: z.union([acknowledgementSchema, z.null()]),
  })
  .meta({ id: "ComplianceItem" });

export type ComplianceItem = z.infer<typeof complianceItemSchema>;

const countsSchema = z
  .object({ total: z.int(), acknowledged: z.int(), open: z.int() })
  .meta({ id: "ComplianceCounts" });

export type ComplianceCounts = z.infer<typeof countsSchema>;

const frameworkCountsSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    subject: z.string(),
    isPinned: z.boolean(),
    last30Days: countsSchema,
    last90Days: countsSchema,
    overdueCount: z.int(),
  })
  .meta({ id: "ComplianceFramework" });

export const dashboardSchema = z
  .object({
    days: z.int(),
    totals: countsSchema.describe(
      "Distinct items of the last `days` days, in the pinned frameworks if there are any.",
    ),
    overdueCount: z
      .int()
      .describe("The open items of those frameworks that are past CISA's due date, of any age."),
    frameworks: z
      .array(frameworkCountsSchema)
      .describe("The organisation's pinned frameworks come first."),
  })
  .meta({ id: "ComplianceDashboard" });

export type Dashboard = z.infer<typeof dashboardSchema>;
