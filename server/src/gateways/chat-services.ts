import type { ChatAlert, ChatMessage } from "./chat-message.ts";
import type { HttpClient, PostResult } from "./http-client.ts";
import { HttpError } from "./http-error.ts";
import { buildSlackMessage, buildSlackNotice } from "./slack-message.ts";
import { buildTeamsMessage, buildTeamsNotice } from "./teams-message.ts";

const POST_LIMITS = { timeoutMs: 7000, maxBytes: 100_000 };

/** Statuses that reject the URL itself. Slack also redirects a URL that it does not recognise. */
const INVALID_WEBHOOK_STATUSES = [301, 302, 401, 403, 404, 410];

/** Slack's error codes. Any other response body is discarded, because it could quote the URL. */
const EXPLANATIONS_BY_BODY = new Map([
  ["action_prohibited", "A Slack admin has restricted posting to this channel."],
  ["channel_is_archived", "The Slack channel is archived."],
  ["channel_not_found", "The Slack channel no longer exists."],
]);

export interface ChatService {
  name: string;
  /** The shortest interval between posts that stays within the service's rate limit. */
  postIntervalSeconds: number;
  buildMessage(alerts: ChatAlert[]): ChatMessage;
  buildNotice(text: string): object;
}

export const CHAT_SERVICES = {
  slack: {
    name: "Slack",
    postIntervalSeconds: 1,
    buildMessage: buildSlackMessage,
    buildNotice: buildSlackNotice,
  },
  // The Flow bot allows 25 posts in 300 seconds.
  teams: {
    name: "Teams",
    postIntervalSeconds: 12,
    buildMessage: buildTeamsMessage,
    buildNotice: buildTeamsNotice,
  },
} satisfies Record<string, ChatService>;

export interface ChatPostResult {
  outcome: "sent" | "transient_failure" | "message_rejected" | "webhook_rejected";
  /** A sentence for admins that never contains the URL. Null if the message was sent. */
  error: string | null;
  retryAfterSeconds?: number | null;
}

function classifyResponse(
  serviceName: string,
  { status, body, retryAfterSeconds }: PostResult,
): ChatPostResult {
  if (status >= 200 && status < 300) return { outcome: "sent", error: null };
  if (status === 429) {
    return {
      outcome: "transient_failure",
      error: `${serviceName} is limiting how fast Sevline can post.`,
      retryAfterSeconds,
    };
  }
  if (status === 408 || status >= 500) {
    return {
      outcome: "transient_failure",
      error: `${serviceName} is unavailable (HTTP ${status}).`,
      retryAfterSeconds,
    };
  }
  if (INVALID_WEBHOOK_STATUSES.includes(status)) {
    const fallback = `${serviceName} no longer accepts this webhook (HTTP ${status}).`;
    return { outcome: "webhook_rejected", error: EXPLANATIONS_BY_BODY.get(body) ?? fallback };
  }
  return {
    outcome: "message_rejected",
    error: `${serviceName} rejected the message (HTTP ${status}).`,
  };
}

export async function postChatMessage(
  http: HttpClient,
  service: ChatService,
  url: string,
  payload: object,
): Promise<ChatPostResult> {
  try {
    return classifyResponse(service.name, await http.postJson(url, payload, POST_LIMITS));
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return {
      outcome: "transient_failure",
      error: `${service.name} could not be reached. ${error.message}.`,
    };
  }
}
