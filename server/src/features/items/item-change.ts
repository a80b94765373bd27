import type { ItemRow } from "./tables.ts";

export const MATCH_FIELD_NAMES = [
  "title",
  "summary",
  "productNames",
  "products",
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
  /** Absent from a job that an earlier release queued. */
  changedAt?: string;
  /** Null for a new item. */
  previous: MatchFields | null;
  current: MatchFields;
}

/** The fields that a job lacks when an earlier release queued it. */
const ADDED_FIELDS: Partial<MatchFields> = { products: [] };

export function addMissingFields(change: ItemChange): ItemChange {
  const { previous, current } = change;
  return {
    ...change,
    previous: previous && { ...ADDED_FIELDS, ...previous },
    current: { ...ADDED_FIELDS, ...current },
  };
}
