import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useOfflineItems } from "@/hooks/items/use-offline-items";
import { useSearchQueryOptions } from "@/hooks/search/use-search-query-options";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { useMe } from "@/hooks/session/use-me";
import { useNeedsStoredData } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import type { ListQuery } from "@/lib/api/list-query";
import { flattenPages } from "@/lib/api/pagination";
import type { Schemas } from "@/lib/api/types";
import { searchStoredItems } from "@/lib/offline/search-stored-items";
import type { SearchCriteria } from "@/lib/search/filters";

export type SearchSummary = Omit<Schemas["SearchPage"], "items" | "nextCursor">;

interface SearchResults {
  /** The loading, error and paging state. */
  request: ListQuery & { isPlaceholderData: boolean };
  items: Schemas["SearchResult"][] | undefined;
  summary: SearchSummary | undefined;
}

/**
 * The only source of search results, for the list and for the filter sheet's count. The previous
 * results stay until those of `criteria` arrive. Offline, they come from the stored items.
 */
export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const me = useMe();
  const storedItems = useOfflineItems();
  const windowDays = useSearchWindowDays();
  const now = useNow();
  const request = useInfiniteQuery({
    ...useSearchQueryOptions(criteria),
    enabled: !me.isPending,
    placeholderData: keepPreviousData,
  });
  const needsStoredData = useNeedsStoredData(request);

  if (needsStoredData && storedItems?.length) {
    const page = searchStoredItems(storedItems, criteria, windowDays, now);
    const { refetch } = request;
    return {
      request: { isPending: false, isPlaceholderData: false, error: null, refetch },
      items: page.items,
      summary: page,
    };
  }
  return { request, items: flattenPages(request.data), summary: request.data?.pages[0] };
}
