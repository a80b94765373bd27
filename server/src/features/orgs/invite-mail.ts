import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { sendMailFromJob } from "../../gateways/send-mail-from-job.ts";
import { renderCodeEmail } from "../../lib/email-layout.ts";
import { decryptSecret } from "../../lib/secrets.ts";
import { INVITE_LIFETIME_DAYS } from "./invites.ts";
import type { InviteMailRequest } from "./jobs.ts";
import { orgInvites, organisations } from "./tables.ts";

/** Sends nothing for an invite that was revoked or replaced. Throws after a transient failure. */
export async function sendInviteMail(
  context: Context,
  { inviteId, encryptedCode }: InviteMailRequest,
): Promise<void> {
  const [invite] = await context.db
    .select({ email: orgInvites.email, orgName: organisations.name })
    .from(orgInvites)
    .innerJoin(organisations, eq(organisations.id, orgInvites.orgId))
    .where(eq(orgInvites.id, inviteId));
  if (invite === undefined) return;

  const heading = `Join ${invite.orgName} on Sevline`;
  const mail = {
    to: invite.email,
    subject: heading,
    ...renderCodeEmail({
      heading,
      introduction:
        "Sign in to Sevline with this email address, or create an account with it. Then open Settings, choose Organisation and enter this code.",
      code: decryptSecret(context.keys, encryptedCode),
      footnote: `The code works for ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting this invite, you can ignore it.`,
    }),
  };

  let isSent = false;
  try {
    isSent = await sendMailFromJob(context, mail);
  } finally {
    await context.db
      .update(orgInvites)
      .set({ mailStatus: isSent ? "sent" : "failed" })
      .where(eq(orgInvites.id, inviteId));
  }
}
