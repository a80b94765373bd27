import { compact } from "es-toolkit";

import { formatEpss } from "../lib/format-epss.ts";
import { truncateText } from "../lib/plain-text.ts";
import type { Severity } from "../lib/severity.ts";

/** Every field is bounded, so that any one alert fits into a message of either service. */
const MAX_TEXT_LENGTH = 300;
const MAX_LABEL_LENGTH = 100;
const MAX_URL_BYTES = 2000;
const MAX_LISTED_CVES = 3;

export interface ChatAlert {
  title: string;
  url: string;
  /** Opens the item in the app, or its public page. */
  shareUrl: string;
  sourceName: string;
  severity: Severity;
  cvssScore: number | null;
  epss: number | null;
  kev: boolean;
  fixedVersion: string | null;
  cveIds: string[];
  ruleName: string;
  matchReason: string;
}

export interface ChatMessage {
  payload: object;
  /** The number of leading alerts that fit into `payload`. */
  alertCount: number;
}

export function countJsonBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

export function formatTitle(alert: ChatAlert): string {
  return truncateText(alert.title, MAX_TEXT_LENGTH);
}

export function formatReason({ ruleName, matchReason }: ChatAlert): string {
  return truncateText(`${ruleName}: ${matchReason}`, MAX_TEXT_LENGTH);
}

/** The scores, fix and CVE ids that the item has. */
export function listFacts({ cvssScore, epss, kev, fixedVersion, cveIds }: ChatAlert): string[] {
  const unlistedCount = cveIds.length - MAX_LISTED_CVES;
  const cveList = truncateText(cveIds.slice(0, MAX_LISTED_CVES).join(", "), MAX_LABEL_LENGTH);
  return compact([
    cvssScore !== null && `CVSS ${cvssScore.toFixed(1)}`,
    epss !== null && `EPSS ${formatEpss(epss)}`,
    kev && "Known exploited (CISA KEV)",
    fixedVersion !== null && truncateText(`Fixed in ${fixedVersion}`, MAX_LABEL_LENGTH),
    unlistedCount > 0 ? `${cveList} and ${unlistedCount} more` : cveList,
  ]);
}

/** Omits a link whose URL would not fit into a message. */
export function listLinks({
  shareUrl,
  url,
  sourceName,
}: ChatAlert): { url: string; label: string }[] {
  const links = [
    { url: shareUrl, label: "Open in Sevline" },
    {
      url: url.replace(/[<>|\s]/g, encodeURIComponent),
      label: truncateText(`Read at ${sourceName}`, MAX_LABEL_LENGTH),
    },
  ];
  return links.filter((link) => countJsonBytes(link.url) <= MAX_URL_BYTES);
}

export function formatGroupHeading(alertCount: number): string {
  return `${alertCount} new Sevline alerts`;
}
