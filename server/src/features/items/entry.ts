import type { Severity } from "../../lib/severity.ts";

export const ITEM_KINDS = ["article", "cve_record", "kev_listing", "epss_increase"] as const;

/** One story as a source published it, cleaned and ready to be stored as or merged into an item. */
export interface Entry {
  /** Identifies the entry within its source, across polls and edits. */
  externalId: string;
  kind: (typeof ITEM_KINDS)[number];
  /** Plain text. */
  title: string;
  /** Plain text, cut to about 600 characters. */
  summary: string;
  url: string;
  /** Null when the date is missing, unreadable or in the future; the item gets its fetch time. */
  publishedAt: Date | null;
  cveIds: string[];
  statedSeverity: Severity | null;
  /**
   * The document listed only later revisions, so `summary` describes a change and not the story.
   * An entry that is already stored keeps its summary and its publication date.
   */
  isChangeNote?: boolean;
}
