import { skipToken, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { queryKeys } from "@/lib/api/query-keys";
import type { Bookmark, Schemas } from "@/lib/api/types";
import { applyBookmarkChanges, type BookmarkChange } from "@/lib/bookmarks/bookmark-changes";
import { syncBookmarks } from "@/lib/bookmarks/sync-bookmarks";

interface Bookmarks {
  query: UseQueryResult<Schemas["BookmarkList"]>;
  /**
   * Newest first, with the unsent changes applied. Undefined until the list has loaded or changed.
   */
  bookmarks: Bookmark[] | undefined;
  unsentChangeCount: number;
}

/** With `isFetching: false` it only reads the cache, which `useBookmarkSync` keeps current. */
export function useBookmarks({ isFetching }: { isFetching: boolean }): Bookmarks {
  const api = useApi();
  const { showErrorToast } = useToast();
  const query = useQuery({
    queryKey: queryKeys.bookmarks.list,
    queryFn: ({ client, signal }) =>
      syncBookmarks({ api, queryClient: client, signal, onRejection: showErrorToast }),
    enabled: isFetching,
  });
  const { data: changes = [] } = useQuery<BookmarkChange[]>({
    queryKey: queryKeys.bookmarks.changes,
    queryFn: skipToken,
  });

  const isKnown = query.data !== undefined || changes.length > 0;
  return {
    query,
    bookmarks: isKnown ? applyBookmarkChanges(query.data?.items ?? [], changes) : undefined,
    unsentChangeCount: changes.length,
  };
}

/** Returns a function that applies changes immediately, and queues them for sending. */
export function useChangeBookmarks(): (changes: BookmarkChange[]) => void {
  const queryClient = useQueryClient();
  return (changes) => {
    queryClient.setQueryData<BookmarkChange[]>(
      queryKeys.bookmarks.changes,
      (queuedChanges = []) => [...queuedChanges, ...changes],
    );
    // A synchronisation in progress sends the new changes too.
    void queryClient.invalidateQueries(
      { queryKey: queryKeys.bookmarks.list },
      { cancelRefetch: false },
    );
  };
}
