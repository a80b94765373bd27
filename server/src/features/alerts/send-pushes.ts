import { and, eq, gt } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { PushMessage, PushPayload, PushResult } from "../../gateways/push-gateway.ts";
import { sessions, users } from "../auth/tables.ts";
import { type DeliveryReasonCode, devices } from "./tables.ts";
import { countUnreadAlerts } from "./unread-count.ts";

export interface Push {
  userId: string;
  payload: Omit<PushPayload, "badge">;
}

interface PushState {
  status: "sent" | "failed";
  /** Null for a push that APNs or FCM accepted. */
  reasonCode: DeliveryReasonCode | null;
}

export type PushOutcome<Request extends Push> = PushState & { push: Request };

/**
 * Uses the best result among the user's devices, so a retry never duplicates a push on a device.
 */
function getPushState(results: PushResult[]): PushState {
  const statuses = new Set(results.map(({ status }) => status));
  if (statuses.has("sent")) return { status: "sent", reasonCode: null };
  if (statuses.has("queued")) return { status: "sent", reasonCode: "result_not_reported" };
  if (statuses.has("timedOut")) return { status: "sent", reasonCode: "gateway_timeout" };
  return { status: "failed", reasonCode: statuses.has("failed") ? "gateway_error" : "no_device" };
}

/** Never throws, because the caller must record what was sent. */
async function handleFailures({ db, logger }: Context, results: PushResult[]): Promise<void> {
  const errors = results.flatMap((result) => (result.status === "failed" ? [result.error] : []));
  if (errors.length > 0) {
    logger.warn({ failureCount: errors.length, causes: uniq(errors) }, "Push failed");
  }
  const timeoutCount = results.filter(({ status }) => status === "timedOut").length;
  if (timeoutCount > 0) logger.warn({ timeoutCount }, "Push timed out");

  const unregisteredTokens = results
    .filter(({ status }) => status === "unregistered")
    .map(({ message }) => message.token);
  if (unregisteredTokens.length === 0) return;
  await db
    .delete(devices)
    .where(equalsAny(devices.token, unregisteredTokens))
    .catch((error: unknown) => logger.warn({ error }, "Unregistered push tokens were not removed"));
}

/** Sends each push to every device of its user, and returns one outcome for each push. */
export async function sendPushes<Request extends Push>(
  context: Context,
  pushes: Request[],
): Promise<PushOutcome<Request>[]> {
  const gateway = context.gateways.push;
  if (gateway === null) {
    return pushes.map((push) => ({ push, status: "failed", reasonCode: "not_configured" }));
  }

  const userIds = uniq(pushes.map(({ userId }) => userId));
  const unreadCounts = await countUnreadAlerts(context.db, userIds);
  const rows = await context.db
    .select({
      userId: users.id,
      device: { token: devices.token, platform: devices.platform },
    })
    .from(users)
    .leftJoin(
      sessions,
      and(eq(sessions.userId, users.id), gt(sessions.expiresAt, context.clock.now())),
    )
    .leftJoin(devices, eq(devices.sessionId, sessions.id))
    .where(and(equalsAny(users.id, userIds), eq(users.pushEnabled, true)));
  const enabledRowsByUserId = groupBy(rows, ({ userId }) => userId);

  function buildMessages({ userId, payload }: Push): PushMessage[] {
    const badge = unreadCounts.get(userId) ?? 0;
    return (enabledRowsByUserId[userId] ?? []).flatMap(({ device }) =>
      device === null ? [] : [{ ...device, userId, payload: { ...payload, badge } }],
    );
  }

  const requests = pushes.map((push) => ({ push, messages: buildMessages(push) }));
  const results = await gateway.send(requests.flatMap(({ messages }) => messages));
  await handleFailures(context, results);

  const resultsByMessage = new Map(results.map((result) => [result.message, result]));
  return requests.map(({ push, messages }) => {
    if (!(push.userId in enabledRowsByUserId)) {
      return { push, status: "failed", reasonCode: "push_disabled" };
    }
    const pushResults = messages.flatMap((message) => resultsByMessage.get(message) ?? []);
    return { push, ...getPushState(pushResults) };
  });
}
