import type { QueryClient } from "@tanstack/react-query";

import { unwrapData, type ApiClient } from "@/lib/api/client";
import { ApiError, isOutcomeUnknown, isTransientError } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import {
  applyBookmarkChanges,
  getBookmarkId,
  type BookmarkChange,
} from "@/lib/bookmarks/bookmark-changes";

type BookmarkList = Schemas["BookmarkList"];

interface SyncOptions {
  api: ApiClient;
  queryClient: QueryClient;
  signal: AbortSignal;
  /** Receives the error of a change that the server rejected, and that is therefore discarded. */
  onRejection: (error: ApiError) => void;
}

const PATHS = { item: "/me/bookmarks/items/{id}", cve: "/me/bookmarks/cves/{id}" } as const;

function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && !isOutcomeUnknown(error);
}

function getOldestChange(queryClient: QueryClient): BookmarkChange | undefined {
  return queryClient.getQueryData<BookmarkChange[]>(queryKeys.bookmarks.changes)?.[0];
}

async function sendChange(change: BookmarkChange, options: SyncOptions): Promise<void> {
  const { api, queryClient, signal, onRejection } = options;
  const path = PATHS[change.bookmark.kind];
  const request = { params: { path: { id: getBookmarkId(change.bookmark) } }, signal };
  try {
    await unwrapData(change.isBookmarked ? api.PUT(path, request) : api.DELETE(path, request));
    queryClient.setQueryData<BookmarkList>(
      queryKeys.bookmarks.list,
      (list) => list && { ...list, items: applyBookmarkChanges(list.items, [change]) },
    );
  } catch (error) {
    if (signal.aborted || !isRejection(error)) throw error;
    onRejection(error);
  }
}

/** Sends the queued changes in order, then loads the list. A failure leaves the rest queued. */
export async function syncBookmarks(options: SyncOptions): Promise<BookmarkList> {
  const { api, queryClient, signal } = options;
  for (let change = getOldestChange(queryClient); change; change = getOldestChange(queryClient)) {
    await sendChange(change, options);
    // The synchronisation that replaced this one sends the change again and removes it.
    if (signal.aborted) throw new Error("The bookmark synchronisation was aborted.");
    queryClient.setQueryData<BookmarkChange[]>(queryKeys.bookmarks.changes, (changes) =>
      changes?.slice(1),
    );
  }
  const list = await unwrapData(api.GET("/me/bookmarks", { signal }));
  return getOldestChange(queryClient) ? syncBookmarks(options) : list;
}
