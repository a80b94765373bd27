import { takeWhile } from "es-toolkit";

import { SEVERITY_LABELS, type Severity } from "../lib/severity.ts";
import {
  type ChatAlert,
  type ChatMessage,
  formatGroupHeading,
  formatReason,
  formatTitle,
  getLink,
  listFacts,
} from "./chat-message.ts";

/** Teams accepts 28 KB; the rest is left for the envelope and the heading. */
const MAX_ALERT_BYTES = 26_000;

const SEVERITY_COLORS: Record<Severity, string> = {
  critical: "Attention",
  high: "Warning",
  medium: "Accent",
  low: "Default",
  unknown: "Default",
};

/** A `TextRun` is used for all text because, unlike a `TextBlock`, it renders no Markdown. */
function buildTextRun(text: string, style: object = {}): object {
  return { type: "TextRun", text, ...style };
}

function buildParagraph(...inlines: object[]): object {
  return { type: "RichTextBlock", spacing: "Small", inlines };
}

function buildAlertContainer(alert: ChatAlert): object {
  const link = getLink(alert);
  const paragraphs = [
    buildParagraph(
      buildTextRun(SEVERITY_LABELS[alert.severity], {
        weight: "Bolder",
        color: SEVERITY_COLORS[alert.severity],
      }),
      ...listFacts(alert).map((fact) => buildTextRun(` · ${fact}`)),
    ),
    buildParagraph(buildTextRun(formatTitle(alert), { weight: "Bolder", size: "Medium" })),
    buildParagraph(buildTextRun(formatReason(alert), { isSubtle: true })),
  ];
  if (link !== null) {
    paragraphs.push({
      type: "ActionSet",
      actions: [{ type: "Action.OpenUrl", title: link.label, url: link.url }],
    });
  }
  return { type: "Container", separator: true, spacing: "Medium", items: paragraphs };
}

function buildEnvelope(body: object[]): object {
  const content = {
    $schema: "http://adaptivecards.io/schemas/adaptive-card.json",
    type: "AdaptiveCard",
    version: "1.4",
    msteams: { width: "Full" },
    body,
  };
  return {
    type: "message",
    attachments: [
      { contentType: "application/vnd.microsoft.card.adaptive", contentUrl: null, content },
    ],
  };
}

export function buildTeamsNotice(text: string): object {
  return buildEnvelope([buildParagraph(buildTextRun(text))]);
}

export function buildTeamsMessage(alerts: ChatAlert[]): ChatMessage {
  let byteCount = 0;
  const containers = takeWhile(alerts.map(buildAlertContainer), (container) => {
    byteCount += Buffer.byteLength(JSON.stringify(container));
    return byteCount <= MAX_ALERT_BYTES;
  });
  const alertCount = containers.length;
  const heading = buildParagraph(
    buildTextRun(formatGroupHeading(alertCount), { weight: "Bolder", size: "Large" }),
  );
  return {
    payload: buildEnvelope(alertCount === 1 ? containers : [heading, ...containers]),
    alertCount,
  };
}
