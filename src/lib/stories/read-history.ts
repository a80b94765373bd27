import type { ItemSummary, Story } from "@/lib/api/types";

export interface ReadEntry {
  key: string;
  /** The item or story was known exploited when it was read. */
  kev: boolean;
}

export const MAX_READ_ENTRY_COUNT = 1000;

/** A story's card has one read state; a row of an ungrouped list (`story` null) has its own. */
export function toReadEntry(item: ItemSummary, story: Story | null): ReadEntry {
  if (story) return { key: `story:${item.storyId}`, kev: story.kev };
  return { key: `item:${item.id}`, kev: item.kev };
}

/** A story stays read when it gains items, but a KEV listing since then makes it unread. */
export function hasReadEntry(history: ReadEntry[], entry: ReadEntry): boolean {
  return history.some(({ key, kev }) => key === entry.key && (kev || !entry.kev));
}

export function removeReadEntry(history: ReadEntry[], entry: ReadEntry): ReadEntry[] {
  return history.filter(({ key }) => key !== entry.key);
}

/** Returns `history` with `entry` first, and without the oldest beyond `MAX_READ_ENTRY_COUNT`. */
export function addReadEntry(history: ReadEntry[], entry: ReadEntry): ReadEntry[] {
  if (hasReadEntry(history, entry)) return history;
  return [entry, ...removeReadEntry(history, entry)].slice(0, MAX_READ_ENTRY_COUNT);
}
