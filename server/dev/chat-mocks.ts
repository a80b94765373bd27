import { once } from "node:events";

import { subSeconds } from "date-fns";
import express, { type Request } from "express";

import type { WebhookChannel } from "../src/features/orgs/tables.ts";
import { getListeningPort } from "../src/http/listening-port.ts";
import { type Clock, systemClock } from "../src/lib/clock.ts";
import { isSlackPayload, isTeamsPayload, listPayloadTexts } from "./chat-payloads.ts";

export interface ChatResponse {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

export interface ChatPost {
  channel: WebhookChannel;
  webhookName: string;
  payload: unknown;
  /** The payload's text elements, one to a line. */
  text: string;
  receivedAt: Date;
}

export interface ChatMocks {
  /** Accepted posts, oldest first. */
  posts: ChatPost[];
  /** Responses that the next requests get, in order, instead of being accepted. */
  scriptedResponses: Record<WebhookChannel, ChatResponse[]>;
  /**
   * Every name except "archived" is accepted. The server needs `127.0.0.1` in
   * `OUTBOUND_ALLOWED_HOSTS`.
   */
  getWebhookUrl(channel: WebhookChannel, webhookName?: string): string;
  close(): Promise<void>;
}

const TEAMS_SIGNATURE = "sample-signature";
/** Teams allows 28 KB, and can count two bytes for each character. */
const TEAMS_MAX_BYTES = 14_000;

const RATE_LIMITS = {
  slack: { maxPosts: 1, windowSeconds: 1 },
  teams: { maxPosts: 25, windowSeconds: 300 },
};

const SUCCESS_RESPONSES = { slack: { status: 200, body: "ok" }, teams: { status: 202 } };

const ARCHIVED_RESPONSE = { status: 410, body: "channel_is_archived" };

function findSlackRejection({ body }: Request): ChatResponse | null {
  return isSlackPayload(body) ? null : { status: 400, body: "invalid_payload" };
}

function findTeamsRejection({ body, headers, query }: Request): ChatResponse | null {
  if (query.sig !== TEAMS_SIGNATURE || headers.authorization !== undefined) return { status: 401 };
  if (Number(headers["content-length"]) > TEAMS_MAX_BYTES) return { status: 413 };
  return isTeamsPayload(body) ? null : { status: 400 };
}

/** Slack's incoming webhooks and Teams' Workflows on loopback, written from their documentation. */
export async function startChatMocks({
  port = 0,
  clock = systemClock,
}: { port?: number; clock?: Clock } = {}): Promise<ChatMocks> {
  function findRateLimitRejection(
    channel: WebhookChannel,
    webhookName: string,
  ): ChatResponse | null {
    const { maxPosts, windowSeconds } = RATE_LIMITS[channel];
    const windowStart = subSeconds(clock.now(), windowSeconds);
    const recentPosts = mocks.posts.filter(
      (post) =>
        post.channel === channel &&
        post.webhookName === webhookName &&
        post.receivedAt > windowStart,
    );
    if (recentPosts.length < maxPosts) return null;
    return { status: 429, body: "rate_limited", headers: { "Retry-After": String(windowSeconds) } };
  }

  function handlePost(
    channel: WebhookChannel,
    webhookName: string,
    request: Request,
  ): ChatResponse {
    const rejection =
      mocks.scriptedResponses[channel].shift() ??
      (webhookName === "archived" ? ARCHIVED_RESPONSE : null) ??
      (channel === "slack" ? findSlackRejection(request) : findTeamsRejection(request)) ??
      findRateLimitRejection(channel, webhookName);
    if (rejection !== null) return rejection;

    const payload: unknown = request.body;
    const text = listPayloadTexts(payload).join("\n");
    mocks.posts.push({ channel, webhookName, payload, text, receivedAt: clock.now() });
    return SUCCESS_RESPONSES[channel];
  }

  const app = express().use(express.json({ limit: "1mb" }));
  app.post("/:directory/:webhookName", (request, response) => {
    const channel = request.params.directory === "services" ? "slack" : "teams";
    const { status, headers = {}, body } = handlePost(channel, request.params.webhookName, request);
    response.status(status).set(headers).end(body);
  });
  const server = app.listen(port, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${getListeningPort(server)}`;

  const mocks: ChatMocks = {
    posts: [],
    scriptedResponses: { slack: [], teams: [] },
    getWebhookUrl: (channel, webhookName = "alerts") =>
      channel === "slack"
        ? `${origin}/services/${webhookName}`
        : `${origin}/workflows/${webhookName}?api-version=1&sig=${TEAMS_SIGNATURE}`,
    async close() {
      await once(server.close(), "close");
    },
  };
  return mocks;
}
