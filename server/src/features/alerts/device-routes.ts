import { setTimeout } from "node:timers/promises";

import { and, eq, inArray, ne } from "drizzle-orm";
import { z } from "zod";

import { getOnlyRow } from "../../db/database.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { consumeRateLimit } from "../auth/rate-limit.ts";
import { sessions } from "../auth/tables.ts";
import { DELIVERY_REASONS } from "./delivery-state.ts";
import { TEST_PAYLOAD } from "./push-payload.ts";
import { sendPushes } from "./send-pushes.ts";
import { DEVICE_PLATFORMS, devices } from "./tables.ts";

const TEST_PUSH_LIMIT = { name: "test-push", maxAttempts: 5, windowSeconds: 600 };

/** Shorter than the app's timeout, so that a slow relay is not mistaken for a lost connection. */
const TEST_PUSH_TIMEOUT_MS = 6000;
const TIMED_OUT = { status: "sent", reasonCode: "gateway_timeout" } as const;

const tokenSchema = z.string().trim().min(1).max(512);

const registerDeviceRoute = defineRoute({
  method: "post",
  path: "/devices",
  operationId: "registerDevice",
  summary: "Register this session's push token, replacing its previous one",
  body: z.object({ token: tokenSchema, platform: z.enum(DEVICE_PLATFORMS) }),
  async handle({ context, user: { sessionId }, body }) {
    await context.db
      .insert(devices)
      .values({ ...body, sessionId })
      .onConflictDoUpdate({ target: devices.token, set: { platform: body.platform, sessionId } });
    await context.db
      .delete(devices)
      .where(and(eq(devices.sessionId, sessionId), ne(devices.token, body.token)));
  },
});

const removeDeviceRoute = defineRoute({
  method: "delete",
  path: "/devices/{token}",
  operationId: "removeDevice",
  summary: "Remove one of the user's push tokens",
  params: z.object({ token: tokenSchema }),
  async handle({ context: { db }, user, params }) {
    const ownSessionIds = db
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.userId, user.id));
    await db
      .delete(devices)
      .where(and(eq(devices.token, params.token), inArray(devices.sessionId, ownSessionIds)));
  },
});

const sendTestPushRoute = defineRoute({
  method: "post",
  path: "/devices/test",
  operationId: "sendTestPush",
  summary: "Send a test notification to the user's devices",
  response: z
    .object({
      status: z.enum(["sent", "failed"]),
      reason: z.string().nullable().describe("Why it failed, or why its result is unknown."),
    })
    .meta({ id: "TestPushResult" }),
  async handle({ context, user }) {
    await consumeRateLimit(context, TEST_PUSH_LIMIT, user.id);
    const push = { userId: user.id, payload: TEST_PAYLOAD };
    const { status, reasonCode } = await Promise.race([
      sendPushes(context, [push]).then(getOnlyRow),
      setTimeout(TEST_PUSH_TIMEOUT_MS, TIMED_OUT, { ref: false }),
    ]);
    return { status, reason: reasonCode && DELIVERY_REASONS[reasonCode] };
  },
});

export const deviceRoutes: Route[] = [registerDeviceRoute, removeDeviceRoute, sendTestPushRoute];
