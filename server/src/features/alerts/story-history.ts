import { isSubset } from "es-toolkit";

import { compareSeverities } from "../../lib/severity.ts";
import type { ItemRow } from "../items/tables.ts";
import { findEscalation } from "./escalation.ts";
import type { DeliveryReasonCode, ItemSnapshot } from "./tables.ts";

/** An item that is about to be pushed or posted. */
export interface DeliverableItem extends Pick<ItemRow, "id" | "kind" | "title" | "kev"> {
  snapshot: ItemSnapshot;
  /** The items of its story, itself included. */
  storyItemIds: string[];
  /** The items of any story that share a CVE with it. */
  sharedCveItemIds: string[];
}

/** An earlier push or post. It is recent for 24 hours. */
export interface Report {
  snapshot: ItemSnapshot;
  isRecent: boolean;
}

/** What one user, or one team's channel, has been told. */
export interface StoryHistory {
  reportsByItemId: Map<string, Report[]>;
  followedProductIds: string[];
}

export function addReport({ reportsByItemId }: StoryHistory, report: Report): void {
  const { itemId } = report.snapshot;
  reportsByItemId.set(itemId, [...(reportsByItemId.get(itemId) ?? []), report]);
}

/** Returns null if `item` is due: its story is new to `history`, or has escalated. */
export function getSkipCode(
  { reportsByItemId, followedProductIds }: StoryHistory,
  { id, kind, snapshot, storyItemIds, sharedCveItemIds }: DeliverableItem,
): DeliveryReasonCode | null {
  const listReports = (itemIds: string[]): Report[] =>
    itemIds.flatMap((itemId) => reportsByItemId.get(itemId) ?? []);
  const storyReports = listReports(storyItemIds);
  // One flaw can be split into two stories. A round-up, which has other CVEs too, does not count.
  const sameCveReports = listReports(sharedCveItemIds).filter(
    (report) => report.isRecent && isSubset(snapshot.cveIds, report.snapshot.cveIds),
  );
  const earlier = [...storyReports, ...sameCveReports].map((report) => report.snapshot);
  if (earlier.length === 0) return null;
  if (findEscalation(earlier, { ...snapshot, kind }, followedProductIds) !== null) return null;

  if (reportsByItemId.has(id)) return "item_already_pushed";
  return storyReports.length > 0 ? "story_already_pushed" : "cves_already_pushed";
}

/** Orders items so that the first of a story leaves the least for the others to add. */
export function sortWorstFirst<Entry extends { item: DeliverableItem }>(entries: Entry[]): Entry[] {
  return entries.toSorted(
    ({ item: first }, { item: second }) =>
      Number(second.kind === "kev_listing") - Number(first.kind === "kev_listing") ||
      compareSeverities(first.snapshot.severity, second.snapshot.severity) ||
      second.snapshot.cveIds.length - first.snapshot.cveIds.length,
  );
}

/**
 * Returns those of `entries` that are due, each given `history` and the due entries before it.
 * `history` is not modified.
 */
export function filterDue<Entry extends { item: DeliverableItem }>(
  history: StoryHistory,
  entries: Entry[],
): Entry[] {
  const plannedHistory = { ...history, reportsByItemId: new Map(history.reportsByItemId) };
  return entries.filter(({ item }) => {
    const isDue = getSkipCode(plannedHistory, item) === null;
    if (isDue) addReport(plannedHistory, { snapshot: item.snapshot, isRecent: true });
    return isDue;
  });
}
