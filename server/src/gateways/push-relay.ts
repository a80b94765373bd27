import { chunk } from "es-toolkit";
import { z } from "zod";

import type { Config } from "../config.ts";
import type { HttpClient } from "./http-client.ts";
import type { PushGateway, PushMessage, PushResult } from "./push-gateway.ts";

/** The default of Gorush's `core.max_notification`. */
const MAX_BATCH_SIZE = 100;
const RELAY_TIMEOUT_MS = 15_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };

/** `BadDeviceToken` is absent because a relay on the wrong APNs environment also causes it. */
const UNREGISTERED_PATTERN =
  /Unregistered|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

const relayResponseSchema = z.object({
  counts: z.int().optional(),
  logs: z
    .array(
      z.object({
        type: z.string(),
        notif_id: z.string().optional(),
        token: z.string().optional(),
        error: z.string().default("No cause given"),
      }),
    )
    .nullish(),
});

function toNotification(message: PushMessage, index: number, iosTopic: string): object {
  const { token, platform, payload } = message;
  return {
    notif_id: String(index),
    tokens: [token],
    platform: GORUSH_PLATFORMS[platform],
    title: payload.title,
    message: payload.body,
    priority: "high",
    // expo-notifications reads a notification's data from `body` on both platforms.
    data: { body: { ...payload.data, badge: payload.badge } },
    // On Android, `topic` would broadcast to an FCM topic.
    ...(platform === "ios"
      ? { topic: iosTopic, badge: payload.badge, sound: "default" }
      : { android: { notification: { notification_count: payload.badge } } }),
  };
}

function findMessageIndex(
  messages: PushMessage[],
  { notif_id, token }: { notif_id?: string; token?: string },
): number {
  return notif_id ? Number(notif_id) : messages.findIndex((message) => message.token === token);
}

/** Gorush answers 200 even when a push fails, and reports each failure in `logs`. */
function parseResults(messages: PushMessage[], responseBody: string): PushResult[] {
  const { counts = messages.length, logs } = relayResponseSchema.parse(JSON.parse(responseBody));
  const failures = (logs ?? []).filter(({ type }) => type === "failed-push");
  if (counts < messages.length && failures.length === 0) {
    throw new Error(`The relay accepted ${counts} of ${messages.length} notifications`);
  }

  const failuresByIndex = new Map(
    failures.map((failure) => [findMessageIndex(messages, failure), failure]),
  );
  if (failuresByIndex.has(-1)) throw new Error("The relay reported a failure without its notif_id");

  return messages.map((message, index) => {
    const failure = failuresByIndex.get(index);
    if (failure === undefined) return { message, status: "sent" };
    if (UNREGISTERED_PATTERN.test(failure.error)) return { message, status: "unregistered" };
    return { message, status: "failed", error: failure.error.replaceAll(message.token, "[token]") };
  });
}

/** A gateway to a Gorush relay, or null when `PUSH_RELAY_URL` is not set. */
export function createPushRelay(
  { PUSH_RELAY_URL, PUSH_IOS_TOPIC }: Pick<Config, "PUSH_RELAY_URL" | "PUSH_IOS_TOPIC">,
  http: HttpClient,
): PushGateway | null {
  if (PUSH_RELAY_URL === undefined) return null;

  const sendBatch = async (messages: PushMessage[]): Promise<PushResult[]> => {
    const notifications = messages.map((message, index) =>
      toNotification(message, index, PUSH_IOS_TOPIC),
    );
    try {
      const options = { timeoutMs: RELAY_TIMEOUT_MS };
      const { status, body } = await http.postJson(PUSH_RELAY_URL, { notifications }, options);
      if (status >= 300) throw new Error(`The relay answered HTTP ${status}`);
      return parseResults(messages, body);
    } catch (error) {
      return messages.map((message) => ({ message, status: "failed", error: String(error) }));
    }
  };

  return {
    async send(messages) {
      // Gorush silently drops a disabled platform; a batch of one platform makes `counts` show it.
      const batches = Object.keys(GORUSH_PLATFORMS).flatMap((platform) =>
        chunk(
          messages.filter((message) => message.platform === platform),
          MAX_BATCH_SIZE,
        ),
      );
      return (await Promise.all(batches.map(sendBatch))).flat();
    },
  };
}
