import { partition } from "es-toolkit";

import { compareSeverities } from "../../lib/severity.ts";
import type { ItemRow } from "../items/tables.ts";
import type { DeliveryReasonCode } from "./tables.ts";

const MAX_SEPARATE_PUSH_COUNT = 5;

export type PushItem = Pick<ItemRow, "id" | "kind" | "title" | "severity" | "cveIds">;

/** An item that is due to be pushed to one user, with the first rule that matched it. */
export interface DueItem {
  item: PushItem;
  alertIds: string[];
  ruleName: string;
  matchReason: string;
}

/** What one user has been sent: items at any time, CVEs in the last 24 hours. */
export interface PushHistory {
  itemIds: Set<string>;
  cveIds: Set<string>;
}

export function addToHistory(history: PushHistory, item: PushItem): void {
  history.itemIds.add(item.id);
  for (const cveId of item.cveIds) history.cveIds.add(cveId);
}

function isKevListing({ item }: DueItem): boolean {
  return item.kind === "kev_listing";
}

/** Returns null unless pushing `item` would repeat what is in `history`. */
export function getSkipCode(history: PushHistory, item: PushItem): DeliveryReasonCode | null {
  if (history.itemIds.has(item.id)) return "item_already_pushed";
  if (item.kind === "kev_listing" || item.kind === "epss_increase") return null;
  const hasOnlyPushedCves =
    item.cveIds.length > 0 && item.cveIds.every((cveId) => history.cveIds.has(cveId));
  return hasOnlyPushedCves ? "cves_already_pushed" : null;
}

function compareDueItems(first: DueItem, second: DueItem): number {
  return (
    Number(isKevListing(second)) - Number(isKevListing(first)) ||
    compareSeverities(first.item.severity, second.item.severity)
  );
}

/**
 * Groups one user's due items into pushes, worst first, and leaves out duplicates. A group of
 * several items is a summary; KEV listings get one of their own.
 */
export function planPushes(dueItems: DueItem[], history: PushHistory): DueItem[][] {
  const plannedHistory = { itemIds: new Set(history.itemIds), cveIds: new Set(history.cveIds) };
  const newItems: DueItem[] = [];
  for (const dueItem of dueItems.toSorted(compareDueItems)) {
    if (getSkipCode(plannedHistory, dueItem.item) !== null) continue;
    addToHistory(plannedHistory, dueItem.item);
    newItems.push(dueItem);
  }

  if (newItems.length <= MAX_SEPARATE_PUSH_COUNT) return newItems.map((dueItem) => [dueItem]);
  return partition(newItems, isKevListing).filter((group) => group.length > 0);
}
