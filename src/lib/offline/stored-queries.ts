import type { InfiniteData, QueryKey } from "@tanstack/react-query";

import { updatePageItems, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { InboxEntry, Briefing, Schemas, TaskSummary } from "@/lib/api/types";
import type { BookmarkChange } from "@/lib/bookmarks/bookmark-changes";
import {
  addMissingFields,
  upgradeInboxEntry,
  upgradeBookmark,
  upgradeDigest,
  upgradeMe,
} from "@/lib/offline/upgrade-responses";
import { OPEN_TASKS_FILTER } from "@/lib/tasks/task-filter";
import type { TaskRow } from "@/lib/tasks/task-rows";

export interface StoredQuery {
  queryKey: QueryKey;
  /** Migrates data that an earlier release stored to the current shape. */
  upgradeData(data: unknown): unknown;
}

function createListUpgrader<Name extends keyof Schemas>(name: Name): StoredQuery["upgradeData"] {
  return (entries: Schemas[Name][]) => entries.map((entry) => addMissingFields(name, entry));
}

/**
 * The account's small responses. Items are stored separately, so that these stay cheap to rewrite.
 */
export const STORED_QUERIES: StoredQuery[] = [
  { queryKey: queryKeys.me, upgradeData: upgradeMe },
  { queryKey: queryKeys.rules.list, upgradeData: createListUpgrader("AlertRule") },
  {
    queryKey: queryKeys.digest,
    upgradeData: upgradeDigest,
  },
  {
    queryKey: queryKeys.quietHours,
    upgradeData: (setting: Schemas["QuietHours"]) => addMissingFields("QuietHours", setting),
  },
  { queryKey: queryKeys.alerts.unreadCount, upgradeData: (count) => count },
  {
    queryKey: queryKeys.alerts.list("all"),
    upgradeData: (pages: InfiniteData<Page<InboxEntry>>) =>
      updatePageItems(pages, (entries) => entries.map(upgradeInboxEntry)),
  },
  {
    queryKey: queryKeys.products.followed,
    upgradeData: (list: Schemas["FollowList"]) => ({
      ...addMissingFields("FollowList", list),
      items: list.items.map((follow) => addMissingFields("FollowedProduct", follow)),
    }),
  },
  {
    queryKey: queryKeys.bookmarks.list,
    upgradeData: (list: Schemas["BookmarkList"]) => ({
      ...list,
      items: list.items.map(upgradeBookmark),
    }),
  },
  {
    queryKey: queryKeys.bookmarks.changes,
    upgradeData: (changes: BookmarkChange[]) =>
      changes.map((change) => ({ ...change, bookmark: upgradeBookmark(change.bookmark) })),
  },
  {
    queryKey: queryKeys.briefings.all,
    upgradeData: (pages: InfiniteData<Briefing>) =>
      updatePageItems(pages, (items) => items.map((item) => addMissingFields("ItemSummary", item))),
  },
  { queryKey: queryKeys.productScope, upgradeData: (scope) => scope },
  { queryKey: queryKeys.readHistory, upgradeData: (history) => history },
  { queryKey: queryKeys.feedVisits.all, upgradeData: (visit) => visit },
  {
    queryKey: queryKeys.tasks.summary,
    upgradeData: (summary: TaskSummary) => addMissingFields("TaskSummary", summary),
  },
  {
    queryKey: queryKeys.tasks.list(OPEN_TASKS_FILTER),
    upgradeData: (pages: InfiniteData<Page<TaskRow>>) =>
      updatePageItems(pages, (rows) =>
        rows.map((row) => ({ ...row, leadingTask: addMissingFields("Task", row.leadingTask) })),
      ),
  },
  { queryKey: queryKeys.tasks.allOfflineStates, upgradeData: createListUpgrader("TaskState") },
  { queryKey: queryKeys.sources, upgradeData: createListUpgrader("Source") },
  { queryKey: queryKeys.tags, upgradeData: createListUpgrader("Tag") },
  { queryKey: queryKeys.frameworks, upgradeData: createListUpgrader("Framework") },
];
