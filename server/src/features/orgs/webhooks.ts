import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { Context } from "../../context.ts";
import { CHAT_SERVICES } from "../../gateways/chat-services.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import { encryptSecret } from "../../lib/secrets.ts";
import { removeChannelFromRules } from "../rules/team-routing.ts";
import type { WebhookKey } from "./jobs.ts";
import { changeAsAdmin } from "./membership.ts";
import { requireOrgEntitlement } from "./org-entitlement.ts";
import type { Team } from "./schemas.ts";
import { teamWebhooks } from "./tables.ts";
import { getTeam, requireTeam } from "./teams.ts";
import {
  isWebhook,
  leaseWebhook,
  lockWebhook,
  postToWebhook,
  releaseWebhook,
} from "./webhook-posts.ts";
import { parseWebhookUrl } from "./webhook-url.ts";

/** The URL is secret, so `connectedAt` represents it in `expected`. */
export function setWebhook(
  context: Context,
  adminId: string,
  key: WebhookKey,
  { url: urlText, expected }: { url: string; expected?: ExpectedValues },
): Promise<Team> {
  const now = context.clock.now();
  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, key.teamId);
    await requireOrgEntitlement(tx, orgId, now);
    const url = parseWebhookUrl(key.channel, urlText, context.config.OUTBOUND_ALLOWED_HOSTS);
    const connectedAt = (await lockWebhook(tx, key))?.connectedAt.toISOString() ?? null;
    requireExpectedValues({ connectedAt }, { connectedAt: now }, expected);
    const fields = {
      connectedAt: now,
      stoppedAt: null,
      encryptedUrl: encryptSecret(context.keys, url),
      isDisabled: false,
      nextPostAt: now,
      lastAttemptAt: null,
      lastError: null,
    };
    await tx
      .insert(teamWebhooks)
      .values({ ...key, ...fields })
      .onConflictDoUpdate({ target: [teamWebhooks.teamId, teamWebhooks.channel], set: fields });
    return getTeam(tx, key.teamId, now);
  });
}

export async function deleteWebhook(
  context: Context,
  adminId: string,
  key: WebhookKey,
): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, key.teamId);
    await tx.delete(teamWebhooks).where(isWebhook(key));
    await removeChannelFromRules(tx, [key.teamId], key.channel);
  });
}

/** A test counts toward the service's rate limit. If it succeeds, a stopped webhook resumes. */
export async function testWebhook(
  context: Context,
  adminId: string,
  key: WebhookKey,
): Promise<Team> {
  const now = context.clock.now();
  const service = CHAT_SERVICES[key.channel];
  const webhook = await changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, key.teamId);
    await requireOrgEntitlement(tx, orgId, now);
    const lockedWebhook = await lockWebhook(tx, key);
    if (lockedWebhook === null) throw createNotFoundError("webhook");
    if (lockedWebhook.nextPostAt > now) {
      const delay = formatDistanceStrict(lockedWebhook.nextPostAt, now, { roundingMethod: "ceil" });
      const detail = `${service.name} limits how often Sevline can post. Try again in ${delay}.`;
      throw new ApiError(429, "rate_limited", detail, { retryAt: lockedWebhook.nextPostAt });
    }
    await leaseWebhook(tx, key, now);
    return lockedWebhook;
  });

  const { name } = await getTeam(context.db, key.teamId, now);
  const notice = service.buildNotice(
    `This is a test from Sevline. Alerts for ${name} will appear here.`,
  );
  const result = await postToWebhook(context, webhook, notice);
  await context.db.transaction((tx) => releaseWebhook(context, tx, webhook, result));
  return getTeam(context.db, key.teamId, now);
}
