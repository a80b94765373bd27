import { and, eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { CHAT_SERVICES } from "../../gateways/chat-services.ts";
import { sendMailFromJob } from "../../gateways/send-mail-from-job.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { renderNoticeEmail } from "../../lib/email-layout.ts";
import { users } from "../auth/tables.ts";
import { type AdminNotice, sendAdminNoticeJob, type WebhookKey } from "./jobs.ts";
import { organisations, orgMembers, teams } from "./tables.ts";

/** Enqueues one job for each admin, so that a retry mails no one twice. */
async function notifyAdmins(
  context: Context,
  tx: Transaction,
  orgId: string,
  notice: AdminNotice,
): Promise<void> {
  const admins = await tx
    .select({ userId: orgMembers.userId })
    .from(orgMembers)
    .where(and(eq(orgMembers.orgId, orgId), eq(orgMembers.role, "admin")));
  const requests = admins.map(({ userId }) => ({ data: { userId, orgId, notice } }));
  await enqueueJobs(context.jobQueue, tx, sendAdminNoticeJob, requests);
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

/** Sends nothing to a user who has left the organisation. Throws after a transient failure. */
export async function sendAdminNotice(
  context: Context,
  { userId, orgId, notice }: { userId: string; orgId: string; notice: AdminNotice },
): Promise<void> {
  const [admin] = await context.db
    .select({ email: users.email, orgName: organisations.name })
    .from(orgMembers)
    .innerJoin(users, eq(users.id, orgMembers.userId))
    .innerJoin(organisations, eq(organisations.id, orgMembers.orgId))
    .where(and(eq(orgMembers.userId, userId), eq(orgMembers.orgId, orgId)));
  if (admin === undefined) return;

  const footnote = `You get this email because you’re an admin of ${admin.orgName} on Sevline.`;
  await sendMailFromJob(context, {
    to: admin.email,
    subject: notice.heading,
    ...renderNoticeEmail({ ...notice, footnote }),
  });
}
