import { useQuery } from "@tanstack/react-query";

import { useBookmarks } from "@/hooks/bookmarks/use-bookmarks";
import { useApi } from "@/hooks/use-api";
import { queryKeys } from "@/lib/api/query-keys";
import type { Bookmark } from "@/lib/api/types";
import { getBookmarkId } from "@/lib/bookmarks/bookmark-changes";
import {
  BOOKMARKED_CVES,
  BOOKMARKED_ITEMS,
  downloadDetails,
  type DetailCollection,
} from "@/lib/bookmarks/download-details";

function useDetailDownload<Detail extends { id: string }>(
  kind: Bookmark["kind"],
  collection: DetailCollection<Detail>,
  bookmarks: Bookmark[] | undefined,
): void {
  const api = useApi();
  const ids = (bookmarks ?? []).filter((bookmark) => bookmark.kind === kind).map(getBookmarkId);
  useQuery({
    queryKey: queryKeys.bookmarks.download(kind, ids),
    queryFn: async ({ client, signal }) => {
      await downloadDetails(collection, ids, { api, queryClient: client, signal });
      return null;
    },
    enabled: bookmarks !== undefined,
    // Equal `ids` need another run if the list has changed in between.
    gcTime: 0,
  });
}

/** Sends the changes made offline, and keeps every bookmark's details on the device. */
export function useBookmarkSync(): void {
  const { bookmarks } = useBookmarks({ isFetching: true });
  useDetailDownload("item", BOOKMARKED_ITEMS, bookmarks);
  useDetailDownload("cve", BOOKMARKED_CVES, bookmarks);
}
