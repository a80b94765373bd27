import { z } from "zod";

import { ORG_ROLES, SEND_STATUSES, WEBHOOK_CHANNELS } from "./tables.ts";

export const orgRoleSchema = z.enum(ORG_ROLES).meta({ id: "OrgRole" });

export type OrgRole = z.infer<typeof orgRoleSchema>;

export const webhookChannelSchema = z.enum(WEBHOOK_CHANNELS).meta({ id: "WebhookChannel" });

/** The name of an organisation or a team. */
export const nameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, " ").trim())
  .min(1, "Enter a name.")
  .max(60, "Use at most 60 characters.");

const memberSchema = z
  .object({
    id: z.string().describe("The user's id."),
    email: z.string(),
    role: orgRoleSchema,
    joinedAt: z.date(),
    isEntitlementHolder: z.boolean().describe("This member bought the organisation's plan."),
  })
  .meta({ id: "OrgMember" });

export const inviteSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: orgRoleSchema,
    mailStatus: z.enum(SEND_STATUSES),
    sentAt: z.date(),
    expiresAt: z.date(),
  })
  .meta({ id: "OrgInvite" });

export type Invite = z.infer<typeof inviteSchema>;

const webhookSchema = z
  .object({
    channel: webhookChannelSchema,
    state: z.enum(["not_configured", "active", "disabled"]),
    connectedAt: z.date().nullable().describe("When the URL was last set."),
    stoppedAt: z
      .date()
      .nullable()
      .describe("Set while it is disabled, or has run out of retries and not worked since."),
    missedPostCount: z.int().describe("The posts of the last 30 days that can be sent again."),
    lastResult: z
      .object({
        status: z.enum(["sent", "failed"]),
        at: z.date(),
        error: z.string().nullable().describe("A sentence that can be shown to the user."),
      })
      .nullable(),
  })
  .meta({ id: "TeamWebhook" });

export type Webhook = z.infer<typeof webhookSchema>;

const routedRuleSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    ownerId: z.string().nullable().describe("The admin who routed it, while they are one."),
    enabled: z.boolean(),
    channels: z.array(z.string()),
  })
  .meta({ id: "RoutedRule" });

export const teamSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    memberIds: z.array(z.string()).describe("Sorted."),
    webhooks: z.array(webhookSchema).describe("One entry for each channel."),
    rules: z.array(routedRuleSchema),
  })
  .meta({ id: "Team" });

export type Team = z.infer<typeof teamSchema>;

const seatsSchema = z
  .object({
    total: z.int(),
    used: z.int().describe("The member count. It exceeds `total` after a plan has shrunk."),
    invited: z.int().describe("Seats that pending invites reserve."),
    available: z.int(),
  })
  .meta({ id: "OrgSeats" });

export type Seats = z.infer<typeof seatsSchema>;

export const organisationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdAt: z.date(),
    role: orgRoleSchema.describe("The caller's role."),
    isEntitlementInForce: z.boolean(),
    seats: seatsSchema,
    members: z.array(memberSchema),
    invites: z
      .array(inviteSchema)
      .describe("Pending invites. Empty unless the caller is an admin."),
    teams: z.array(teamSchema),
    maxTeamRules: z.int().describe("The most rules that one team can have."),
  })
  .meta({ id: "Organisation" });

export type Organisation = z.infer<typeof organisationSchema>;

export const failedDeliverySchema = z
  .object({
    id: z.string(),
    channel: webhookChannelSchema,
    itemId: z.string(),
    itemTitle: z.string(),
    ruleName: z.string(),
    error: z.string().nullable(),
    attemptCount: z.int(),
    nextAttemptAt: z.date().nullable().describe("Null if the delivery will not be retried."),
    createdAt: z.date(),
  })
  .meta({ id: "FailedDelivery" });

export type FailedDelivery = z.infer<typeof failedDeliverySchema>;
