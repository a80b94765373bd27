import type { ItemRow } from "./tables.ts";

export const MATCH_FIELD_NAMES = [
  "title",
  "summary",
  "productNames",
  "cveIds",
  "sourceIds",
  "severity",
  "cvssScore",
  "epss",
  "exploitation",
  "kev",
  "frameworks",
] as const;

/** The fields of an item that an alert rule can test or name in a reason. */
export type MatchFields = Pick<ItemRow, (typeof MATCH_FIELD_NAMES)[number]>;

/** A new or changed item. It is job data, so its timestamps are ISO 8601 strings. */
export interface ItemChange {
  itemId: string;
  kind: ItemRow["kind"];
  publishedAt: string;
  fetchedAt: string;
  /** Null for a new item. */
  previous: MatchFields | null;
  current: MatchFields;
}
