import { SEVERITY_LABELS } from "@/constants/severities";
import type { ItemSummary } from "@/lib/api/types";
import { formatRelativeTime } from "@/lib/format/dates";
import { formatCvss, formatEpss } from "@/lib/format/scores";
import { getKevDeadline } from "@/lib/items/kev-deadline";

const CVE_SUFFIX_PATTERN = /^(.+) \((CVE-\d{4}-\d+)\)$/;

/** Separates a closing "(CVE-…)" from a title, because it would wrap at its hyphens or be cut. */
export function splitTitle(title: string): { headline: string; cveId: string | undefined } {
  const [, headline = title, cveId] = CVE_SUFFIX_PATTERN.exec(title) ?? [];
  return { headline, cveId };
}

function formatFirstAndCount([firstName = "", ...otherNames]: string[]): string {
  return otherNames.length === 0 ? firstName : `${firstName} +${otherNames.length}`;
}

/** Returns "CERT-EU", or "CERT-EU +2" for a merged item. */
export function formatSourceLabel(item: ItemSummary): string {
  return formatFirstAndCount(item.sources.map((source) => source.name));
}

/** Returns "HIPAA +1". Null for a KEV listing, because every listing matches the same frameworks. */
export function formatFrameworkLabel(item: ItemSummary): string | null {
  if (item.kind === "kev_listing" || item.frameworkNames.length === 0) return null;
  return formatFirstAndCount(item.frameworkNames);
}

/** Returns everything on an item's card as one phrase for screen readers, the title first. */
export function describeItem(item: ItemSummary, now: Date): string {
  return [
    item.title,
    SEVERITY_LABELS[item.severity],
    item.kev && "known exploited",
    getKevDeadline(item.kevDueDate, now)?.label,
    item.cvssScore !== null && `CVSS ${formatCvss(item.cvssScore)}`,
    item.epss !== null && `EPSS ${formatEpss(item.epss)}`,
    formatFrameworkLabel(item),
    formatSourceLabel(item),
    formatRelativeTime(item.publishedAt, now),
  ]
    .filter(Boolean)
    .join(", ");
}
