import { subHours } from "date-fns/subHours";
import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { sendMailFromJob } from "../../gateways/send-mail-from-job.ts";
import { users } from "../auth/tables.ts";
import { hasFeature } from "../entitlements/tier-limits.ts";
import { selectTier } from "../entitlements/tier.ts";
import { type DigestContent, renderDigestEmail } from "./digest-email.ts";
import { listDigestEntries } from "./digest-entries.ts";
import type { DigestRequest } from "./jobs.ts";
import { recordDigestDeliveries } from "./record-deliveries.ts";
import { releaseDigestDay } from "./settings.ts";
import { digestSettings } from "./tables.ts";
import { buildUnsubscribeUrl } from "./unsubscribe.ts";

const PERIOD_HOURS = { daily: 24, weekly: 7 * 24 };

async function mailDigest(
  context: Context,
  { userId, periodEnd }: DigestRequest,
  email: string,
  content: Omit<DigestContent, "unsubscribeUrl">,
): Promise<boolean> {
  const unsubscribeUrl = buildUnsubscribeUrl(context, userId);
  return sendMailFromJob(context, {
    ...renderDigestEmail({ ...content, unsubscribeUrl }),
    to: email,
    // The same for each attempt, so that a mailbox can discard a duplicate after a crash.
    messageId: `<digest.${userId}.${Date.parse(periodEnd)}@${new URL(context.config.PUBLIC_URL).hostname}>`,
    unsubscribeUrl,
  });
}

/**
 * Mails the alerts since the previous digest. Those of a digest that failed are included in the
 * next.
 */
export async function sendDigest(context: Context, request: DigestRequest): Promise<void> {
  const isUser = eq(digestSettings.userId, request.userId);
  const [recipient] = await context.db
    .select({
      email: users.email,
      isEmailConfirmed: users.isEmailConfirmed,
      timezone: users.timezone,
      tier: selectTier(users.id, context.clock.now()),
      frequency: digestSettings.frequency,
      coveredUntil: digestSettings.coveredUntil,
    })
    .from(digestSettings)
    .innerJoin(users, eq(users.id, digestSettings.userId))
    .where(isUser);
  if (recipient === undefined || recipient.frequency === "off") return;

  const { email, isEmailConfirmed, timezone, tier, frequency, coveredUntil } = recipient;
  const end = new Date(request.periodEnd);
  const start = coveredUntil ?? subHours(end, PERIOD_HOURS[frequency]);
  if (start >= end) return;

  const entries =
    isEmailConfirmed && hasFeature(tier, "digests")
      ? await listDigestEntries(context, request.userId, { start, end })
      : [];
  const isCovered =
    entries.length === 0 || (await mailDigest(context, request, email, { frequency, entries }));
  await context.db.transaction(async (tx) => {
    await tx
      .update(digestSettings)
      .set({ coveredUntil: isCovered ? end : start })
      .where(isUser);
    if (entries.length === 0) {
      await releaseDigestDay(tx, { userId: request.userId, timezone, periodEnd: end });
    }
    await recordDigestDeliveries(context, tx, {
      userId: request.userId,
      entries,
      isSent: isCovered,
    });
  });
}
