import type { KnownBlock, MrkdwnElement, PlainTextElement } from "@slack/types";

import { SEVERITY_LABELS, type Severity } from "../lib/severity.ts";
import {
  type ChatAlert,
  type ChatMessage,
  formatGroupHeading,
  formatReason,
  formatTitle,
  listFacts,
  listLinks,
} from "./chat-message.ts";

/** Slack accepts 50 blocks, and an alert takes 4 with its divider. */
const MAX_ALERTS_PER_MESSAGE = 12;
const MAX_BLOCK_TEXT_LENGTH = 3000;

const SEVERITY_EMOJI: Record<Severity, string> = {
  critical: ":red_circle:",
  high: ":large_orange_circle:",
  medium: ":large_yellow_circle:",
  low: ":large_blue_circle:",
  unknown: ":white_circle:",
};

/** Slack decodes only these three entities. Unescaped, `<!channel>` notifies the channel. */
function escapeText(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

/** For untrusted text: mrkdwn has no escape for `*`, `_`, `~` or backticks. */
function buildPlainText(text: string): PlainTextElement {
  return { type: "plain_text", text: escapeText(text), emoji: false };
}

function buildMrkdwn(text: string): MrkdwnElement {
  return { type: "mrkdwn", text, verbatim: true };
}

function buildLinkElements(alert: ChatAlert): MrkdwnElement[] {
  return listLinks(alert)
    .map(({ url, label }) => `<${escapeText(url)}|${escapeText(label)}>`)
    .filter((text) => text.length <= MAX_BLOCK_TEXT_LENGTH)
    .map(buildMrkdwn);
}

function buildAlertBlocks(alert: ChatAlert): KnownBlock[] {
  const severity = `${SEVERITY_EMOJI[alert.severity]} *${SEVERITY_LABELS[alert.severity]}*`;
  const facts = listFacts(alert).join(" · ");
  return [
    {
      type: "section",
      text: buildMrkdwn(severity),
      fields: facts === "" ? undefined : [buildPlainText(facts)],
    },
    { type: "section", text: buildPlainText(formatTitle(alert)) },
    {
      type: "context",
      elements: [buildPlainText(formatReason(alert)), ...buildLinkElements(alert)],
    },
  ];
}

/** `text` is shown in the notification. */
export function buildSlackNotice(text: string): object {
  return { text: escapeText(text), mrkdwn: false, unfurl_links: false, unfurl_media: false };
}

export function buildSlackMessage(allAlerts: ChatAlert[]): ChatMessage {
  const alerts = allAlerts.slice(0, MAX_ALERTS_PER_MESSAGE);
  const [firstAlert] = alerts;
  if (firstAlert !== undefined && alerts.length === 1) {
    const summary = `${SEVERITY_LABELS[firstAlert.severity]}: ${formatTitle(firstAlert)}`;
    return {
      payload: { ...buildSlackNotice(summary), blocks: buildAlertBlocks(firstAlert) },
      alertCount: 1,
    };
  }

  const heading = formatGroupHeading(alerts.length);
  const blocks: KnownBlock[] = [
    { type: "header", text: buildPlainText(heading) },
    ...alerts.flatMap((alert): KnownBlock[] => [{ type: "divider" }, ...buildAlertBlocks(alert)]),
  ];
  return { payload: { ...buildSlackNotice(heading), blocks }, alertCount: alerts.length };
}
