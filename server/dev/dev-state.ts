import type { AddressObject } from "mailparser";

import type { StandIns } from "./stand-ins.ts";

/** The messages that the stand-ins have received, oldest first. */
export interface DevState {
  pushes: { userId: string; title: string; body: string }[];
  mails: { to: string; subject: string; text: string; html: string }[];
  posts: { channel: string; webhookName: string; text: string }[];
  /** Replace the last path segment to get another webhook. */
  webhookUrls: { slack: string; teams: string };
}

export function getDevState({ pushGateway, smtpSink, chatMocks }: StandIns): DevState {
  return {
    pushes: pushGateway.sends.map(({ userId, payload: { title, body } }) => ({
      userId,
      title,
      body,
    })),
    mails: smtpSink.messages.map((message) => ({
      to: (message.to as AddressObject).text,
      subject: message.subject ?? "",
      text: message.text ?? "",
      html: message.html || "",
    })),
    posts: chatMocks.posts.map(({ channel, webhookName, text }) => ({
      channel,
      webhookName,
      text,
    })),
    webhookUrls: {
      slack: chatMocks.getWebhookUrl("slack"),
      teams: chatMocks.getWebhookUrl("teams"),
    },
  };
}
