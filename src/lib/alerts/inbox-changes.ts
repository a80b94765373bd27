import { uniqBy } from "es-toolkit";

import type { InboxEntry } from "@/lib/api/types";

export type InboxChange =
  | { type: "read" | "unread" | "delete"; storyId: string; alertId: string; seenAt: string }
  | { type: "itemOpened"; storyId: string; itemId: string }
  | { type: "readAll"; newestAlert: Pick<InboxEntry, "id" | "createdAt"> };

/** The server caps the unread count at this value. */
export const MAX_UNREAD_COUNT = 100;

function isAffected(entry: InboxEntry, change: InboxChange): boolean {
  if (change.type !== "readAll") return entry.storyId === change.storyId;
  return Date.parse(entry.createdAt) <= Date.parse(change.newestAlert.createdAt);
}

export function applyInboxChange(entries: InboxEntry[], change: InboxChange): InboxEntry[] {
  if (change.type === "delete") return entries.filter((entry) => !isAffected(entry, change));
  return entries.map((entry) =>
    isAffected(entry, change) ? { ...entry, read: change.type !== "unread" } : entry,
  );
}

function countUnreadStories(entries: InboxEntry[]): number {
  const unreadEntries = entries.filter(({ read }) => !read);
  return uniqBy(unreadEntries, ({ storyId }) => storyId).length;
}

/** Predicts the count after `change`. `loadedEntries` may contain a story more than once. */
export function predictUnreadCount(
  unreadCount: number,
  loadedEntries: InboxEntry[],
  change: InboxChange,
): number {
  if (change.type === "readAll") return 0;
  if (unreadCount >= MAX_UNREAD_COUNT) return unreadCount;
  const difference =
    countUnreadStories(applyInboxChange(loadedEntries, change)) - countUnreadStories(loadedEntries);
  return Math.max(0, unreadCount + difference);
}
