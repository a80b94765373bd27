import { z } from "zod";

export const TASK_RESOLUTIONS = ["remediated", "not_applicable", "risk_accepted"] as const;

export const RESOLUTIONS = ["reviewed", ...TASK_RESOLUTIONS] as const;

export const EVENT_TYPES = [
  "opened",
  "resolved",
  "reopened",
  "withdrawn",
  "assigned",
  "unassigned",
] as const;

export const EVENT_REASONS = [
  "critical",
  "high",
  "exploited",
  "added_by_hand",
  "version_update",
  "version_listed",
  "version_not_listed",
  "acknowledgement",
  "undo",
  "cve_rejected",
  "product_not_affected",
  "low_score",
  "assignee_left",
] as const;

const MAX_NOTE_LENGTH = 1000;

export const resolutionSchema = z.enum(RESOLUTIONS).meta({ id: "Resolution" });

export type Resolution = z.infer<typeof resolutionSchema>;

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, "Use at most 1,000 characters.");

export const userRefSchema = z
  .object({ id: z.string(), email: z.string() })
  .meta({ id: "UserRef" });

export const decisionEventSchema = z
  .object({
    id: z.int(),
    type: z.enum(EVENT_TYPES).meta({ id: "DecisionEventType" }),
    reason: z
      .union([z.enum(EVENT_REASONS).meta({ id: "DecisionEventReason" }), z.null()])
      .describe("Null for a plain decision of a user."),
    resolution: z.union([resolutionSchema, z.null()]).describe("Of a `resolved` event."),
    note: z.string(),
    version: z.string().nullable().describe("The product version that caused the event."),
    assignee: z
      .union([userRefSchema, z.null()])
      .describe("Of an `assigned` or `unassigned` event, until that account is deleted."),
    author: z
      .union([userRefSchema, z.null()])
      .describe("Null if `isAutomatic`, and once the account is deleted."),
    isAutomatic: z.boolean(),
    at: z.date(),
  })
  .meta({ id: "DecisionEvent" });

export type DecisionEvent = z.infer<typeof decisionEventSchema>;

export type EventReason = (typeof EVENT_REASONS)[number];
