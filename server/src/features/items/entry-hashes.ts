import { hash } from "node:crypto";

import { toUtcDate } from "../../lib/utc-date.ts";
import type { Entry } from "./entry.ts";
import { normalizeUrl, removeTrackingParameters } from "./item-url.ts";

/** An entry in the form that is stored, with the digests that identify it and detect edits. */
export interface HashedEntry extends Entry {
  externalIdHash: string;
  fingerprint: string;
}

function hashValues(...values: unknown[]): string {
  return hash("sha256", JSON.stringify(values)).slice(0, 32);
}

function normalizeText(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();
}

export function hashExternalId(externalId: string): string {
  return hashValues(externalId);
}

export function hashUrl(url: string): string {
  return hashValues(normalizeUrl(url));
}

/** Different articles can have equal text, so the hash also covers the CVE ids and the UTC date. */
export function hashContent({ title, summary, cveIds }: Entry, publishedAt: Date): string {
  const utcDate = toUtcDate(publishedAt);
  return hashValues(normalizeText(title), normalizeText(summary), cveIds.toSorted(), utcDate);
}

/** The fingerprint omits the date, because an item keeps the date that it was stored with. */
export function hashEntry(entry: Entry): HashedEntry {
  const { title, summary, cveIds, statedSeverity, flawStatements = [] } = entry;
  const url = removeTrackingParameters(entry.url);
  return {
    ...entry,
    url,
    externalIdHash: hashExternalId(entry.externalId),
    fingerprint: hashValues(
      title,
      summary,
      url,
      cveIds.toSorted(),
      statedSeverity,
      ...flawStatements,
    ),
  };
}
