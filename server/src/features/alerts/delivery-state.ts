import { and, desc, eq, inArray, sql } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { webhookDeliveries } from "../orgs/tables.ts";
import { channelSchema } from "../rules/schemas.ts";
import { loadQuietPeriods } from "./quiet-hours.ts";
import { alertDeliveries, alerts, DELIVERY_STATUSES, type DeliveryReasonCode } from "./tables.ts";

export const DELIVERY_REASONS: Record<DeliveryReasonCode, string> = {
  not_configured: "Push notifications are not set up on this server.",
  push_disabled: "Push notifications are switched off in Settings.",
  no_device: "None of your devices allows notifications from Sevline.",
  gateway_error: "The notification service did not accept the push.",
  gateway_timeout: "The notification service did not answer in time.",
  result_not_reported: "The notification service does not report delivery.",
  item_already_pushed: "You were already notified about this item.",
  cves_already_pushed: "You were notified about the same CVEs in the last 24 hours.",
  story_already_pushed: "You were already notified about this story.",
  summarised: "Sent in one summary with other alerts.",
  quiet_hours: "Held during your quiet hours.",
  mail_not_configured: "Email is not set up on this server.",
  mail_refused: "The mail server did not accept the digest.",
};

const SKIPPED_POST_REASON = "The channel already has a post about this story.";

/** The reason codes of a push that was sent to the relay with an unknown result. */
const UNCONFIRMED_CODES = new Set<DeliveryReasonCode | null>([
  "gateway_timeout",
  "result_not_reported",
]);

export const deliverySchema = z
  .object({
    channel: channelSchema,
    status: z.enum(DELIVERY_STATUSES).describe("`skipped` means that it would be a duplicate."),
    isUnconfirmed: z
      .boolean()
      .optional()
      .describe("True for a `sent` push whose result the relay did not report."),
    heldUntil: z
      .date()
      .optional()
      .describe("Set for a `pending` push in quiet hours. `reason` then reads “Held until 07:00”."),
    reason: z.string().nullable().describe("A sentence that can be shown to the user."),
    deliveredAt: z.date().nullable().describe("Set for a sent push or digest."),
  })
  .meta({ id: "AlertDelivery" });

type Delivery = z.infer<typeof deliverySchema> & { alertId: string };

/** Compares rule names when the rule was deleted, or the post's job data had no rule id. */
const isPostOfAlertRule = sql`case
  when ${alerts.ruleId} is null or ${webhookDeliveries.ruleIds} = '{}'
    then ${alerts.ruleName} = ${webhookDeliveries.ruleName}
  else ${alerts.ruleId} = any(${webhookDeliveries.ruleIds})
end`;

/** The alerts' own deliveries, then the Slack and Teams posts of their rules. */
export async function listDeliveries(
  { db, clock }: Context,
  alertIds: string[],
): Promise<Delivery[]> {
  const ownRows = await db
    .select()
    .from(alertDeliveries)
    .where(inArray(alertDeliveries.alertId, alertIds))
    .orderBy(desc(alertDeliveries.channel));
  const webhookRows = await db
    .select({
      alertId: alerts.id,
      channel: webhookDeliveries.channel,
      status: webhookDeliveries.status,
      reason: webhookDeliveries.error,
    })
    .from(alerts)
    .innerJoin(
      webhookDeliveries,
      and(
        eq(webhookDeliveries.teamId, alerts.orgTeamId),
        eq(webhookDeliveries.itemId, alerts.itemId),
        isPostOfAlertRule,
      ),
    )
    .where(inArray(alerts.id, alertIds))
    .orderBy(webhookDeliveries.channel);

  const heldUserIds = ownRows.flatMap((row) =>
    row.reasonCode === "quiet_hours" ? row.userId : [],
  );
  const quietPeriods = await loadQuietPeriods(db, heldUserIds, clock.now());

  return [
    ...ownRows.map((row) => {
      const period = row.reasonCode === "quiet_hours" ? quietPeriods.get(row.userId) : undefined;
      const reason = row.reasonCode && DELIVERY_REASONS[row.reasonCode];
      return {
        ...row,
        isUnconfirmed: UNCONFIRMED_CODES.has(row.reasonCode),
        heldUntil: period?.endsAt,
        reason: period ? `Held until ${period.endTime}` : reason,
      };
    }),
    ...webhookRows.map((row) => ({
      ...row,
      reason: row.status === "skipped" ? SKIPPED_POST_REASON : row.reason,
      deliveredAt: null,
    })),
  ];
}
