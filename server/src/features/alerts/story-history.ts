import { compareSeverities } from "../../lib/severity.ts";
import type { ItemRow } from "../items/tables.ts";
import { findEscalation, includesId } from "./escalation.ts";
import type { DeliveryReasonCode, ItemSnapshot } from "./tables.ts";

/** An item that is about to be pushed or posted. */
export interface DeliverableItem extends Pick<
  ItemRow,
  "id" | "storyId" | "kind" | "title" | "kev"
> {
  snapshot: ItemSnapshot;
  /** The items of its story, itself included. Items of one story share the array. */
  storyItemIds: string[];
  /** The items of any story that share a CVE with it. */
  sharedCveItemIds: string[];
}

/** An earlier push or post. */
interface SentItem {
  snapshot: ItemSnapshot;
  /** The item's current `storyId`, if a deliverable item has the same one. */
  storyId: string | undefined;
  /** It was sent in the last 24 hours. */
  isRecent: boolean;
}

/** The earlier pushes to one user, or posts to one team's channel. */
export interface StoryHistory {
  sentItems: SentItem[];
  followedProductIds: string[];
}

interface HistoryIndex {
  /** Records that `item` has just been sent. */
  addItem(item: DeliverableItem): void;
  /** Returns null if `item` is due: its story is new, or has escalated. */
  getSkipCode(item: DeliverableItem): DeliveryReasonCode | null;
}

function appendValue<Value>(
  lists: Map<string, Value[]>,
  key: string | undefined,
  value: Value,
): void {
  if (key === undefined) return;
  const list = lists.get(key) ?? [];
  list.push(value);
  lists.set(key, list);
}

export function indexHistory({ sentItems, followedProductIds }: StoryHistory): HistoryIndex {
  const snapshotsByStoryId = new Map<string, ItemSnapshot[]>();
  const recentSnapshotsByFirstCveId = new Map<string, ItemSnapshot[]>();

  function addSentItem({ snapshot, storyId, isRecent }: SentItem): void {
    appendValue(snapshotsByStoryId, storyId, snapshot);
    if (isRecent) appendValue(recentSnapshotsByFirstCveId, snapshot.cveIds[0], snapshot);
  }

  function getSkipCode({
    id,
    storyId,
    kind,
    snapshot,
  }: DeliverableItem): DeliveryReasonCode | null {
    const sameStory = snapshotsByStoryId.get(storyId) ?? [];
    // One flaw can be split into two stories. A round-up, which has other CVEs too, is ignored.
    const sameCves = snapshot.cveIds
      .flatMap((cveId) => recentSnapshotsByFirstCveId.get(cveId) ?? [])
      .filter(({ cveIds }) => cveIds.every((cveId) => includesId(snapshot.cveIds, cveId)));
    const earlier = sameStory.concat(sameCves);
    if (earlier.length === 0) return null;
    if (findEscalation(earlier, { kind, ...snapshot }, followedProductIds) !== null) return null;

    if (earlier.some(({ itemId }) => itemId === id)) return "item_already_pushed";
    return sameStory.length > 0 ? "story_already_pushed" : "cves_already_pushed";
  }

  for (const sentItem of sentItems) addSentItem(sentItem);
  return {
    addItem: ({ snapshot, storyId }) => addSentItem({ snapshot, storyId, isRecent: true }),
    getSkipCode,
  };
}

/** Sorts a story's worst item first, so that the fewest later items are escalations of it. */
export function sortWorstFirst<Entry extends { item: DeliverableItem }>(entries: Entry[]): Entry[] {
  return entries.toSorted(
    ({ item: first }, { item: second }) =>
      Number(second.kind === "kev_listing") - Number(first.kind === "kev_listing") ||
      compareSeverities(first.snapshot.severity, second.snapshot.severity) ||
      second.snapshot.cveIds.length - first.snapshot.cveIds.length,
  );
}

/** Returns those of `entries` that are due, each given `history` and the due entries before it. */
export function filterDue<Entry extends { item: DeliverableItem }>(
  history: StoryHistory,
  entries: Entry[],
): Entry[] {
  const index = indexHistory(history);
  return entries.filter(({ item }) => {
    const isDue = index.getSkipCode(item) === null;
    if (isDue) index.addItem(item);
    return isDue;
  });
}
