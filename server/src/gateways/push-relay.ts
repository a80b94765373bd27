import { chunk, limitAsync, noop, partition, uniqBy } from "es-toolkit";

import type { Config } from "../config.ts";
import { createHttpClient } from "./http-client.ts";
import { HttpError, HttpTimeoutError } from "./http-error.ts";
import type { PushGateway, PushMessage, PushResult } from "./push-gateway.ts";
import {
  buildBackgroundMessage,
  buildNotification,
  isSynchronousConfig,
  parseResults,
} from "./push-relay-format.ts";

/** The default of Gorush's `core.max_notification`. */
const MAX_BATCH_SIZE = 100;
/**
 * Gorush queues the notifications that its workers cannot send yet, so more requests would only
 * time out.
 */
const MAX_REQUESTS_IN_FLIGHT = 8;
const RELAY_TIMEOUT_MS = 30_000;

type RelayConfig = Pick<Config, "PUSH_RELAY_URL" | "PUSH_IOS_TOPIC" | "CONTACT_EMAIL">;

function toFailures(messages: PushMessage[], error: unknown): PushResult[] {
  return messages.map((message) => ({ message, status: "failed", error: String(error) }));
}

/** A gateway to a Gorush relay, or null when `PUSH_RELAY_URL` is not set. */
export function createPushRelay(
  { PUSH_RELAY_URL: pushUrl, PUSH_IOS_TOPIC, CONTACT_EMAIL }: RelayConfig,
  timeoutMs = RELAY_TIMEOUT_MS,
): PushGateway | null {
  if (pushUrl === undefined) return null;
  const configUrl = new URL("config", pushUrl);
  // The relay runs on a private network, which the shared client blocks.
  const http = createHttpClient({ CONTACT_EMAIL, OUTBOUND_ALLOWED_HOSTS: [configUrl.host] });

  /** False if the relay does not serve its settings. Throws if it does not respond. */
  async function fetchIsSynchronous(): Promise<boolean> {
    try {
      const document = await http.fetchDocument(configUrl.href, { timeoutMs });
      return isSynchronousConfig(String(document?.body));
    } catch (error) {
      if (error instanceof HttpError && error.status !== null) return false;
      throw error;
    }
  }

  const postNotifications = limitAsync(async (notifications: object[]): Promise<string> => {
    const { status, body } = await http.postJson(pushUrl, { notifications }, { timeoutMs });
    if (status >= 300) throw new HttpError(`The relay returned HTTP ${status}`, status);
    return body;
  }, MAX_REQUESTS_IN_FLIGHT);

  async function sendBatch(messages: PushMessage[], isSynchronous: boolean): Promise<PushResult[]> {
    const notifications = messages.map((message, index) =>
      buildNotification(message, index, PUSH_IOS_TOPIC),
    );
    try {
      return parseResults(messages, await postNotifications(notifications), isSynchronous);
    } catch (error) {
      // Gorush continues sending after its caller, or a proxy in front of it, has timed out.
      const isTimeout =
        error instanceof HttpTimeoutError || (error instanceof HttpError && error.status === 504);
      if (!isTimeout) return toFailures(messages, error);
      return messages.map((message) => ({ message, status: "timedOut" }));
    }
  }

  /**
   * A failure is ignored: the result of the visible push to the same device is the one recorded.
   */
  async function sendBackgroundMessages(messages: PushMessage[]): Promise<void> {
    const backgroundMessages = uniqBy(messages, ({ token }) => token).map(buildBackgroundMessage);
    const batches = chunk(backgroundMessages, MAX_BATCH_SIZE);
    await Promise.all(batches.map((batch) => postNotifications(batch).catch(noop)));
  }

  async function sendMessages(
    messages: PushMessage[],
    isSynchronous: boolean,
  ): Promise<PushResult[]> {
    // Gorush silently drops a disabled platform; a batch of one platform makes that detectable from
    // `counts`.
    const [iosMessages, androidMessages] = partition(
      messages,
      ({ platform }) => platform === "ios",
    );
    const batches = [iosMessages, androidMessages].flatMap((list) => chunk(list, MAX_BATCH_SIZE));
    const [results] = await Promise.all([
      Promise.all(batches.map((batch) => sendBatch(batch, isSynchronous))),
      sendBackgroundMessages(androidMessages),
    ]);
    return results.flat();
  }

  return {
    async send(messages) {
      if (messages.length === 0) return [];
      // This request also distinguishes an unreachable relay, which has received nothing, from a
      // slow one.
      return fetchIsSynchronous().then(
        (isSynchronous) => sendMessages(messages, isSynchronous),
        (error: unknown) => toFailures(messages, error),
      );
    },
  };
}
