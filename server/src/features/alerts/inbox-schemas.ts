import { z } from "zod";

import { itemSummarySchema } from "../items/item-summary.ts";
import { deliverySchema } from "./delivery-state.ts";
import { ESCALATIONS } from "./tables.ts";

export const MAX_EARLIER_ALERT_COUNT = 10;

const escalationSchema = z.enum(ESCALATIONS).meta({ id: "Escalation" });

export const alertSchema = z
  .object({
    id: z.string(),
    ruleId: z.string().nullable().describe("Null once the rule is deleted."),
    ruleName: z.string().describe("The rule's name when it fired."),
    orgTeamId: z.string().nullable().describe("Set for an alert that was routed to a team."),
    itemId: z.string(),
    item: itemSummarySchema,
    matchReason: z.string(),
    isProductMatch: z.boolean().describe("`matchReason` names a chosen or followed product."),
    escalation: escalationSchema.nullable().describe("Set when `matchReason` describes one."),
    read: z.boolean(),
    createdAt: z.date().describe("When the alert fired or last escalated."),
    deliveries: z.array(deliverySchema),
  })
  .meta({ id: "Alert" });

export type Alert = z.infer<typeof alertSchema>;

export const inboxEntrySchema = z
  .object({
    ...alertSchema.shape,
    read: z.boolean().describe("True when all of the story's alerts are read."),
    storyId: z.string(),
    earlierAlerts: z
      .array(alertSchema)
      .describe(
        `The story's next ${MAX_EARLIER_ALERT_COUNT} alerts, newest first. \`/alerts/{id}/earlier\` continues from the last.`,
      ),
    alertCount: z.int(),
    itemCount: z.int().describe("The story's items that alerted the user."),
    ruleCount: z.int(),
    leadAlert: alertSchema
      .nullable()
      .describe("An alert of the worst of those items. Null when that is this alert's item."),
    latestEscalation: z.object({ code: escalationSchema, reason: z.string() }).nullable(),
    push: deliverySchema
      .nullable()
      .describe("The story's pending push, else its newest that was not skipped."),
  })
  .meta({ id: "InboxEntry", description: "A story's newest alert, with a summary of the others." });

export type InboxEntry = z.infer<typeof inboxEntrySchema>;
