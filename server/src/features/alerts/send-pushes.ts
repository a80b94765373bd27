import { and, eq, gt } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import type { PushMessage, PushPayload, PushResult } from "../../gateways/push-gateway.ts";
import { sessions, users } from "../auth/tables.ts";
import { countUnreadAlerts } from "./inbox.ts";
import { type DeliveryReasonCode, devices } from "./tables.ts";

export interface Push {
  userId: string;
  payload: Omit<PushPayload, "badge">;
}

/** A push is sent once any device accepts it, so a retry never repeats it on that device. */
function getFailureCode(results: PushResult[]): DeliveryReasonCode | null {
  if (results.some(({ status }) => status === "sent")) return null;
  return results.some(({ status }) => status === "failed") ? "gateway_error" : "no_device";
}

async function handleFailures(
  context: Context,
  executor: Executor,
  results: PushResult[],
): Promise<void> {
  const errors = results.flatMap((result) => (result.status === "failed" ? [result.error] : []));
  if (errors.length > 0) {
    context.logger.warn({ failureCount: errors.length, causes: uniq(errors) }, "Push failed");
  }
  const unregisteredTokens = results
    .filter(({ status }) => status === "unregistered")
    .map(({ message }) => message.token);
  if (unregisteredTokens.length > 0) {
    await executor.delete(devices).where(equalsAny(devices.token, unregisteredTokens));
  }
}

/** Sends each push to every device of its user. Returns the cause for each push that failed. */
export async function sendPushes(
  context: Context,
  executor: Executor,
  pushes: Push[],
): Promise<Map<Push, DeliveryReasonCode>> {
  const gateway = context.gateways.push;
  if (gateway === null) return new Map(pushes.map((push) => [push, "not_configured"]));

  const userIds = uniq(pushes.map(({ userId }) => userId));
  const unreadCounts = await countUnreadAlerts(executor, userIds);
  const rows = await executor
    .select({
      userId: users.id,
      pushEnabled: users.pushEnabled,
      device: { token: devices.token, platform: devices.platform },
    })
    .from(users)
    .leftJoin(
      sessions,
      and(eq(sessions.userId, users.id), gt(sessions.expiresAt, context.clock.now())),
    )
    .leftJoin(devices, eq(devices.sessionId, sessions.id))
    .where(equalsAny(users.id, userIds));
  const enabledRowsByUserId = groupBy(
    rows.filter(({ pushEnabled }) => pushEnabled),
    ({ userId }) => userId,
  );

  function buildMessages({ userId, payload }: Push): PushMessage[] {
    const badge = unreadCounts.get(userId) ?? 0;
    return (enabledRowsByUserId[userId] ?? []).flatMap(({ device }) =>
      device === null ? [] : [{ ...device, userId, payload: { ...payload, badge } }],
    );
  }

  const messagesByPush = new Map(pushes.map((push) => [push, buildMessages(push)]));
  const results = await gateway.send([...messagesByPush.values()].flat());
  await handleFailures(context, executor, results);

  const resultsByMessage = new Map(results.map((result) => [result.message, result]));
  const failureCodes = new Map<Push, DeliveryReasonCode>();
  for (const [push, messages] of messagesByPush) {
    const pushResults = messages.flatMap((message) => resultsByMessage.get(message) ?? []);
    const isEnabled = push.userId in enabledRowsByUserId;
    const failureCode = isEnabled ? getFailureCode(pushResults) : "push_disabled";
    if (failureCode !== null) failureCodes.set(push, failureCode);
  }
  return failureCodes;
}
