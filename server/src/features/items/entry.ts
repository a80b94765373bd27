import type { Severity } from "../../lib/severity.ts";

export const ITEM_KINDS = ["article", "cve_record", "kev_listing", "epss_increase"] as const;

/** A CVE's EPSS score on `scoreDate` and on the day before. */
export interface EpssChange {
  previousScore: number;
  score: number;
  scoreDate: string;
}

/**
 * Far above the count in any real advisory, and low enough for a search document, which is limited
 * to 1 MB.
 */
export const MAX_CVE_ID_COUNT = 5000;

/** One article as a source published it, cleaned and ready to be stored as or merged into an item. */
export interface Entry {
  /** Identifies the entry within its source, across polls and edits. */
  externalId: string;
  kind: (typeof ITEM_KINDS)[number];
  /** Plain text. */
  title: string;
  /** Set when `title` is this text followed by the first of `cveIds`; see `buildCveTitle`. */
  headline?: string | null;
  /** Plain text, truncated to about 600 characters. */
  summary: string;
  url: string;
  /**
   * The URLs at which other sources publish the same article. The entry merges on these as on
   * `url`.
   */
  alternateUrls?: string[];
  /** Null when the date is missing, unreadable or in the future; the item gets its fetch time. */
  publishedAt: Date | null;
  /** `YYYY-MM-DD`, when the source gives a date without a time. `publishedAt` is that day's start. */
  publishedDate?: string;
  /** Only for the kind `epss_increase`, whose text is derived from it. */
  epssChange?: EpssChange;
  cveIds: string[];
  statedSeverity: Severity | null;
  /** From the whole text of an advisory; see `extractFlawStatements`. */
  flawStatements?: string[];
  /**
   * The document listed only later revisions, whose text describes a change, so `summary` is empty.
   * An entry that is already stored keeps its summary and its publication date.
   */
  isChangeNote?: boolean;
}

/** Builds the title of an entry about one CVE, and keeps the part before the id for display. */
export function buildCveTitle(
  headline: string,
  cveId: string,
): { title: string; headline: string | null } {
  if (headline === "") return { title: cveId, headline: null };
  return { title: `${headline} (${cveId})`, headline };
}
