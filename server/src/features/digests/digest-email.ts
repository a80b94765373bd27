import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { compact, countBy, uniqBy } from "es-toolkit";

import { BRAND_COLORS as colors } from "../../lib/brand-colors.ts";
import { type EmailBody, renderEmailLayout } from "../../lib/email-layout.ts";
import { formatEpss } from "../../lib/format-epss.ts";
import { type Html, html } from "../../lib/html.ts";
import { truncateText } from "../../lib/plain-text.ts";
import { SEVERITIES, type Severity, SEVERITY_LABELS } from "../../lib/severity.ts";
import type { DigestEntry } from "./digest-entries.ts";

/** Gmail clips a message past 102 kB, so entries after these get one line each, up to a limit. */
const MAX_CARD_COUNT = 20;
const MAX_ENTRY_COUNT = 120;
const MAX_LINE_TITLE_LENGTH = 120;

const BADGE_COLORS: Record<Severity, { text: string; fill: string }> = {
  critical: { text: colors.critical, fill: "#F6E5E4" },
  high: { text: colors.high, fill: "#F4E9E0" },
  medium: { text: colors.medium, fill: "#EFEBE0" },
  low: { text: colors.low, fill: "#E6ECF5" },
  unknown: { text: colors.secondaryText, fill: colors.mutedFill },
};

export interface DigestContent {
  frequency: "daily" | "weekly";
  entries: DigestEntry[];
  unsubscribeUrl: string;
}

function listScores({ item }: DigestEntry): { label: string; value: string }[] {
  const scores = [
    item.cvssScore !== null && { label: "CVSS", value: item.cvssScore.toFixed(1) },
    item.epss !== null && { label: "EPSS", value: formatEpss(item.epss) },
    item.kevDueDate !== null && {
      label: "KEV due",
      value: format(parseISO(item.kevDueDate), "d MMM yyyy"),
    },
  ];
  return scores.filter((score) => score !== false);
}

/** Returns "CISA and 6 more sources · 3 updates · Matched “Edge devices”". */
function describeOrigin({ item, sourceCount, ruleNames, alerts }: DigestEntry): string {
  const sourceNames = item.sources.map((source) => source.name).join(", ");
  const otherCount = sourceCount - item.sources.length;
  const itemCount = uniqBy(alerts, ({ itemId }) => itemId).length;
  const parts = [
    otherCount > 0
      ? `${sourceNames} and ${otherCount} more ${otherCount === 1 ? "source" : "sources"}`
      : sourceNames,
    itemCount > 1 && `${itemCount} updates`,
    `Matched ${ruleNames.map((name) => `“${name}”`).join(", ")}`,
  ];
  return compact(parts).join(" · ");
}

function describeFix({ item }: DigestEntry): string | null {
  return item.fixedVersion === null ? null : `Fixed in ${item.fixedVersion}`;
}

function describeCounts(entries: DigestEntry[]): string {
  const counts = countBy(entries, ({ item }) => item.severity);
  return SEVERITIES.filter((severity) => severity in counts)
    .map((severity) => `${counts[severity]} ${SEVERITY_LABELS[severity].toLowerCase()}`)
    .join(", ");
}

function renderBadge(label: string, { text, fill }: { text: string; fill: string }): Html {
  const style = `display:inline-block;padding:3px 10px;border-radius:99px;background:${fill};color:${text};font-size:13px;font-weight:600`;
  return html`<span style="${style}">${label}</span>`;
}

function renderScores(entry: DigestEntry): Html | null {
  const cells = listScores(entry).map(
    ({ label, value }) =>
      html`<td style="padding:8px 12px;white-space:nowrap">
        <small>${label}</small><br /><b>${value}</b>
      </td>`,
  );
  if (cells.length === 0) return null;
  const { text, fill } = BADGE_COLORS[entry.item.severity];
  const style = `margin:10px 0;border-radius:14px;background:${fill};color:${text};font-size:15px`;
  return html`<table role="presentation" width="100%" style="${style}">
    <tr>
      ${cells}
    </tr>
  </table>`;
}

function renderFix(entry: DigestEntry): Html | null {
  const text = describeFix(entry);
  if (text === null) return null;
  return html`<div style="margin:6px 0;font-size:15px;font-weight:600">${text}</div>`;
}

