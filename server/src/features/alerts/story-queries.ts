import { hash } from "node:crypto";

import { subHours } from "date-fns/subHours";
import { and, eq, or } from "drizzle-orm";
import { groupBy, mapValues, sortBy, uniq, uniqBy } from "es-toolkit";

import { equalsAny, insertMissingRows } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { cves } from "../cves/tables.ts";
import { itemCves, items } from "../items/tables.ts";
import type { ItemFacts } from "./escalation.ts";
import { loadFollowedProductIds } from "./followed-products.ts";
import type { DeliverableItem, StoryHistory } from "./story-history.ts";
import { type ItemSnapshot, itemSnapshots } from "./tables.ts";

const RECENT_HOURS = 24;

/** A stored push to a user, or post to a team. */
export type SentSnapshot = {
  recipientId: string;
  snapshotId: string;
  /** In epoch ms. */
  sentTime: number | null;
};

function buildSnapshot(facts: ItemFacts): ItemSnapshot {
  return { id: hash("sha256", JSON.stringify(facts)).slice(0, 32), ...facts };
}

async function loadExploitedCveIds(executor: Executor, cveIds: string[]): Promise<Set<string>> {
  if (cveIds.length === 0) return new Set();
  const rows = await executor
    .select({ id: cves.id })
    .from(cves)
    .where(and(equalsAny(cves.id, cveIds), or(cves.kev, eq(cves.exploitation, "active"))));
  return new Set(rows.map(({ id }) => id));
}

/** Loads the items with `itemIds` as they are now, and stores a snapshot of each. */
export async function snapshotItems(
  executor: Executor,
  itemIds: string[],
): Promise<Map<string, DeliverableItem>> {
  const { id, storyId, kind, title, kev, severity, epss, cveIds, products } = items;
  const rows = await executor
    .select({ id, storyId, kind, title, kev, severity, epss, cveIds, products })
    .from(items)
    .where(equalsAny(id, uniq(itemIds)));
  const storyItems = await executor
    .select({ id, storyId })
    .from(items)
    .where(equalsAny(storyId, uniq(rows.map((row) => row.storyId))));
  const allCveIds = uniq(rows.flatMap((row) => row.cveIds));
  const exploitedIds = await loadExploitedCveIds(executor, allCveIds);
  const cveLinks = await executor
    .select()
    .from(itemCves)
    .where(equalsAny(itemCves.cveId, allCveIds));
  // `rows` is included, because an item can move to another story between the two queries.
  const itemIdsByStoryId = mapValues(
    groupBy([...rows, ...storyItems], (item) => item.storyId),
    (members) => uniq(members.map((item) => item.id)),
  );
  const linksByCveId = groupBy(cveLinks, ({ cveId }) => cveId);

  const deliverableItems = rows.map((row) => ({
    ...row,
    snapshot: buildSnapshot({
      itemId: row.id,
      severity: row.severity,
      epss: row.epss,
      cveIds: row.cveIds,
      exploitedCveIds: row.cveIds.filter((cveId) => exploitedIds.has(cveId)),
      productIds: row.products.map((product) => product.id),
    }),
    storyItemIds: itemIdsByStoryId[row.storyId] ?? [],
    sharedCveItemIds: uniq(
      row.cveIds.flatMap((cveId) => linksByCveId[cveId] ?? []).map(({ itemId }) => itemId),
    ),
  }));
  const snapshots = deliverableItems.map(({ snapshot }) => snapshot);
  // Sorted, to prevent a deadlock between two jobs.
  await insertMissingRows(executor, itemSnapshots, sortBy(snapshots, ["id"]));
  return new Map(deliverableItems.map((item) => [item.id, item]));
}

/** The items whose earlier pushes and posts determine whether `deliverableItems` are due. */
export function listRelatedItemIds(deliverableItems: DeliverableItem[]): string[] {
  const itemIds = new Set<string>();
  const idLists = new Set(deliverableItems.map(({ storyItemIds }) => storyItemIds));
  for (const { sharedCveItemIds } of deliverableItems) idLists.add(sharedCveItemIds);
  for (const idList of idLists) {
    for (const id of idList) itemIds.add(id);
  }
  return [...itemIds];
}

/** Returns a lookup of each recipient's history of the items related to `deliverableItems`. */
export async function loadStoryHistories(
  executor: Executor,
  sentSnapshots: SentSnapshot[],
  deliverableItems: DeliverableItem[],
  now: Date,
): Promise<(recipientId: string) => StoryHistory> {
  if (sentSnapshots.length === 0) {
    return () => ({ sentItems: [], followedProductIds: [] });
  }
  const sentByRecipientId = groupBy(sentSnapshots, ({ recipientId }) => recipientId);
  const snapshots = await executor
    .select()
    .from(itemSnapshots)
    .where(equalsAny(itemSnapshots.id, uniq(sentSnapshots.map(({ snapshotId }) => snapshotId))));
  const snapshotsById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot]));
  const followedIdsByRecipientId = await loadFollowedProductIds(
    executor,
    Object.keys(sentByRecipientId),
    deliverableItems.flatMap(({ snapshot }) => snapshot.productIds),
  );
  const recentTime = subHours(now, RECENT_HOURS).getTime();
  const storyIdsByItemId = new Map(
    uniqBy(deliverableItems, ({ storyId }) => storyId).flatMap(({ storyId, storyItemIds }) =>
      storyItemIds.map((itemId) => [itemId, storyId]),
    ),
  );

  return (recipientId) => ({
    sentItems: (sentByRecipientId[recipientId] ?? []).flatMap(({ snapshotId, sentTime }) => {
      const snapshot = snapshotsById.get(snapshotId);
      if (snapshot === undefined) return [];
      const storyId = storyIdsByItemId.get(snapshot.itemId);
      return [{ snapshot, storyId, isRecent: (sentTime ?? 0) > recentTime }];
    }),
    followedProductIds: followedIdsByRecipientId.get(recipientId) ?? [],
  });
}
