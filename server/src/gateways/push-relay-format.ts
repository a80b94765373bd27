// The requests and responses of Gorush's HTTP API.
import { parseDocument } from "yaml";
import { z } from "zod";

import type { PushMessage, PushResult } from "./push-gateway.ts";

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

const synchronousConfigSchema = z.object({
  core: z.object({ sync: z.literal(true) }),
  queue: z.object({ engine: z.literal("local") }),
});

/**
 * True if a relay with `configYaml` responds only after APNs or FCM has responded, and reports
 * failures.
 */
export function isSynchronousConfig(configYaml: string): boolean {
  return synchronousConfigSchema.safeParse(parseDocument(configYaml).toJS()).success;
}

export function buildNotification(message: PushMessage, index: number, iosTopic: string): object {
  const { token, platform, payload } = message;
  const platformFields = {
    ios: {
      topic: iosTopic,
      badge: payload.badge,
      sound: "default",
      collapse_id: payload.collapseId,
      // Runs the app's background task.
      content_available: true,
    },
    // Here `topic` would broadcast to an FCM topic.
    android: { android: { notification: { tag: payload.collapseId } } },
  };
  return {
    notif_id: String(index),
    tokens: [token],
    platform: GORUSH_PLATFORMS[platform],
    title: payload.title,
    message: payload.body,
    priority: "high",
    // expo-notifications reads a notification's data from `body` on both platforms.
    data: { body: { ...payload.data, badge: payload.badge } },
    ...platformFields[platform],
  };
}

/** In the background, Android runs the app's task only for a message without text. */
export function buildBackgroundMessage({ token, payload }: PushMessage): object {
  return {
    tokens: [token],
    platform: GORUSH_PLATFORMS.android,
    // FCM lowers the priority of an app whose high-priority messages show nothing.
    priority: "normal",
    data: { body: { badge: payload.badge } },
    android: { collapse_key: "background" },
  };
}

function findMessageIndex(
  messages: PushMessage[],
  { notif_id, token }: { notif_id?: string; token?: string },
): number {
  return notif_id ? Number(notif_id) : messages.findIndex((message) => message.token === token);
}

/** Gorush returns 200 even when a push fails, and reports each failure in `logs`. */
export function parseResults(
  messages: PushMessage[],
  responseBody: string,
  isSynchronous: boolean,
): PushResult[] {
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
    if (failure === undefined) return { message, status: isSynchronous ? "sent" : "queued" };
    if (UNREGISTERED_PATTERN.test(failure.error)) return { message, status: "unregistered" };
    return { message, status: "failed", error: failure.error.replaceAll(message.token, "[token]") };
  });
}