function renderEscalations({ escalationReasons }: DigestEntry): Html | null {
  if (escalationReasons.length === 0) return null;
  const style = `margin:6px 0;color:${colors.critical};font-size:15px;font-weight:600`;
  return html`<div style="${style}">${escalationReasons.join(" · ")}</div>`;
}

function renderCard(entry: DigestEntry): Html {
  const { severity, kev, title, summary } = entry.item;
  return html`<div
    style="margin-bottom:8px;padding:16px;border-radius:24px;background:${colors.card}"
  >
    ${renderBadge(SEVERITY_LABELS[severity], BADGE_COLORS[severity])}
    ${kev ? renderBadge("KEV", { text: colors.card, fill: colors.text }) : null}
    <a
      href="${entry.shareUrl}"
      style="display:block;margin:10px 0 4px;color:${colors.text};font-size:18px;font-weight:600;line-height:1.3;text-decoration:none"
      >${title}</a
    >
    ${renderEscalations(entry)}
    <div style="margin:6px 0;color:${colors.secondaryText};font-size:15px">${summary}</div>
    ${renderFix(entry)} ${renderScores(entry)}
    <div style="color:${colors.accent};font-size:13px">${describeOrigin(entry)}</div>
  </div>`;
}

function renderLine({ item, shareUrl }: DigestEntry): Html {
  const labelStyle = `padding:6px 12px 6px 0;color:${BADGE_COLORS[item.severity].text};font-weight:600;white-space:nowrap`;
  const linkStyle = `color:${colors.text};text-decoration:none`;
  const title = truncateText(item.title, MAX_LINE_TITLE_LENGTH);
  const label = html`<td style="${labelStyle}">${SEVERITY_LABELS[item.severity]}</td>`;
  const link = html`<a href="${shareUrl}" style="${linkStyle}">${title}</a>`;
  return html`<tr valign="baseline">
    ${label}
    <td>${link}</td>
  </tr>`;
}

/** The entries that are not rendered as cards, and the note about those that are not listed. */
function renderRemainder(entries: DigestEntry[], unlistedNote: string): Html | null {
  if (entries.length === 0) return null;
  return html`<div style="padding:16px;border-radius:24px;background:${colors.card}">
    <h2 style="margin:0 0 6px;font-size:18px">Also matched</h2>
    <table role="presentation" width="100%" cellpadding="6" cellspacing="0" style="font-size:15px">
      ${entries.map(renderLine)}
    </table>
    <div style="margin-top:6px;color:${colors.secondaryText};font-size:15px">${unlistedNote}</div>
  </div>`;
}

function formatEntryText(entry: DigestEntry): string {
  const { severity, title } = entry.item;
  const lines = [
    `[${SEVERITY_LABELS[severity]}] ${title}`,
    entry.escalationReasons.join(" · "),
    describeFix(entry),
    listScores(entry)
      .map(({ label, value }) => `${label} ${value}`)
      .join(" · "),
    describeOrigin(entry),
    entry.shareUrl,
  ];
  return lines.filter(Boolean).join("\n");
}

export function renderDigestEmail({
  frequency,
  entries,
  unsubscribeUrl,
}: DigestContent): EmailBody & { subject: string } {
  const heading = `Your ${frequency} digest`;
  const counts = describeCounts(entries);
  const introduction = `${entries.length} ${entries.length === 1 ? "story" : "stories"} matched your rules: ${counts}.`;
  const listedEntries = entries.slice(0, MAX_ENTRY_COUNT);
  const unlistedCount = entries.length - listedEntries.length;
  const unlistedNote = unlistedCount > 0 ? `${unlistedCount} more are in your Sevline inbox.` : "";

  const cards = listedEntries.slice(0, MAX_CARD_COUNT).map(renderCard);
  const remainder = renderRemainder(listedEntries.slice(MAX_CARD_COUNT), unlistedNote);
  const footer = html`You can change this digest in Sevline, under Alerts, or
    <a href="${unsubscribeUrl}" style="color:${colors.accent}">unsubscribe</a>.`;
  const paragraphs = [
    heading,
    introduction,
    ...listedEntries.map(formatEntryText),
    unlistedNote,
    `Unsubscribe: ${unsubscribeUrl}`,
  ];

  return {
    subject: `Sevline ${frequency} digest: ${counts}`,
    html: renderEmailLayout({
      heading,
      introduction,
      body: html`${cards}${remainder}`,
      footer,
    }),
    text: paragraphs.filter(Boolean).join("\n\n"),
  };
}
