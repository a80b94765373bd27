import { and, eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { CHAT_SERVICES } from "../../gateways/chat-services.ts";
import { renderNoticeEmail } from "../../lib/email-layout.ts";
import { enqueueAccountMail } from "../auth/account-mail.ts";
import { users } from "../auth/tables.ts";
import type { WebhookKey } from "./jobs.ts";
import { organisations, orgMembers, teams } from "./tables.ts";

async function notifyAdmins(
  context: Context,
  tx: Transaction,
  orgId: string,
  notice: { heading: string; introduction: string; message: string },
): Promise<void> {
  const admins = await tx
    .select({ email: users.email, orgName: organisations.name })
    .from(orgMembers)
    .innerJoin(users, eq(users.id, orgMembers.userId))
    .innerJoin(organisations, eq(organisations.id, orgMembers.orgId))
    .where(and(eq(orgMembers.orgId, orgId), eq(orgMembers.role, "admin")));
  for (const { email, orgName } of admins) {
    const footnote = `You get this email because you’re an admin of ${orgName} on Sevline.`;
    await enqueueAccountMail(context, tx, {
      to: email,
      subject: notice.heading,
      ...renderNoticeEmail({ ...notice, footnote }),
    });
  }
}

export async function notifyOfStoppedWebhook(
  context: Context,
  tx: Transaction,
  { teamId, channel }: WebhookKey,
  cause: string,
): Promise<void> {
  const team = getOnlyRow(await tx.select().from(teams).where(eq(teams.id, teamId)));
  await notifyAdmins(context, tx, team.orgId, {
    heading: `${CHAT_SERVICES[channel].name} alerts for ${team.name} have stopped`,
    introduction: cause,
    message: `In Sevline, open Settings, then Organisation, then ${team.name}. Replace the webhook’s URL, or send a test once the channel works again. You can then send the alerts that it missed in the last 30 days. The team’s members still get them in their inboxes.`,
  });
}

/** Call it after promoting a member of an organisation that had no admin left. */
export function notifyOfPromotion(context: Context, tx: Transaction, orgId: string): Promise<void> {
  return notifyAdmins(context, tx, orgId, {
    heading: "You’re now your organisation’s admin",
    introduction: "Its only admin deleted their account, and you’re its longest-standing member.",
    message:
      "The plan, teams and routed rules carry on as they were. To manage them, or to make someone else an admin, open Settings in Sevline and choose Organisation.",
  });
}
