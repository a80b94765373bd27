import { takeWhile } from "es-toolkit";

import { SEVERITY_LABELS, type Severity } from "../lib/severity.ts";
import {
  type ChatAlert,
  type ChatMessage,
  countJsonBytes,
  formatGroupHeading,
  formatReason,
  formatTitle,
  listFacts,
  listLinks,
} from "./chat-message.ts";

/**
 * Teams returns 202 and then drops a card that exceeds 28 KB by its own count, which is larger than
 * the request. This size stays below that even at two bytes per character.
 */
const MAX_PAYLOAD_BYTES = 13_000;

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
    {
      type: "ActionSet",
      actions: listLinks(alert).map(({ label, url }) => ({
        type: "Action.OpenUrl",
        title: label,
        url,
      })),
    },
  ];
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

function buildAlertsPayload(containers: object[]): object {
  const heading = buildParagraph(
    buildTextRun(formatGroupHeading(containers.length), { weight: "Bolder", size: "Large" }),
  );
  return buildEnvelope(containers.length === 1 ? containers : [heading, ...containers]);
}

export function buildTeamsMessage(alerts: ChatAlert[]): ChatMessage {
  const containers = takeWhile(
    alerts.map(buildAlertContainer),
    (_container, index, allContainers) =>
      countJsonBytes(buildAlertsPayload(allContainers.slice(0, index + 1))) < MAX_PAYLOAD_BYTES,
  );
  return { payload: buildAlertsPayload(containers), alertCount: containers.length };
}
