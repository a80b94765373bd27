import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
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
  const result = await context.gateways.mailer.sendMail({
    to: invite.email,
    subject: heading,
    ...renderCodeEmail({
      heading,
      introduction:
        "Sign in to Sevline with this email address, or create an account with it. Then open Settings, choose Organisation and enter this code.",
      code: decryptSecret(context.keys, encryptedCode),
      footnote: `The code works for ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting this invite, you can ignore it.`,
    }),
  });
  await context.db.update(orgInvites).set({ mailStatus: result.status }).where(eq(orgInvites.id, inviteId));

  if (result.status === "sent") return;
  if (result.isRetryable) throw new Error(`Mail for invite ${inviteId} failed: ${result.reason}`);
  context.logger.error({ inviteId, reason: result.reason }, "Invite mail failed permanently");
}
